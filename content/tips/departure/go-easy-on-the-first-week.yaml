order: 2
publishedAt: 2027-01-10
targetRole: family
title:
  en: Go easy on the first week
  fr: La première semaine, en douceur
summary:
  en: Meals, sleep and one friendly voice.
  fr: Manger, dormir et parler à quelqu’un.
body:
  en: |
    You may find yourself listening for the door at five o’clock, losing your keys or cleaning out a closet at midnight. The first six weeks or so of an absence are often unsettled. How you feel this week is a poor guide to the months ahead.

    For now, keep the list short:

    - Eat at regular times. Eggs and toast count as supper.
    - Get up at your usual hour, even after a poor night.
    - Go outside once a day.
    - Talk to another adult, out loud.

    Big decisions and ambitious projects can wait a few weeks. If you share a home, move the boots from the doorway or leave them there, whichever is easier to walk past.

    Most people have one time of day that stings, often supper or the hour after everyone else is in bed. If the whole day feels that way and it isn’t easing, the Family Information Line is there at 1-800-866-4546.

    Notice your hardest hour today, and give it a plan for tomorrow: a call, a walk or a show saved for just then.
  fr: |
    Vous vous surprendrez peut-être à guetter la porte à cinq heures, à égarer vos clés ou à vider une garde-robe à minuit. Les six premières semaines d’une absence sont souvent déroutantes. Ce que vous ressentez en ce moment ne dit pas comment se passeront les prochains mois.

    Pour l’instant, tenez-vous-en à l’essentiel :

    - Mangez à des heures régulières. Des œufs et des rôties, c’est un souper.
    - Levez-vous à l’heure habituelle, même après une mauvaise nuit.
    - Mettez le nez dehors une fois par jour.
    - Parlez à un autre adulte, de vive voix.

    Les grandes décisions et les projets ambitieux peuvent attendre. Si vous habitez ensemble, rangez ses bottes ou laissez-les dans l’entrée, selon ce qui vous fait le plus de bien.

    Il y a souvent un moment de la journée plus pénible que les autres, comme le souper ou la fin de soirée. Si c’est lourd du matin au soir et que ça ne s’allège pas, la Ligne d’information pour les familles est là, au 1-800-866-4546.

    Repérez aujourd’hui votre heure la plus difficile et prévoyez de quoi l’occuper demain : un appel, une promenade ou une émission gardée exprès.
links:
  - label:
      en: The emotional cycle of deployment
      fr: Le cycle émotionnel du déploiement (en anglais)
    url: https://cfmws.ca/support-services/deployment/emotional-cycle-of-deployment
