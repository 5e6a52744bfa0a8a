order: 8
publishedAt: 2027-01-10
targetRole: member
title:
  en: Staying part of home
  fr: Garder sa place malgré la distance
summary:
  en: Small, specific messages go a long way.
  fr: De petits messages qui comptent.
body:
  en: |
    After a couple of months, calls can run dry. Your days are repetitive or off limits, and life at home has moved on to people and plans you don’t know. Running short of things to say is not a sign that you are growing apart.

    Details keep you in the picture. Jot down what is coming up for them, such as a spelling test, a job interview or your father’s appointment, and ask about it afterward. Offer something harmless from your side: what was for lunch, what you are reading, who keeps losing at cards.

    - Write to each person separately now and then, children included.
    - When you hear about a problem, ask, “Do you want ideas, or should I just listen?”
    - Back the decisions made without you, even if you would have chosen differently.
    - If you are too tired to talk, say so. A flat voice is easy to misread from far away.

    Next time you have a connection, send one person a thank-you that names something they have handled since you left.
  fr: |
    Après deux ou trois mois, les conversations peuvent s’essouffler. Vos journées se ressemblent ou ne se racontent pas, et à la maison, on parle de gens et de projets que vous ne connaissez pas. Manquer de sujets ne veut pas dire que vous vous éloignez.

    Ce sont les détails qui entretiennent le lien. Notez ce qui s’en vient pour vos proches, comme une dictée, une entrevue ou le rendez-vous de votre père, puis demandez comment ça s’est passé. De votre côté, racontez des choses anodines : le menu du midi, votre lecture du moment, le collègue qui perd toujours aux cartes.

    - Écrivez de temps en temps à chaque personne séparément, y compris aux enfants.
    - Quand on vous confie un problème, demandez : « Veux-tu des idées, ou juste que je t’écoute? »
    - Appuyez les décisions prises sans vous, même si vous auriez fait autrement.
    - Si la fatigue vous enlève le goût de parler, dites-le. De loin, une voix éteinte est vite mal interprétée.

    Dès que vous aurez une connexion, remerciez un de vos proches pour une chose précise dont il s’est occupé depuis votre départ.
