# Source: https://cfmws.ca/support-services/deployment/parcel-service/frequently-asked-questions
order: 30
heading:
  en: Packing
  fr: Emballage
body:
  en: |
    - Use a strong box.
    - Wrap it in plain brown paper, with no string.
    - Send parcels only to someone you know.

    Morale mail is not insured, so keep anything valuable or irreplaceable at home.
  fr: |
    - Utilisez une boîte solide.
    - Emballez-la de papier brun uni, sans ficelle.
    - N’envoyez de colis qu’à une personne que vous connaissez.

    Le courrier destiné aux militaires en déploiement n’est pas assuré : gardez à la maison ce qui est précieux ou irremplaçable.
