targetRole: family
name:
  en: The first week apart
  fr: La première semaine d’absence
items:
  - en: Stock up on easy meals
    fr: Faire provision de repas simples
  - en: Put emergency numbers on the fridge
    fr: Afficher les numéros d’urgence sur le frigo
  - en: Confirm plans with your backup person
    fr: Confirmer qui peut vous dépanner
  - en: Tell teachers that the absence has begun
    fr: Aviser l’école que l’absence a commencé
  - en: Review your social media privacy settings
    fr: Revoir la confidentialité de vos réseaux sociaux
  - en: Mail a first letter
    fr: Poster une première lettre
  - en: Set up a weekly visit or call with a friend
    fr: Prévoir une visite ou un appel entre amis chaque semaine
