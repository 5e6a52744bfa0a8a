targetRole: family
name:
  en: Sending a parcel
  fr: Envoyer un colis
items:
  - en: Ask what they would like
    fr: Demander ce qui ferait plaisir
  - en: Check what is prohibited
    fr: Vérifier les articles interdits
  - en: Add a letter, photos or drawings
    fr: Ajouter une lettre, des photos ou des dessins
  - en: Use a strong box, brown paper and no string
    fr: Utiliser une boîte solide et du papier brun, sans ficelle
  - en: 'Weigh it: 20 kg at most'
    fr: 'Peser le colis : 20 kg au maximum'
  - en: Confirm the size limit with your centre
    fr: Confirmer les dimensions permises auprès du CRFM
  - en: Copy the address exactly as the unit gave it
    fr: Recopier l’adresse exacte fournie par l’unité
  - en: Put your address and phone at the top left
    fr: Inscrire votre adresse et votre téléphone en haut à gauche
  - en: Attach the customs declaration and contents list
    fr: Apposer la déclaration en douane et la liste du contenu
  - en: Allow two to six weeks, sometimes more
    fr: Prévoir de deux à six semaines, parfois plus
