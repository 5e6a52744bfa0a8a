order: 30
category:
  en: Children and youth
  fr: Enfants et jeunes
title:
  en: How children experience a parent’s absence
  fr: Comment les enfants vivent l’absence d’un parent (en anglais)
url: https://cfmws.ca/support-services/families/children-youth/guide-to-working-with-military-connected-children-and-youth/parental-absences/the-emotional-cycle-of-deployment
