targetRole: member
name:
  en: Settling in
  fr: À votre arrivée en mission
items:
  - en: Send word home once it is allowed
    fr: Donner des nouvelles dès que c’est permis
  - en: Learn the rules for phones and photos
    fr: Prendre connaissance des règles sur les appels et photos
  - en: Confirm your mailing address
    fr: Confirmer votre adresse postale
  - en: Tell your family how often you can be in touch
    fr: Dire à vos proches à quel rythme vous pourrez écrire
  - en: Check that pay and bills went through
    fr: Vérifier le dépôt de la solde et les paiements
  - en: Find the chaplain and medical staff
    fr: Repérer l’aumônier et le personnel médical
  - en: Note the important dates at home
    fr: Noter les dates importantes de la famille
