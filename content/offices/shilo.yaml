# Source: https://www.cafconnection.ca/Shilo/Adults/Deployment-Services/Childcare-Services/Emergency-Respite-Childcare.aspx
# Source: https://gmlaw.ca/rca-museum-146099625488939
# The postal code is that of the base, not of the office.
# The coordinates are the town centre, from GeoNames (CC BY 4.0).
name:
  en: Shilo MFRC
  fr: CRFM de Shilo
city: Shilo
province: MB
postalCode: R0K 2A0
phone: 204-765-3000 ext. 3352
latitude: 49.80551
longitude: -99.64634
isLocationApproximate: true
