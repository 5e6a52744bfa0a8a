# Source: https://www.canada.ca/en/department-national-defence/corporate/policies-standards/canadian-forces-military-personnel-instructions/canadian-forces-member-assistance-program.html
order: 20
name:
  en: Canadian Forces Member Assistance Program
  fr: Programme d’aide aux membres des Forces canadiennes
description:
  en: Short-term counselling for Canadian Forces members, in English or French. Call at any hour from Canada or the United States.
  fr: Counseling à court terme pour les membres des Forces canadiennes, en français ou en anglais. Appelez en tout temps du Canada ou des États-Unis.
phone: 1-800-268-7708
