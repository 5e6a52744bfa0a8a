# Keep this file name: the app offers this line for an office that has no phone.
# Source: https://www.canada.ca/en/ombudsman-national-defence-forces/education-information/military-families/recourse-services-military-families.html
# Source: https://www.canada.ca/en/ombudsman-national-defence-forces/education-information/military-families/connecting-families.html
# Source of the collect number (older page): https://admin.cafconnection.ca/National/Programs-Services/For-Parents-and-Caregivers/Support-to-Parents-of-CAF-Members.aspx
order: 10
name:
  en: Family Information Line
  fr: Ligne d’information pour les familles
description:
  en: Confidential information, counselling and crisis help for members, veterans and their families, at any hour, in English or French. The number for calls from abroad is a collect call.
  fr: Information, counseling et aide en cas de crise pour les militaires, les vétérans et leur famille, en tout temps et en toute confidentialité, en français ou en anglais. De l’étranger, l’appel se fait à frais virés.
phone: 1-800-866-4546
internationalPhone: 1-613-995-5234
