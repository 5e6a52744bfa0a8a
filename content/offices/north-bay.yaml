# Source: https://www.northbaymfrc.ca/programs-services/parent-support/emergency-child-care/
# Source: https://aeic-iaac.gc.ca/050/evaluations/document/151942
# The postal code is that of the base, not of the office.
# The coordinates are the town centre, from GeoNames (CC BY 4.0).
name:
  en: North Bay MFRC
  fr: CRFM de North Bay
city: North Bay
province: ON
postalCode: P0H 1P0
website: https://www.northbaymfrc.ca/
latitude: 46.3168
longitude: -79.46633
isLocationApproximate: true
