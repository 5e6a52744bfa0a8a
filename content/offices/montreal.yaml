# Source: https://admin.cafconnection.ca/Montreal-Region/Children-Teens/Child-Care/Respite-while-the-military-member-is-away/Last-Resort-Childcare.aspx
# Source: https://issuu.com/journal-servir-newspaper/docs/vol29-13_fr
# The postal code is that of the base, not of the office.
# The coordinates are the town centre, from GeoNames (CC BY 4.0).
name:
  en: Montreal Region MFRC
  fr: CRFM de la région de Montréal
city: Saint-Hubert
province: QC
postalCode: J0J 1R0
website: https://cfmws.ca/montreal-region/military-family-resource-centre-montreal-region/nos-services/absence
latitude: 45.50008
longitude: -73.41583
isLocationApproximate: true
