order: 2
publishedAt: 2027-01-10
title:
  en: Talk about your expectations
  fr: Parlez de vos attentes
summary:
  en: You may be picturing different things.
  fr: Imaginez-vous le même retour?
body:
  en: |
    One of you is picturing a full table and a weekend away. The other is picturing a shower and fourteen hours of sleep. Quite possibly, each of you is thinking, “At last, it will be my turn to rest.” These are all reasonable hopes, and they are easier to fit together before anyone is standing in the kitchen with their bags.

    If calls are short, trade answers in writing:

    - Who should be there at the arrival?
    - What would a good first evening look like?
    - How soon do we want visitors?
    - How much time alone will each of us need?
    - What has changed that I should know about?

    Use the last question for anything that would be a jolt at the door, such as a dented car, a new job or a child who now sleeps in your room. For a bigger disagreement, acknowledge it and choose a time to talk once you have both slept.

    Send the five questions today, with your own answers, and mark the one that matters most to you.
  fr: |
    D’un côté, on rêve d’une grande tablée et d’une escapade de fin de semaine. De l’autre, d’une douche et de quatorze heures de sommeil. Et il y a fort à parier que chacun se dit : « Enfin, ce sera mon tour de me reposer. » Toutes ces attentes sont légitimes, mais elles se concilient mieux avant que les bagages soient dans la cuisine.

    Si les appels sont courts, échangez vos réponses par écrit :

    - Qui devrait être là à l’arrivée?
    - À quoi ressemblerait une belle première soirée?
    - Quand voudrons-nous recevoir de la visite?
    - De combien de temps pour soi chacun aura-t-il besoin?
    - Qu’est-ce qui a changé et que je devrais savoir?

    Profitez de la dernière question pour annoncer ce qui pourrait surprendre : une bosse sur l’auto, un nouvel emploi, un enfant qui dort maintenant dans votre chambre. S’il y a un désaccord plus sérieux, reconnaissez-le et convenez d’en reparler à tête reposée.

    Envoyez ces cinq questions aujourd’hui avec vos propres réponses, en indiquant celle qui compte le plus pour vous.
links:
  - label:
      en: Road to Mental Readiness for families
      fr: En route vers la préparation mentale, pour les familles
    url: https://r2mrfamily.ca
