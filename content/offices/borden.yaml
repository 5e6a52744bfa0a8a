# Source: https://pspborden.com/CitizenOnline/celebrating-30-years-of-the-bfrc/
# Source: https://www.iaac-aeic.gc.ca/050/evaluations/document/133595?culture=en-CA
# The postal code is that of the base, not of the office.
# The coordinates are the town centre, from GeoNames (CC BY 4.0).
name:
  en: Borden Family Resource Centre
  fr: CRFM de Borden
city: Angus
province: ON
postalCode: L0M 1C0
latitude: 44.31681
longitude: -79.88295
isLocationApproximate: true
