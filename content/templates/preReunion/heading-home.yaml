targetRole: member
name:
  en: Heading home
  fr: Préparer votre retour
items:
  - en: Tell your family what welcome you would like
    fr: Dire à vos proches quel accueil vous souhaitez
  - en: Ask what has changed at home
    fr: Demander ce qui a changé à la maison
  - en: Confirm your leave
    fr: Confirmer vos congés
  - en: Arrange a ride and your keys
    fr: Prévoir votre transport et la remise des clés
  - en: Restart your phone plan and car insurance
    fr: Réactiver le forfait cellulaire et l’assurance auto
  - en: Gather receipts for your claims
    fr: Rassembler les reçus à faire rembourser
  - en: Swap contact details with friends from the tour
    fr: Échanger vos coordonnées avec vos camarades
  - en: Keep the first week mostly free
    fr: Garder la première semaine assez libre
