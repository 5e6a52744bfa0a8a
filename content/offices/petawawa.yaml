# Source: https://cfmws.ca/petawawa/emergency-family-care
# Source: https://petawawapostlive.ca/articles/2024/august2024/1august/ground-breaking-for-new-military-family-resource-centre.html
# Source: https://www.iaac-aeic.gc.ca/050/evaluations/document/137977
# The postal code is that of the base, not of the office.
# The coordinates are the town centre, from GeoNames (CC BY 4.0).
name:
  en: Petawawa MFRC
  fr: CRFM de Petawawa
city: Petawawa
province: ON
postalCode: K8H 2X3
latitude: 45.89452
longitude: -77.28007
isLocationApproximate: true
