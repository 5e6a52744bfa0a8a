order: 90
category:
  en: Moving to a new community
  fr: Déménager dans une nouvelle communauté
title:
  en: What to do after your move
  fr: Quoi faire après votre déménagement (en anglais)
url: https://www.canada.ca/en/ombudsman-national-defence-forces/education-information/caf-members/career/postings/abc-military-postings/after-completed-move.html
