# Source: https://admin.cafconnection.ca/Kingston/Adults/Deployment-Support/Deployment-Resources/Emergency-Childcare.aspx
# The coordinates are the town centre, from GeoNames (CC BY 4.0).
name:
  en: Kingston MFRC
  fr: CRFM de Kingston
address: 32 Lundy's Lane, Kingston, ON
city: Kingston
province: ON
postalCode: K7K 5G2
phone: 613-541-5010 ext. 5195
website: https://kmfrc.com
latitude: 44.22976
longitude: -76.48098
isLocationApproximate: true
