order: 150
category:
  en: Parcels and mail
  fr: Colis et courrier
title:
  en: How to send morale mail (Esquimalt MFRC)
  fr: 'Envoyer du courrier : le guide du CRFM d’Esquimalt (en anglais)'
url: https://cfmws.ca/esquimalt/how-to-send-morale-mail
