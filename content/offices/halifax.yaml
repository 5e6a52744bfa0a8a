# Source: http://www.halifaxmfrc.ca/social-workers/
# Source: https://tridentnewspaper.com/op-dasher-provides-help-for-the-holidays/
# Source: https://tridentnewspaper.com/fr/updates-from-the-mfrc
# Source: https://www.canada.ca/en/ombudsman-national-defence-forces/reports-news-statistics/ombudsman-letters/2024/base-commander-halifax-20240408.html
# The postal code is that of the base, not of the office.
# The coordinates are the town centre, from GeoNames (CC BY 4.0).
name:
  en: Halifax & Region MFRC
  fr: CRFM d’Halifax et de sa région
city: Halifax
province: NS
postalCode: B3K 5X5
phone: 902-427-7788
latitude: 44.64269
longitude: -63.57688
isLocationApproximate: true
