# Source: https://doczz.net/doc/3426077/hanna-robertson
# The coordinates are the town centre, from GeoNames (CC BY 4.0).
name:
  en: Mainland BC MFRC
  fr: CRFM de la Colombie-Britannique continentale
city: Vancouver
province: BC
latitude: 49.24966
longitude: -123.11934
isLocationApproximate: true
