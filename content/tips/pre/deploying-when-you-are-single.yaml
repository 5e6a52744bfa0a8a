order: 7
publishedAt: 2027-01-10
targetRole: member
title:
  en: Deploying when you’re single
  fr: Partir quand on est célibataire
summary:
  en: Choose someone to look after things.
  fr: Trouvez qui veillera sur vos affaires.
body:
  en: |
    A lot of deployment advice assumes that someone is at home opening the mail. If you are the only adult in your household, you will need to recruit that person. Choose for reliability. The friend who answers texts the same day may suit the job better than your closest relative.

    Give them a single page that covers:

    - Your home: keys, landlord, mail and how often your insurer wants it checked.
    - Your vehicle and any pets, with a spending limit for the garage or the vet.
    - Which bills are automatic, and what to do if one bounces.
    - How to reach your unit and your family.

    If you are a single parent, walk through your Family Care Plan with the caregiver, including who steps in if they get sick. Ask your Military Family Resource Centre whether Family Care Assistance applies to you.

    Think about mail for yourself, too. Friends often assume that somebody else is writing, and are glad to be asked.

    This week, ask one person to be your contact at home and two more to write to you.
  fr: |
    Bien des conseils sur le déploiement supposent que quelqu’un reste à la maison pour ouvrir le courrier. S’il n’y a pas d’autre adulte chez vous, il faudra recruter cette personne. Misez sur la fiabilité : l’amie qui répond à ses textos le jour même fera peut-être mieux l’affaire qu’un proche parent.

    Remettez-lui une page qui résume l’essentiel :

    - Le logement : clés, propriétaire, courrier et fréquence des visites demandées par l’assureur.
    - Le véhicule et les animaux, avec un montant maximal pour le garage ou le vétérinaire.
    - Les paiements automatiques, et quoi faire si l’un d’eux est refusé.
    - Les coordonnées de votre unité et de votre famille.

    Si vous êtes à la tête d’une famille monoparentale, revoyez votre plan de garde familiale avec la personne qui s’occupera des enfants, et prévoyez qui la remplacera en cas de maladie. Demandez à votre centre de ressources pour les familles des militaires (CRFM) si vous avez droit à l’aide pour obligations familiales.

    Pensez aussi à votre moral. Les amis croient souvent que quelqu’un d’autre vous écrit déjà, et ils sont contents qu’on leur fasse signe.

    Cette semaine, demandez à une personne de veiller sur vos affaires, et à deux autres de vous écrire.
links:
  - label:
      en: Family Care Assistance
      fr: Aide pour obligations familiales (en anglais)
    url: https://cfmws.ca/support-services/families/family-child-care-plans/family-care-assistance
