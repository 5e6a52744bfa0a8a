name:
  en: Pre-deployment essentials
  fr: L’essentiel avant le déploiement
items:
  - en: Update wills
    fr: Mettre les testaments à jour
  - en: Ask about a power of attorney
    fr: Se renseigner sur la procuration
  - en: Check passport expiry dates
    fr: Vérifier la date d’expiration des passeports
  - en: Update the Family Care Plan
    fr: Mettre à jour le plan de garde familiale
  - en: Update emergency contact and next-of-kin forms
    fr: Mettre à jour les fiches d’urgence et de plus proche parent
  - en: Put bills on automatic payment
    fr: Programmer le paiement des factures
  - en: Save the unit’s contact for families
    fr: Noter le numéro de la personne-ressource de l’unité
  - en: 'Save the Family Information Line: 1-800-866-4546'
    fr: 'Noter la Ligne d’information pour les familles : 1-800-866-4546'
  - en: Get in touch with the nearest family resource centre
    fr: Communiquer avec le CRFM le plus proche
  - en: Choose a backup person for emergencies
    fr: Choisir une personne de confiance en cas d’urgence
  - en: Agree on how to stay in touch
    fr: Convenir d’une façon de garder le contact
  - en: Set aside a day together
    fr: Se réserver une journée ensemble
