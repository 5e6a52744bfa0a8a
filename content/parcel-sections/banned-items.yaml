# Source: https://cfmws.ca/esquimalt/how-to-send-morale-mail
# Source: https://www.canada.ca/en/department-national-defence/services/contact-us/write-troops/instructions-for-mailing-overseas.html
# Source: https://www.cafconnection.ca/Comox/Adults/Deployment-Services/Care-Packages-Morale-Mail.aspx
# Source: https://rclsa-asrlc.org/canforgens/cfps-morale-mail-parcel-mail-and-e-commerce-parcels/
order: 50
heading:
  en: Examples of banned items
  fr: Exemples d’articles interdits
body:
  en: |
    These are examples, not the full list:

    - Alcohol, tobacco and cannabis
    - Aerosols, perfume and hand sanitizer
    - Replica toy guns
    - Charity goods and humanitarian aid
    - Anything sent for business use

    The rule on other liquids varies, so ask your centre before you pack any. Check the official instructions before you send:

    https://www.canada.ca/en/department-national-defence/services/contact-us/write-troops/instructions-for-mailing-overseas.html
  fr: |
    Voici des exemples; la liste n’est pas complète :

    - Alcool, tabac et cannabis
    - Aérosols, parfum et désinfectant pour les mains
    - Jouets imitant une arme à feu
    - Dons de bienfaisance et aide humanitaire
    - Tout envoi à des fins commerciales

    La règle varie pour les autres liquides : renseignez-vous auprès de votre centre avant d’en emballer. Consultez les consignes officielles (en anglais) avant l’envoi :

    https://www.canada.ca/en/department-national-defence/services/contact-us/write-troops/instructions-for-mailing-overseas.html
