# Source: https://admin.cafconnection.ca/Valcartier/Children-Teens/Child-Care/Support-for-family-obligations.aspx
# Source: https://crfmv.com/en/childhood/
# Source: https://pdfslide.fr/documents/une-froide-et-amusante-journe-d-ufdc-image-array-2-contactez-moi-2-pages.html
# The postal code is that of the base, not of the office.
# The coordinates are the town centre, from GeoNames (CC BY 4.0).
name:
  en: Valcartier MFRC
  fr: CRFM de Valcartier
city: Shannon
province: QC
postalCode: G0A 4Z0
phone: 418-844-6060
website: https://crfmv.com/
latitude: 46.88026
longitude: -71.51464
isLocationApproximate: true
