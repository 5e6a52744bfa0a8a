# Source: https://www.cafconnection.ca/Greenwood/Children-Teens/Childcare/Emergency-Child-Care.aspx
# Source: https://wikimili.com/en/Greenwood,_Nova_Scotia
# The postal code is that of the locality, not of the office.
# The coordinates are the town centre, from GeoNames (CC BY 4.0).
name:
  en: Greenwood MFRC
  fr: CRFM de Greenwood
city: Greenwood
province: NS
postalCode: B0P 1N0
latitude: 44.97413
longitude: -64.93169
isLocationApproximate: true
