# Source: https://cfmws.ca/support-services/deployment/parcel-service/frequently-asked-questions
order: 20
heading:
  en: Weight and size limits
  fr: Limites de poids et de dimensions
body:
  en: |
    - Weight: at most 20 kg (44 lb).
    - Length: at most 1 m.
    - Length plus girth: at most 2 m. Girth is twice the width plus twice the height.

    Some centres set smaller limits, such as 18 × 12 × 12 inches, or a shoe box for a ship. Ask your centre before you choose a box.
  fr: |
    - Poids : au plus 20 kg (44 lb).
    - Longueur : au plus 1 m.
    - Longueur plus circonférence : au plus 2 m. La circonférence correspond à deux fois la largeur plus deux fois la hauteur.

    Certains centres fixent des limites plus strictes, par exemple 18 × 12 × 12 pouces, ou une boîte à chaussures pour un navire. Renseignez-vous auprès de votre centre avant de choisir une boîte.
