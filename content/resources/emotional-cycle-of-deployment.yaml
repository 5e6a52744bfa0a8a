order: 10
category:
  en: Deployment and separation
  fr: Déploiement et séparation
title:
  en: The emotional cycle of deployment
  fr: Le cycle émotionnel du déploiement (en anglais)
url: https://cfmws.ca/support-services/deployment/emotional-cycle-of-deployment
