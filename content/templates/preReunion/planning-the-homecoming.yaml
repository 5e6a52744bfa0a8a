targetRole: family
name:
  en: Planning the homecoming
  fr: Préparer les retrouvailles
items:
  - en: Confirm the return window with the unit
    fr: Confirmer la période de retour auprès de l’unité
  - en: Ask when to stop sending mail
    fr: Demander quand cesser les envois
  - en: Talk about the first few days together
    fr: Discuter ensemble des premiers jours
  - en: Agree on who will be at the arrival
    fr: Décider qui sera là à l’arrivée
  - en: Remind relatives to keep dates offline
    fr: Rappeler à la parenté de ne publier aucune date
  - en: Ask for flexible time off
    fr: Demander un congé aux dates flexibles
  - en: Arrange a backup driver and sitter
    fr: Prévoir un plan B pour le transport et la garde
  - en: Tell the children what to expect
    fr: Expliquer aux enfants comment ça se passera
  - en: Pack snacks and warm layers for the wait
    fr: Préparer collations et vêtements chauds pour l’attente
