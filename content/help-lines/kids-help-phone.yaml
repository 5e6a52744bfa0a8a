# Source: https://kidshelpphone.ca/text-about-it/
# Source: https://www.maplenow.ca/fr/site/kids-help-phone
# Only the keyword CONNECT is confirmed. Ask the service for its French keyword.
order: 30
name:
  en: Kids Help Phone
  fr: Jeunesse, J’écoute
description:
  en: For children and young people who need someone to talk to. Free at any hour, by phone or text.
  fr: Pour les enfants et les jeunes qui ont besoin de parler. Gratuit en tout temps, par téléphone ou par texto.
phone: 1-800-668-6868
smsNumber: 686868
smsKeyword: CONNECT
