order: 2
publishedAt: 2027-01-10
title:
  en: Getting close again
  fr: Se retrouver comme couple
summary:
  en: Go at the pace of whoever needs longer.
  fr: L’intimité revient à son rythme.
body:
  en: |
    You can miss a partner for months and still feel shy when they are beside you. You have each got used to sleeping alone and keeping some things to yourselves. One of you may need to talk before wanting to be touched, while the other finds it hard to talk until you have been close.

    Say it plainly, so that nobody has to guess: “I’m so glad you’re here, and I need a little time.” There is no schedule for sex or for feeling like a couple again, and neither of you owes it to the other. Go at the pace of whoever needs longer. Cooking together, running an errand or sitting with your feet touching all count.

    Try not to compare who had it harder. One of you missed home and the other carried it, and each story deserves its own evening.

    Feeling awkward is different from feeling pressured or afraid. If that is happening, the Family Information Line is confidential, at 1-800-866-4546. In danger, call 911.

    This week, take half an hour without phones and each share one moment when you wished the other had been there.
  fr: |
    On peut s’ennuyer de l’autre pendant des mois et ressentir de la gêne une fois côte à côte. Vous avez pris l’habitude de dormir séparément et de garder certaines choses pour vous. L’un a parfois besoin de parler avant de se rapprocher, alors que l’autre a besoin de proximité pour arriver à parler.

    Dites-le simplement, pour éviter les devinettes : « Ça me fait tellement de bien que tu sois là, et j’ai besoin d’un peu de temps. » Il n’y a pas d’échéance pour la sexualité ni pour la complicité, et personne ne doit rien à l’autre. Suivez le rythme de la personne qui a besoin de plus de temps. Cuisiner à deux, faire une commission, se coller sur le divan : tout cela compte.

    Évitez de chercher qui a vécu le plus difficile. Chacune de vos deux histoires mérite sa propre soirée.

    La gêne est une chose; la pression ou la peur en est une autre. Si c’est ce que vous vivez, la Ligne d’information pour les familles est confidentielle : 1-800-866-4546. En cas de danger, composez le 911.

    Cette semaine, prenez une demi-heure sans téléphone et racontez-vous un moment où vous auriez aimé que l’autre soit là.
