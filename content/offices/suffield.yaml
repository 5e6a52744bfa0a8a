# Source: https://www.cafconnection.ca/Suffield/Children-Teens/Emergency-Child-Care.aspx
# The coordinates are the town centre, from GeoNames (CC BY 4.0).
name:
  en: Suffield MFRC
  fr: CRFM de Suffield
city: Medicine Hat
province: AB
latitude: 50.03928
longitude: -110.67661
isLocationApproximate: true
