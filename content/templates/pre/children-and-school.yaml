targetRole: family
name:
  en: Children and school
  fr: Enfants et école
items:
  - en: Tell the children about the deployment
    fr: Annoncer le déploiement aux enfants
  - en: Let the school or daycare know
    fr: Prévenir l’école ou la garderie
  - en: Update who is allowed to pick them up
    fr: Revoir qui peut venir chercher les enfants
  - en: Arrange backup child care
    fr: Prévoir une solution de garde de dépannage
  - en: Prepare a travel letter for the children
    fr: Préparer une lettre de consentement pour les voyages
  - en: Check their health cards and passports
    fr: Vérifier leurs cartes d’assurance maladie et passeports
  - en: Record bedtime stories
    fr: Enregistrer des histoires pour le dodo
  - en: Print a photo of each child with their parent
    fr: Imprimer une photo de chaque enfant avec son parent
  - en: Plan one-on-one time with each child
    fr: Prévoir un moment seul à seul avec chaque enfant
