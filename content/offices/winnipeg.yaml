# Source: https://tbnewswatch.com/directory/charities/thunder-bay-military-family-resource-centre-43854
# Source: https://www.canada.ca/en/ombudsman-national-defence-forces/reports-news-statistics/ombudsman-letters/2023/letter-to-base-commander-winnipeg-20231023.html
# The postal code is that of the base, not of the office.
# The coordinates are the town centre, from GeoNames (CC BY 4.0).
name:
  en: Winnipeg MFRC
  fr: CRFM de Winnipeg
city: Winnipeg
province: MB
postalCode: R3J 3Y5
latitude: 49.8844
longitude: -97.14704
isLocationApproximate: true
