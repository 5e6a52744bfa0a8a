# Source: https://www.cafconnection.ca/Edmonton/Children-Teens/Child-Care/Emergency-Child-Care.aspx
# Source: https://www.canada.ca/en/ombudsman-national-defence-forces/reports-news-statistics/ombudsman-letters/2022/cfb-wainwright-20220406.html
# The postal code is that of the base, not of the office.
# The coordinates are the town centre, from GeoNames (CC BY 4.0).
name:
  en: Edmonton Garrison MFRC
  fr: CRFM de la garnison d’Edmonton
city: Edmonton
province: AB
postalCode: T5J 4J5
latitude: 53.55014
longitude: -113.46871
isLocationApproximate: true
