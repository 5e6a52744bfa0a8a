# Source: http://trentonmfrc.ca/deployment/childrens-support-program
# Source: https://ceaa-acee.gc.ca/050/evaluations/document/158821
# The postal code is that of the base, not of the office.
# The coordinates are the town centre, from GeoNames (CC BY 4.0).
name:
  en: Trenton MFRC
  fr: CRFM de Trenton
city: Quinte West
province: ON
postalCode: K0K 3W0
phone: 613-392-2811 ext. 4582
website: https://trentonmfrc.ca/
latitude: 44.10742
longitude: -77.57035
isLocationApproximate: true
