order: 60
category:
  en: Counselling and mental health
  fr: Counseling et santé mentale
title:
  en: Mental health resources
  fr: Ressources en santé mentale (en anglais)
url: https://www.canada.ca/en/ombudsman-national-defence-forces/education-information/caf-members/health/mental-health-resources.html
