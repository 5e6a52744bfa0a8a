# Messages from the Contact screen go to contactAddress.
# Source: https://www.canada.ca/en/ombudsman-national-defence-forces/education-information/military-families/recourse-services-military-families.html
contactAddress: FIL-LIF@cfmws.com
contactName:
  en: Family Information Line
  fr: Ligne d’information pour les familles
