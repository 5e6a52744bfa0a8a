# Source: https://admin.cafconnection.ca/Goose-Bay/Contact-Us/Military-Family-Resource-Centre/Our-Mission-Vision.aspx
# Source: http://www.ombudsman.forces.gc.ca/en/ombudsman-news-events-media-letters/letter-to-wcom-goose-bay-2015.page
# The postal code is that of the base, not of the office.
# The coordinates are the town centre, from GeoNames (CC BY 4.0).
name:
  en: Goose Bay MFRC
  fr: CRFM de Goose Bay
city: Happy Valley-Goose Bay
province: NL
postalCode: A0P 1S0
latitude: 53.3038
longitude: -60.32576
isLocationApproximate: true
