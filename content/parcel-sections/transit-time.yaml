# Source: https://cfmws.ca/support-services/deployment/parcel-service/frequently-asked-questions
# Source: https://www.cafconnection.ca/National-Capital-Region/Adults/Deployment-and-Separation-Support/Parcel-Service.aspx
order: 70
heading:
  en: Transit time
  fr: Délai de livraison
body:
  en: |
    Allow two to six weeks, and sometimes more. For a birthday or a holiday, send early and ask your centre whether there is a mailing deadline.

    Morale mail has no tracking. If Canada Post gives you a tracking number, its updates may stop at Halifax, Victoria or Belleville. That does not mean the parcel is lost.
  fr: |
    Prévoyez de deux à six semaines, parfois davantage. Pour un anniversaire ou une fête, postez votre colis tôt et demandez à votre centre s’il y a une date limite d’envoi.

    Le courrier destiné aux militaires en déploiement ne fait l’objet d’aucun suivi. Si Postes Canada vous remet un numéro de repérage, les mises à jour peuvent s’arrêter à Halifax, à Victoria ou à Belleville. Cela ne veut pas dire que le colis est perdu.
