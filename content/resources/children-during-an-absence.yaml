order: 40
category:
  en: Children and youth
  fr: Enfants et jeunes
title:
  en: Absence resources for parents, children and youth (Esquimalt MFRC)
  fr: Ressources du CRFM d’Esquimalt pour les parents et les jeunes (en anglais)
url: https://cfmws.ca/esquimalt/mfrc-deployment-absence-resources-and-services-for-parents-children-youth
