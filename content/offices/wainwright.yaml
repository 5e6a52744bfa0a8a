# Source: https://www.iaac-aeic.gc.ca/050/evaluations/document/145134
# The postal code is that of the base, not of the office.
# The coordinates are the town centre, from GeoNames (CC BY 4.0).
name:
  en: Wainwright MFRC
  fr: CRFM de Wainwright
city: Wainwright
province: AB
postalCode: T0B 1B0
latitude: 52.83482
longitude: -110.85342
isLocationApproximate: true
