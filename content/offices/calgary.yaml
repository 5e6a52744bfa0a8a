# Source: https://www.cafconnection.ca/Calgary/Adults/Deployment-Support/Pre-Deployment.aspx
# The coordinates are the town centre, from GeoNames (CC BY 4.0).
name:
  en: Calgary MFRC
  fr: CRFM de Calgary
city: Calgary
province: AB
phone: 403-410-2320 ext. 3558
latitude: 51.05011
longitude: -114.08529
isLocationApproximate: true
