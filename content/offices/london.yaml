# No source is recorded for this office. Confirm it before release.
# The postal code is that of the locality, not of the office.
# The coordinates are the town centre, from GeoNames (CC BY 4.0).
name:
  en: London MFRC
  fr: CRFM de London
city: London
province: ON
postalCode: N5Y 4T7
latitude: 42.98339
longitude: -81.23304
isLocationApproximate: true
