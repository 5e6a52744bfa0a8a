# Source: https://docslib.org/doc/6958109/dandelions-and-aps-whats-inside
# Source: https://ceaa-acee.gc.ca/050/evaluations/document/147109
# The postal code is that of the base, not of the office.
# The coordinates are the town centre, from GeoNames (CC BY 4.0).
name:
  en: Gander MFRC
  fr: CRFM de Gander
city: Gander
province: NL
postalCode: A1V 1X1
phone: 709-256-1703 ext. 1206
latitude: 48.95624
longitude: -54.61647
isLocationApproximate: true
