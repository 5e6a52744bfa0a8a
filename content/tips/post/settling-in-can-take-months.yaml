order: 1
publishedAt: 2027-01-10
title:
  en: Settling in can take months
  fr: Se réadapter peut prendre des mois
summary:
  en: A rough week is not a step backward.
  fr: Une semaine difficile n’est pas un recul.
body:
  en: |
    The banner is down, leave is ending and people have stopped asking how you are. This is often when the real adjusting happens. Everyone has stopped being on their best behaviour, and differences that were easy to overlook in the first weeks start to rub.

    Finding a steady routine again can take months, and people in the same family rarely get there together. One of you may feel that the deployment is long over while another still says “my kitchen” or forgets to mention their plans. Going back to work can unsettle things a second time.

    Compare this month with last month. Life before the deployment is a less useful measure, since you have all changed since then. Progress tends to look small: a shared joke, a disagreement that ends the same evening, a child who asks either adult for help. It also helps to have something new in common that belongs to neither the time away nor the time before.

    At a meal this week, have everyone name one thing that has become easier and one that still feels odd. Then choose something new to try together.
  fr: |
    La banderole est rangée, le congé s’achève et plus personne ne demande comment vous allez. C’est souvent là que la véritable adaptation commence. On fait moins attention, et les différences sur lesquelles on fermait les yeux se mettent à agacer.

    Retrouver un équilibre peut prendre des mois, et tout le monde n’y arrive pas en même temps. Pour l’un, le déploiement est déjà loin; l’autre dit encore « ma cuisine » ou oublie de parler de ses projets. Le retour au travail peut tout bousculer une deuxième fois.

    Comparez ce mois-ci au mois dernier plutôt qu’à la vie d’avant, car chacun a changé depuis. Les progrès sont souvent discrets : un fou rire, un désaccord réglé le soir même, un enfant qui demande de l’aide à l’un ou l’autre des adultes. Il est bon aussi d’avoir un projet commun tout neuf, qui n’appartient ni à l’absence ni au passé.

    Cette semaine, pendant un repas, invitez chacun à nommer une chose devenue plus facile et une autre qui fait encore drôle. Choisissez ensuite une nouvelle activité à essayer ensemble.
links:
  - label:
      en: Road to Mental Readiness for families
      fr: En route vers la préparation mentale, pour les familles
    url: https://r2mrfamily.ca
