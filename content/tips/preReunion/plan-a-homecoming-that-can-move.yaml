order: 3
publishedAt: 2027-01-10
targetRole: family
title:
  en: Plan a homecoming that can move
  fr: Un accueil facile à déplacer
summary:
  en: Keep plans flexible and dates offline.
  fr: Des plans souples, aucune date en ligne.
body:
  en: |
    Travel home can change right up to the last hour, and people who left together don’t always come back together. Another family’s news may not apply to you. Rely on what the unit tells you, and check that it has your current number.

    Make plans that would survive a change of several days:

    - Ask your employer for time off that can slide.
    - Choose bookings you can cancel, and leave a gap before any trip.
    - Put the welcome meal in the freezer.
    - Leave the date off the banner, and hang it indoors.
    - Pack snacks, warm layers and a charger for a long wait.

    This is also when it is most tempting to post. A countdown, a flight number or “See you Friday!” gives away the movements of everyone travelling. Save the photos until the unit says that sharing is fine. Since parcels take two to six weeks or more, keep any last gift at home.

    Today, ask one person to be your backup for driving, children or pets, including in the middle of the night.
  fr: |
    Le voyage de retour peut changer jusqu’à la dernière heure, et ceux qui sont partis ensemble ne rentrent pas toujours ensemble. Ce qu’une autre famille a appris ne vaut pas forcément pour vous. Fiez-vous à l’unité et vérifiez qu’elle a votre bon numéro.

    Faites des plans qui résisteront à un décalage de quelques jours :

    - Demandez à votre employeur un congé aux dates flexibles.
    - Choisissez des réservations annulables et gardez une marge avant tout voyage.
    - Mettez le repas de bienvenue au congélateur.
    - N’inscrivez pas de date sur la banderole et installez-la à l’intérieur.
    - Préparez des collations, des vêtements chauds et un chargeur pour l’attente.

    C’est aussi maintenant que la tentation de publier est la plus forte. Un décompte, un numéro de vol ou un « À vendredi! » révèle les déplacements de tout le groupe. Attendez le feu vert de l’unité pour diffuser vos photos. Et comme les colis prennent de deux à six semaines, parfois plus, gardez le dernier cadeau à la maison.

    Aujourd’hui, trouvez une personne qui pourra vous dépanner pour le transport, les enfants ou les animaux, même en pleine nuit.
