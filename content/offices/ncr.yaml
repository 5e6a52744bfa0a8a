# Source: https://www.cafconnection.ca/National-Capital-Region/Contact-Us/Military-Family-Resource-Centre/Mission.aspx
# The postal code is that of the base, not of the office.
# The coordinates are the town centre, from GeoNames (CC BY 4.0).
name:
  en: National Capital Region MFRC
  fr: CRFM de la région de la capitale nationale
city: Ottawa
province: ON
postalCode: K1A 0K2
latitude: 45.41117
longitude: -75.69812
isLocationApproximate: true
