# Source: https://www.canada.ca/en/department-national-defence/services/benefits-military/health-support/sexual-misconduct-response/get-support.html
order: 40
name:
  en: Sexual Misconduct Support and Resource Centre
  fr: Centre de soutien et de ressources sur l’inconduite sexuelle
description:
  en: For people affected by sexual misconduct, directly or indirectly. Open at any hour, in English or French.
  fr: Pour les personnes touchées, directement ou indirectement, par l’inconduite sexuelle. Ouvert en tout temps, en français ou en anglais.
phone: 1-844-750-1648
