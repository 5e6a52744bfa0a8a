order: 2
publishedAt: 2027-01-10
title:
  en: One evening for the paperwork
  fr: Une soirée pour la paperasse
summary:
  en: Signatures are easier before departure.
  fr: Tout se signe mieux avant le départ.
body:
  en: |
    A missing signature takes five minutes to fix at the kitchen table and can take weeks from a ship. Some of these papers are uncomfortable to talk about, so it helps to go through them in one sitting.

    - At the orderly room, the member can check their Family Care Plan, emergency contacts, next of kin and death benefit beneficiary.
    - Read over wills and insurance separately. Don’t assume that changing one document changes the others.
    - Ask a lawyer or notary whether a power of attorney suits your situation, and ask your bank what it accepts.
    - Look at the expiry dates on passports, licences and bank cards.
    - If children might cross a border without one of their parents, look into a travel consent letter while everyone is here to sign.

    Keep it all together, with the member’s rank, service number and unit on the first page. Make sure that one other trusted person knows where to find it.

    Choose the evening now and add the “Paperwork and money” checklist. Plan something good to eat for when you are done.
  fr: |
    Une signature oubliée, c’est l’affaire de cinq minutes à la table de cuisine, mais parfois de plusieurs semaines à partir d’un navire. Comme certains de ces documents touchent à des sujets délicats, autant tout voir d’un coup.

    - À la salle des rapports, la personne qui part peut vérifier son plan de garde familiale, ses contacts d’urgence, son plus proche parent désigné et le bénéficiaire de sa prestation de décès.
    - Relisez séparément les testaments et les assurances. Ne présumez pas qu’un changement dans un document vaut pour les autres.
    - Demandez à un notaire ou à un avocat si une procuration vous serait utile, et à votre institution financière ce qu’elle accepte.
    - Vérifiez la date d’expiration des passeports, des permis et des cartes bancaires.
    - Si un voyage à l’étranger avec les enfants est possible, renseignez-vous sur la lettre de consentement pendant que tout le monde est là pour signer.

    Rangez le tout au même endroit, avec le grade, le numéro matricule et l’unité en première page. Dites à une personne de confiance où trouver le dossier.

    Choisissez votre soirée dès maintenant et ajoutez la liste « Papiers et finances ». Prévoyez une petite gâterie pour après.
links:
  - label:
      en: Travelling with children
      fr: Voyager avec des enfants (en anglais)
    url: https://travel.gc.ca/travelling/children/faq
