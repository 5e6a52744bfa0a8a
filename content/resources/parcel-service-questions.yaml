order: 140
category:
  en: Parcels and mail
  fr: Colis et courrier
title:
  en: 'Parcel service: frequently asked questions'
  fr: 'Service de colis : foire aux questions (en anglais)'
url: https://cfmws.ca/support-services/deployment/parcel-service/frequently-asked-questions
