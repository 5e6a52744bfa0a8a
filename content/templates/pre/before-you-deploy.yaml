targetRole: member
name:
  en: Before you deploy
  fr: Avant de partir en mission
items:
  - en: Review your forms at the orderly room
    fr: Revoir vos formulaires à la salle des rapports
  - en: Confirm your death benefit beneficiary
    fr: Confirmer le bénéficiaire de la prestation de décès
  - en: Ask how your pay will change
    fr: Demander ce qui changera à votre solde
  - en: Give your family your service number and unit
    fr: Donner votre matricule et votre unité à vos proches
  - en: Put your family in touch with a resource centre
    fr: Mettre vos proches en contact avec un CRFM
  - en: Tell your bank, insurer and landlord
    fr: Prévenir la banque, l’assureur et le propriétaire
  - en: Arrange care for your home, mail and pets
    fr: Confier le logement, le courrier et les animaux
  - en: Adjust your phone plan
    fr: Adapter votre forfait cellulaire
  - en: Turn off location tags on photos
    fr: Désactiver la géolocalisation des photos
  - en: Leave cards for the birthdays you will miss
    fr: Laisser des cartes pour les anniversaires à venir
