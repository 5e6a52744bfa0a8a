order: 2
publishedAt: 2027-01-10
targetRole: family
title:
  en: Helping children mark time
  fr: Aider les enfants à patienter
summary:
  en: Count to the next small thing.
  fr: Un petit repère à la fois.
body:
  en: |
    To a young child, “four more months” sounds much like “never.” A countdown to homecoming has another drawback: if the date moves, you are the one adding links back onto the paper chain. It is easier to count the time already done, or to count toward something close.

    - Preschoolers can manage a few sleeps. Try “two sleeps until swimming,” and use a season for the return: “after the snow melts.”
    - School-age children like to see a collection grow. Each week, they can drop a note in a jar about something they want to tell or show their parent.
    - Teens may not want to count at all. Give them the same rough window you have, and invite them to plan a supper for the halfway point.

    If the ritual starts to bring tears, or your child loses interest, put it away for a while. Forgetting to count usually means that they are busy with their own life, and the bond is still there.

    This week, set out an empty jar and write the first note together.
  fr: |
    Pour un jeune enfant, « encore quatre mois » ressemble beaucoup à « jamais ». Le décompte jusqu’au retour a un autre défaut : si la date change, c’est vous qui devrez rajouter des maillons à la guirlande. Mieux vaut compter le chemin parcouru, ou viser un moment tout proche.

    - Avant l’âge scolaire, on compte en dodos, et pas trop à la fois : « Deux dodos avant la piscine. » Pour le retour, parlez de saison : « Quand la neige aura fondu. »
    - Au primaire, on aime voir une collection grandir. Chaque semaine, votre enfant peut déposer dans un pot un mot sur ce qu’il veut raconter ou montrer à son parent.
    - Les ados n’ont pas toujours envie de compter. Indiquez-leur la période prévue et proposez-leur d’organiser le souper de mi-parcours.

    Si le rituel fait pleurer votre enfant ou ne l’intéresse plus, mettez-le de côté quelque temps. Un enfant qui oublie de compter est généralement occupé à vivre sa vie. Le lien, lui, est toujours là.

    Cette semaine, sortez un pot vide et écrivez le premier mot ensemble.
links:
  - label:
      en: Resources for children during an absence
      fr: Ressources pour les enfants pendant une absence (en anglais)
    url: https://cfmws.ca/esquimalt/mfrc-deployment-absence-resources-and-services-for-parents-children-youth
