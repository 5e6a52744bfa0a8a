# Source: http://www.theguardian.pe.ca/news/local/2014/4/1/new-military-family-centre-opens-on-p-e-3673490.html
# The coordinates are the town centre, from GeoNames (CC BY 4.0).
name:
  en: PEI MFRC
  fr: CRFM de l’Île-du-Prince-Édouard
city: Charlottetown
province: PE
latitude: 46.23459
longitude: -63.1256
isLocationApproximate: true
