order: 80
category:
  en: Counselling and mental health
  fr: Counseling et santé mentale
title:
  en: Support after sexual misconduct
  fr: Soutien en cas d’inconduite sexuelle (en anglais)
url: https://www.canada.ca/en/department-national-defence/services/benefits-military/health-support/sexual-misconduct-response/get-support.html
