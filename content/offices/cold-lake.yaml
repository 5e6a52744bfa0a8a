# Source: https://admin.cafconnection.ca/Cold-Lake/Children-Teens/Child-Care/Emergency-Child-Care.aspx
# Source: http://www.ombudsman.forces.gc.ca/en/ombudsman-news-events-media-letters/letter-to-wing-comdr-cold-lake-may2019.page
# The postal code is that of the base, not of the office.
# The coordinates are the town centre, from GeoNames (CC BY 4.0).
name:
  en: Cold Lake MFRC
  fr: CRFM de Cold Lake
city: Cold Lake
province: AB
postalCode: T9M 2C6
phone: 780-594-6006
hours:
  en: Weekdays, 8:30 a.m. to 4:30 p.m.
  fr: En semaine, de 8 h 30 à 16 h 30
latitude: 54.46525
longitude: -110.18154
isLocationApproximate: true
