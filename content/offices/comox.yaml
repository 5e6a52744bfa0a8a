# Source: https://www.cafconnection.ca/Comox/Adults/Deployment-Services/Care-Packages-Morale-Mail.aspx
# Source: http://www.ombudsman.forces.gc.ca/en/ombudsman-news-events-media-letters/letter-to-wcomd-19wing-comox-jan-2016.page
# The postal code is that of the base, not of the office.
# The coordinates are the town centre, from GeoNames (CC BY 4.0).
name:
  en: Comox MFRC
  fr: CRFM de Comox
city: Comox
province: BC
postalCode: V0R 2K0
phone: 250-339-8211 ext. 8310
latitude: 49.68294
longitude: -124.93613
isLocationApproximate: true
