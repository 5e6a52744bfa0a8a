order: 7
publishedAt: 2027-01-10
title:
  en: Seeing your adult child again
  fr: Revoir votre enfant après la mission
summary:
  en: Your own worry may take time to fade.
  fr: L’inquiétude met du temps à retomber.
body:
  en: |
    You will probably study their face the moment you see it. They may look thinner or older, sleep through most of the visit or leave early to see friends. It is tempting to read something into all of it. In the first weeks, plain exhaustion explains a great deal.

    Asking “Are you sure you’re all right?” several times tends to produce shorter and shorter answers. Give them something ordinary to do with you: a favourite meal, a drive, a shelf that needs putting up. If you notice a change that lasts, mention it once, in private, and describe what you have seen.

    You may hear from them less now than you did while they were away. They are picking up a whole life again. If they have a partner, ask how that person is doing too.

    Your own habit of sleeping beside the phone may take a while to fade. Your nearest Military Family Resource Centre is still a place to turn after the homecoming.

    This week, suggest one easy, regular way to keep in touch, such as a Sunday call, and let them choose the time.
  fr: |
    Vous scruterez sans doute son visage dès le premier instant. Votre enfant aura peut-être maigri ou vieilli, dormira pendant presque toute la visite ou partira tôt pour voir des amis. Il est tentant de tout interpréter. Les premières semaines, l’épuisement explique pourtant bien des choses.

    À force de demander « Ça va vraiment? », on obtient des réponses de plus en plus courtes. Proposez plutôt une activité toute simple : son repas préféré, un tour d’auto, une tablette à poser. Si un changement persiste, parlez-en une fois, en privé, en décrivant ce que vous avez remarqué.

    Il se peut que vous ayez moins de nouvelles que pendant la mission. Votre enfant a toute une vie à reprendre en main. Si quelqu’un partage cette vie, prenez aussi de ses nouvelles.

    De votre côté, le réflexe de dormir près du téléphone ne disparaîtra pas du jour au lendemain. Vous pouvez encore vous tourner vers votre centre de ressources pour les familles des militaires (CRFM) après le retour.

    Cette semaine, proposez un rendez-vous régulier et sans prétention, comme un appel le dimanche, et laissez-lui le choix de l’heure.
