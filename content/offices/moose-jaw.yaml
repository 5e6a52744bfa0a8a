# Source: http://www.ombudsman.forces.gc.ca/en/ombudsman-news-events-media-letters/letter-to-col-day-wcomd-moose-jaw-23-feb-2015.page
# Source: https://www.canada.ca/en/ombudsman-national-defence-forces/reports-news-statistics/ombudsman-letters/2024/base-commander-moose-jaw-20240222.html
# The postal code is that of the base, not of the office.
# The coordinates are the town centre, from GeoNames (CC BY 4.0).
name:
  en: Moose Jaw MFRC
  fr: CRFM de Moose Jaw
city: Moose Jaw
province: SK
postalCode: S0H 0N0
latitude: 50.40005
longitude: -105.53445
isLocationApproximate: true
