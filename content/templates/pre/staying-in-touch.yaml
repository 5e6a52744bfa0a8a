name:
  en: Staying in touch
  fr: Garder le contact
items:
  - en: Get the mailing address from the unit
    fr: Obtenir l’adresse postale auprès de l’unité
  - en: Ask which apps and devices are allowed
    fr: Demander quels appareils et applications sont permis
  - en: Work out the time difference
    fr: Calculer le décalage horaire
  - en: Agree on how often to expect news
    fr: Convenir de la fréquence des nouvelles
  - en: Decide how to share bad news
    fr: Décider comment annoncer une mauvaise nouvelle
  - en: Choose who will update relatives
    fr: Choisir qui tiendra la parenté au courant
  - en: Tell relatives what to keep off social media
    fr: Expliquer à la parenté ce qu’il ne faut pas publier
