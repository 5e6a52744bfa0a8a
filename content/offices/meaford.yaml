# Source: https://tonianderson.net/2009/10/16/the-emotional-cycle-of-deployment-making-it-in-the-military
# Source: https://www.canada.ca/en/army/corporate/4-canadian-division/4-canadian-division-training-centre.html
# The postal code is that of the base, not of the office.
# The coordinates are the town centre, from GeoNames (CC BY 4.0).
name:
  en: Meaford MFRC
  fr: CRFM de Meaford
city: Meaford
province: ON
postalCode: N4L 0A1
latitude: 44.60725
longitude: -80.61081
isLocationApproximate: true
