order: 100
category:
  en: Family services and paperwork
  fr: Services aux familles et formalités
title:
  en: Services and recourse for military families
  fr: Services et recours pour les familles des militaires (en anglais)
url: https://www.canada.ca/en/ombudsman-national-defence-forces/education-information/military-families/recourse-services-military-families.html
