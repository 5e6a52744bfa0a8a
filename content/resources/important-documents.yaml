order: 120
category:
  en: Family services and paperwork
  fr: Services aux familles et formalités
title:
  en: Important documents to keep up to date
  fr: Documents importants à tenir à jour (en anglais)
url: https://www.canada.ca/en/ombudsman-national-defence-forces/education-information/caf-members/career/military-life-events-important-documents.html
