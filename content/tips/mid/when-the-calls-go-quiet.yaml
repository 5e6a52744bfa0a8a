order: 1
publishedAt: 2027-01-10
targetRole: family
title:
  en: When the calls go quiet
  fr: Quand les appels se font rares
summary:
  en: Gaps in contact are common.
  fr: Les périodes de silence sont courantes.
body:
  en: |
    You were hearing from them every few days, and now there is nothing. It is hard not to fill the gap with the worst explanation. The usual reasons are ordinary ones: long shifts, a poor connection, or phones and Wi-Fi restricted for the operation. They may have had no chance to warn you.

    The unit can go quiet too, often because it has nothing it is able to share. While you wait:

    - Keep sending short messages that need no answer.
    - Check the news once a day at most, and not in bed.
    - Treat anything in a group chat as a rumour until the unit confirms it.

    You are allowed to ask. Try your contact at the unit or your Military Family Resource Centre. If the worry peaks at three in the morning, the Family Information Line is open then too, at 1-800-866-4546.

    Today, choose the day you will phone the unit if you still have not heard. Write it down, then tell one friend that you are waiting.
  fr: |
    Vous aviez des nouvelles tous les deux ou trois jours, et puis plus rien. Difficile de ne pas imaginer le pire. Pourtant, l’explication est le plus souvent banale : de longs quarts de travail, une mauvaise connexion, un accès au téléphone et au Wi-Fi restreint pour les besoins de l’opération. Votre proche n’a peut-être pas pu vous prévenir.

    Il arrive que l’unité se taise aussi, souvent parce qu’elle n’a rien qu’elle puisse communiquer. En attendant :

    - Continuez d’envoyer de petits messages qui n’exigent pas de réponse.
    - Consultez l’actualité une fois par jour tout au plus, et pas au lit.
    - Considérez ce qui circule dans les groupes de discussion comme une rumeur tant que l’unité ne l’a pas confirmé.

    Vous avez le droit de vous informer auprès de votre personne-ressource à l’unité ou de votre centre de ressources pour les familles des militaires (CRFM). Et si l’inquiétude monte à trois heures du matin, la Ligne d’information pour les familles répond aussi la nuit, au 1-800-866-4546.

    Aujourd’hui, décidez quel jour vous appellerez l’unité si le silence se prolonge. Notez-le, puis dites à une personne de confiance que vous attendez des nouvelles.
