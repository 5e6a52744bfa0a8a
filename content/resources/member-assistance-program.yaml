order: 70
category:
  en: Counselling and mental health
  fr: Counseling et santé mentale
title:
  en: 'Short-term counselling: the Member Assistance Program'
  fr: 'Counseling à court terme : le Programme d’aide aux membres (en anglais)'
url: https://www.canada.ca/en/department-national-defence/corporate/policies-standards/canadian-forces-military-personnel-instructions/canadian-forces-member-assistance-program.html
