# No source is recorded for this office. Confirm it before release.
# The coordinates are the town centre, from GeoNames (CC BY 4.0).
name:
  en: St. John’s MFRC
  fr: CRFM de St. John’s
city: St. John’s
province: NL
latitude: 47.56494
longitude: -52.70931
isLocationApproximate: true
