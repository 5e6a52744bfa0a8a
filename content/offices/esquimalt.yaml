# Source: https://cfmws.ca/esquimalt/esquimalt-military-family-resource-centre-(wmfrc)
# Source: http://www.slideshare.net/esquimaltmfrc/welcome-book-english
# The coordinates are the town centre, from GeoNames (CC BY 4.0).
name:
  en: Esquimalt MFRC
  fr: CRFM d’Esquimalt
city: Esquimalt
province: BC
postalCode: V9A 7N2
phone: 250-363-2640
website: https://cfmws.ca/esquimalt/esquimalt-military-family-resource-centre-(wmfrc)
latitude: 48.43569
longitude: -123.41174
isLocationApproximate: true
