order: 20
category:
  en: Deployment and separation
  fr: Déploiement et séparation
title:
  en: Road to Mental Readiness for families
  fr: 'En route vers la préparation mentale : la vie de famille militaire'
url:
  en: https://r2mrfamily.ca
  fr: https://r2mrfamily.ca/fr/section_category/military-family-life
