order: 3
publishedAt: 2027-01-10
title:
  en: A money plan for the months apart
  fr: Parler d’argent avant le départ
summary:
  en: Settle who pays what, and how.
  fr: Décidez qui paie quoi, et comment.
body:
  en: |
    Money is a poor subject for a ten-minute call with a bad connection. A few decisions now can keep it out of most of your conversations.

    Start with access. Whoever pays the bills needs their own card and sign-in, and needs to be someone the phone company and the insurer will speak to. Check where verification codes are sent. A code that goes to a phone switched off in a locker can shut you out of an account.

    Then agree on a few amounts:

    - What each of you can spend without checking first.
    - What to keep aside for a repair or an unplanned trip.
    - What the absence itself will cost in sitters, snow clearing and takeout.

    If you expect pay to change, ask the orderly room what applies and when it starts and stops. It is easier to budget on regular pay and decide about any extra once it has arrived.

    This week, have the person who will manage the money pay one round of bills from their own device, while the other is still there to answer questions.
  fr: |
    L’argent est un bien mauvais sujet pour un appel de dix minutes sur une ligne qui coupe. Quelques décisions prises maintenant vous éviteront d’y revenir sans cesse.

    Commencez par les accès. La personne qui paiera les factures a besoin de sa propre carte et de ses propres identifiants. Son nom doit aussi figurer au dossier chez l’assureur et les fournisseurs. Vérifiez où arrivent les codes de connexion : un code envoyé à un cellulaire éteint au fond d’un casier ne servira à personne.

    Entendez-vous ensuite sur quelques montants :

    - Ce que chacun peut dépenser sans consulter l’autre.
    - Le coussin à garder pour une réparation ou un déplacement imprévu.
    - Ce que l’absence coûtera en gardiennage, en déneigement et en repas pour emporter.

    Si vous prévoyez un changement de solde, demandez à la salle des rapports ce qui s’applique, et pour quelle période. Il est plus simple de bâtir le budget sur la solde habituelle et de décider quoi faire du surplus une fois qu’il est versé.

    Cette semaine, faites un essai : la personne qui gérera le budget paie les factures à partir de son appareil, pendant que l’autre est encore là pour répondre aux questions.
