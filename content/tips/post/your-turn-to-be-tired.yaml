order: 3
publishedAt: 2027-01-10
targetRole: family
title:
  en: Your turn to be tired
  fr: À votre tour de souffler
summary:
  en: The strain can catch up with you late.
  fr: La fatigue arrive parfois après coup.
body:
  en: |
    You kept going for months because there was no other choice. Now they are home, everyone tells you how happy you must be, and you could sleep for a week. You may cry at small things, or feel a flash of resentment when someone thanks the member for their service and turns away without a word to you.

    Being worn out doesn’t make you ungrateful. Whether you ran a household alone or worried from three provinces away, it was long work, and it probably came with no leave at the end.

    Habits of coping can outlast the need for them. Notice whether you still do everything yourself because explaining takes longer. Ask for rest in terms that someone can act on: “I need Saturday morning to myself” is easier to answer than “I need more help.” Pick up what you put off, whether that is the dentist, a course or a friend.

    If rest doesn’t touch the tiredness, you can talk to your doctor or call the Family Information Line at 1-800-866-4546.

    Put half a day for yourself on the calendar this week, and keep errands out of it.
  fr: |
    Vous avez tenu pendant des mois, parce qu’il le fallait. Maintenant, tout le monde vous parle de votre bonheur, et vous, vous dormiriez une semaine. Il se peut que vous pleuriez pour un rien, ou que vous ayez un pincement quand on remercie votre proche pour son service sans un mot pour vous.

    L’épuisement n’est pas de l’ingratitude. Que vous ayez tenu la maison à bout de bras ou vécu l’inquiétude à trois provinces de distance, l’effort a été long, et probablement sans congé à la fin.

    Les réflexes des derniers mois ont la vie dure. Faites-vous encore tout vous-même parce que c’est plus rapide que d’expliquer? Formulez des demandes concrètes : il est plus facile de répondre à « J’ai besoin de mon samedi matin » qu’à « J’ai besoin d’aide ». Reprenez ce que vous aviez mis de côté, que ce soit le dentiste, un cours ou une amitié.

    Si le repos ne suffit pas, vous pouvez en parler à votre médecin ou appeler la Ligne d’information pour les familles, au 1-800-866-4546.

    Cette semaine, inscrivez au calendrier une demi-journée rien que pour vous, sans aucune commission à faire.
