order: 8
publishedAt: 2027-01-10
targetRole: member
title:
  en: Finding your feet at home
  fr: Reprendre pied chez vous
summary:
  en: Ordinary life can feel loud at first.
  fr: Le quotidien peut étourdir au début.
body:
  en: |
    For months you knew where to be, what to wear and what mattered. Now there is a whole aisle of cereal and someone wants your opinion on it. You may wake at odd hours, feel impatient with small complaints or miss the tour, even while you are glad to be back.

    Leave is easier with a little structure. Get up at a regular time, get outside and take on one daily job. When you need a break, say when you will return: “I’m going for a walk, back in half an hour.” That is much easier on a family than watching you disappear into the basement.

    Keep an eye on your driving, your spending and how much you drink. All three can creep up when home feels slow.

    This usually eases as the weeks pass. If it doesn’t, or it worries you now, you can talk to your medical clinic or call the CF Member Assistance Program at 1-800-268-7708, at any hour.

    Today, tell someone close to you one thing that feels strange about being back and one thing that helps.
  fr: |
    Pendant des mois, vous saviez où aller, quoi porter et ce qui comptait. Vous voilà devant une allée complète de céréales, et on vous demande votre avis. Il se peut que vous vous réveilliez à des heures impossibles, que les petits tracas des autres vous agacent ou que la mission vous manque, malgré la joie du retour.

    Le congé se vit mieux avec un peu de structure. Levez-vous à heure fixe, sortez prendre l’air et chargez-vous d’une tâche quotidienne. Quand il vous faut une pause, annoncez-la : « Je vais marcher, je reviens dans une demi-heure. » Pour vos proches, c’est bien plus rassurant que de vous voir disparaître au sous-sol.

    Gardez un œil sur votre vitesse au volant, vos dépenses et votre consommation d’alcool. Les trois peuvent grimper quand la vie semble tourner au ralenti.

    En général, tout cela s’apaise au fil des semaines. Sinon, ou si cela vous inquiète déjà, vous pouvez en parler à votre clinique ou appeler en tout temps le Programme d’aide aux membres des Forces canadiennes, au 1-800-268-7708.

    Aujourd’hui, confiez à un proche une chose qui vous déroute depuis le retour et une chose qui vous aide.
links:
  - label:
      en: Mental health resources
      fr: Ressources en santé mentale (en anglais)
    url: https://www.canada.ca/en/ombudsman-national-defence-forces/education-information/caf-members/health/mental-health-resources.html
