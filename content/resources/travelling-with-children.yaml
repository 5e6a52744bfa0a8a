order: 50
category:
  en: Children and youth
  fr: Enfants et jeunes
title:
  en: Travelling with children
  fr: Voyager avec des enfants (en anglais)
url: https://travel.gc.ca/travelling/children/faq
