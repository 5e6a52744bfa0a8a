order: 8
publishedAt: 2027-01-10
title:
  en: Reserve families, far from a base
  fr: Dans la Réserve, loin d’une base
summary:
  en: Build your support where you live.
  fr: Bâtissez votre réseau près de chez vous.
body:
  en: |
    Until now, the military may have meant an evening a week and some weekends. A deployment moves it to the centre of family life, often in a town where nobody else is going through one. Training away from home can also make the absence much longer than the tour itself, so count those weeks in your plans.

    The people around you may be willing to help and simply not know what is involved. Tell your employer, the school and a neighbour what would be useful, such as a later start or a call if your child seems low.

    Before leaving, the member can close a few gaps:

    - Find out whether the home unit or the deploying unit will be the family’s contact, and get a name.
    - Put leave and return arrangements with an employer or school in writing.
    - Ask what happens to civilian pay and benefits, and when military pay begins.

    Nobody expects the family to know the acronyms. Stop people and ask.

    This week, contact the nearest Military Family Resource Centre, even if it is hours away, and ask what it can offer by phone or online.
  fr: |
    Jusqu’ici, la vie militaire se résumait peut-être à un soir par semaine et à quelques fins de semaine. Avec le déploiement, elle prend toute la place, souvent dans un milieu où personne d’autre ne vit la même chose. L’entraînement à l’extérieur peut aussi allonger l’absence : tenez-en compte dans vos plans.

    Votre entourage veut sans doute aider, sans trop savoir comment. Dites à votre employeur, à l’école et à un voisin ce qui vous serait utile, comme commencer plus tard le matin ou recevoir un appel si votre enfant semble triste.

    Avant le départ, il est bon de régler quelques points :

    - Vérifier qui, de l’unité d’appartenance ou de l’unité déployée, fera le lien avec la famille, et obtenir un nom.
    - Mettre par écrit les conditions du congé et du retour au travail ou aux études.
    - Demander ce qu’il adviendra du salaire et des avantages sociaux civils, et quand la solde commencera.

    Personne ne s’attend à ce que la famille connaisse tous les sigles. Faites-les-vous expliquer.

    Cette semaine, joignez le centre de ressources pour les familles des militaires (CRFM) le plus proche, même s’il est à des heures de route, et demandez ce qu’il offre à distance.
links:
  - label:
      en: Road to Mental Readiness for families
      fr: En route vers la préparation mentale, pour les familles
    url: https://r2mrfamily.ca
