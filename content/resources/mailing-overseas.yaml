order: 160
category:
  en: Parcels and mail
  fr: Colis et courrier
title:
  en: National Defence instructions for mailing overseas
  fr: Consignes de la Défense nationale pour les envois à l’étranger (en anglais)
url: https://www.canada.ca/en/department-national-defence/services/contact-us/write-troops/instructions-for-mailing-overseas.html
