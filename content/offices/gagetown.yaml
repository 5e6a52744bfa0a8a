# Source: https://www.cafconnection.ca/Gagetown/Children-Teens/Child-Care/Emergency-Respite-Care.aspx
# Source: https://aeic-iaac.gc.ca/050/evaluations/document/134102
# The postal code is that of the base, not of the office.
# The coordinates are the town centre, from GeoNames (CC BY 4.0).
name:
  en: Gagetown MFRC
  fr: CRFM de Gagetown
city: Oromocto
province: NB
postalCode: E2V 4J5
latitude: 45.83512
longitude: -66.47917
isLocationApproximate: true
