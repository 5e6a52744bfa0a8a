order: 110
category:
  en: Family services and paperwork
  fr: Services aux familles et formalités
title:
  en: Family Care Assistance
  fr: Aide pour obligations familiales (en anglais)
url: https://cfmws.ca/support-services/families/family-child-care-plans/family-care-assistance
