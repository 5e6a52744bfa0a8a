order: 1
publishedAt: 2027-01-10
targetRole: family
title:
  en: Excited and nervous at once
  fr: Entre la hâte et le trac
summary:
  en: Mixed feelings come with the last stretch.
  fr: Des émotions mêlées en fin de parcours.
body:
  en: |
    You have wanted this for months, so it can be a surprise to lie awake worrying about it. Will they be different? Will they like how you have done things? You may have come to enjoy your own schedule, or the whole bed, and feel disloyal for noticing.

    None of this means that you don’t want them home. You built a life that works, and it is about to change again. Tiredness and resentment that you had no time for earlier may also show up now that the end is near.

    Nervous energy easily turns into a list: paint the hallway, clear the garage, finish everything you said you would do while they were gone. Someone who has spent months in shared quarters is unlikely to inspect the baseboards. Food in the fridge and a bit of energy left over will do more for your first week together.

    Take your list of things to do before homecoming and cross off half. Use one of the freed evenings to tell a friend what you are looking forward to and what you will miss.
  fr: |
    Vous attendez ce moment depuis des mois, et voilà qu’il vous empêche de dormir. Votre proche aura-t-il changé? Que pensera-t-il de vos décisions? Vous avez peut-être pris goût à vivre à votre rythme ou à avoir tout le lit, et vous vous en voulez un peu.

    Cela n’enlève rien à votre envie de vous retrouver. Vous avez bâti un quotidien qui fonctionne, et il va encore changer. La fatigue et la rancœur que vous n’aviez pas le temps de ressentir peuvent aussi remonter, maintenant que la fin approche.

    La nervosité se transforme facilement en liste de corvées : repeindre le corridor, vider le garage, terminer tout ce que vous vous étiez promis de faire. Or, après des mois à vivre à l’étroit, personne n’inspecte les plinthes. Un frigo garni et un peu d’énergie en réserve vous serviront bien davantage la première semaine.

    Prenez votre liste de choses à faire avant le retour et rayez-en la moitié. Profitez d’une soirée ainsi libérée pour confier à quelqu’un ce que vous avez hâte de retrouver et ce qui va vous manquer.
