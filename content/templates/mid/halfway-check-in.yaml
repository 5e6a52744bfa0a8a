name:
  en: Halfway check-in
  fr: Le bilan de mi-parcours
items:
  - en: Plan something to mark the halfway point
    fr: Prévoir une activité pour fêter la moitié du chemin
  - en: Talk about how calls and messages are going
    fr: Faire le point sur les appels et les messages
  - en: Compare spending with the budget
    fr: Comparer les dépenses au budget
  - en: Look for renewals that are coming due
    fr: Vérifier les renouvellements à venir
  - en: Check that the emergency plan still works
    fr: S’assurer que le plan d’urgence tient toujours
  - en: Plan ahead for birthdays and holidays
    fr: Préparer les fêtes et les anniversaires à venir
  - en: Ask for help with one job
    fr: Demander un coup de main pour une tâche
  - en: Set aside time to rest
    fr: Se réserver du temps pour souffler
