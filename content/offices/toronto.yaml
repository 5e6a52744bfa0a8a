# Source: https://www.cafconnection.ca/Toronto/Adults/Deployment,-Absence,-and-Reintegration-Services.aspx
# The coordinates are the town centre, from GeoNames (CC BY 4.0).
name:
  en: Toronto MFRC
  fr: CRFM de Toronto
city: Toronto
province: ON
latitude: 43.70643
longitude: -79.39864
isLocationApproximate: true
