# Source: https://admin.cafconnection.ca/Bagotville/Adults/Support-in-Case-of-Absence/Emergency-Child-Care.aspx
# Source: https://www.cafconnection.ca/Bagotville/Adults/Support-in-Case-of-Absence/Family-Separation-and-Reunion-Support-Program.aspx
# The postal code is that of the base, not of the office.
# The coordinates are the town centre, from GeoNames (CC BY 4.0).
name:
  en: Bagotville MFRC
  fr: CRFM de Bagotville
city: La Baie
province: QC
postalCode: G0V 1A0
phone: 418-677-7468
website: https://cfmws.ca/bagotville/deployment-support-for-families/family-separation-and-reunion-support-program
hours:
  en: Weekdays, 8 a.m. to 4 p.m.
  fr: En semaine, de 8 h à 16 h
latitude: 48.33982
longitude: -70.88928
isLocationApproximate: true
