# Source: http://www.halifaxmfrc.ca/en/deployment/deployment-mail-guidelines-eng
# Source: https://www.cafconnection.ca/National-Capital-Region/Adults/Deployment-and-Separation-Support/Parcel-Service.aspx
order: 40
heading:
  en: Customs and labels
  fr: Douane et étiquettes
body:
  en: |
    Put three things on the outside of every parcel:

    - A Canada Post customs declaration. It has been known as form CP 72; ask at the counter for the current one.
    - Your own address and phone number, at the top left.
    - A list of the contents, at the bottom left, with the quantity, description, weight and value of each item.
  fr: |
    Trois éléments doivent figurer à l’extérieur de chaque colis :

    - Une déclaration en douane de Postes Canada. On l’a connue sous le nom de formulaire CP 72; demandez la version en vigueur au comptoir.
    - Votre adresse et votre numéro de téléphone, en haut à gauche.
    - La liste du contenu, en bas à gauche, avec la quantité, la description, le poids et la valeur de chaque article.
