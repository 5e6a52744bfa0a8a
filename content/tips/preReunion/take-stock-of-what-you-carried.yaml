order: 5
publishedAt: 2027-01-10
targetRole: family
title:
  en: Take stock of what you carried
  fr: Mesurez le chemin parcouru
summary:
  en: Decide what to keep and what to hand back.
  fr: Quoi garder, quoi partager de nouveau.
body:
  en: |
    Think back to the first week. Since then you have probably dealt with something you had never touched before: the taxes, the snowblower, a night in a waiting room. Much of it never made it into a call, so the person coming home may not know what these months took, or how you have changed.

    Before the household shifts again, sort out what you want from it:

    - Things to keep. Perhaps you like running the budget, or Tuesday nights with friends.
    - Things to hand back, after they have had some rest.
    - Things to do differently, because the old way wasn’t working even before they left.

    Hold on to the people who got you through. It is tempting to clear the calendar for the reunion and let those friendships lapse, but you will want them during the settling-in as well. And if you are hoping to hear “thank you,” it is fair to say that out loud.

    Write two items under each heading this week. Share one from the first group in your next message, as good news.
  fr: |
    Repensez à la première semaine. Depuis, vous avez sans doute affronté des choses toutes nouvelles pour vous : les impôts, la souffleuse, une nuit dans une salle d’attente. Une bonne partie n’a jamais été racontée au téléphone. La personne qui rentre ignore donc peut-être ce que ces mois vous ont demandé, et à quel point vous avez changé.

    Avant que la maisonnée se réorganise, faites le point :

    - Ce que vous voulez garder. Vous aimez peut-être gérer le budget, ou vos mardis entre amis.
    - Ce que vous voulez redonner à l’autre, après quelques jours de repos.
    - Ce que vous voulez faire autrement, parce que ça ne fonctionnait déjà pas avant le départ.

    Gardez près de vous les gens qui ont été là. Il est tentant de vider l’agenda pour les retrouvailles, mais ces amitiés vous feront aussi du bien pendant la période d’adaptation. Et si vous espérez un merci, vous avez le droit de le dire.

    Cette semaine, notez deux éléments par catégorie. Dans votre prochain message, annoncez comme une bonne nouvelle une chose que vous comptez garder.
