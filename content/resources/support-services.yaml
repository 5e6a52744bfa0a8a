order: 130
category:
  en: Family services and paperwork
  fr: Services aux familles et formalités
title:
  en: Morale and welfare support services (in French)
  fr: Services de soutien des SBMFC
url: https://sbmfc.ca/services-de-soutien
