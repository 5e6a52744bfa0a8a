name:
  en: Home and car
  fr: Maison et voiture
items:
  - en: Find the water shut-off
    fr: Repérer le robinet d’entrée d’eau
  - en: Label the electrical panel
    fr: Étiqueter le panneau électrique
  - en: Test smoke and carbon monoxide alarms
    fr: Tester les avertisseurs de fumée et de monoxyde de carbone
  - en: Have the heating system serviced
    fr: Faire entretenir le système de chauffage
  - en: Arrange snow clearing or lawn care
    fr: Prévoir le déneigement ou la tonte du gazon
  - en: List a plumber, an electrician and a garage
    fr: Noter les numéros du plombier, de l’électricien et du garage
  - en: Leave a spare key with someone you trust
    fr: Laisser un double des clés à une personne de confiance
  - en: Put together a power outage kit
    fr: Préparer une trousse pour les pannes de courant
  - en: Book the car’s service and tire change
    fr: Planifier l’entretien de l’auto et le changement de pneus
  - en: Check registration and roadside assistance
    fr: Vérifier l’immatriculation et l’assistance routière
