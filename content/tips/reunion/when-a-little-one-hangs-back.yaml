order: 4
publishedAt: 2027-01-10
title:
  en: When a little one hangs back
  fr: Quand un petit garde ses distances
summary:
  en: Let the child set the pace.
  fr: Laissez l’enfant faire les premiers pas.
body:
  en: |
    A baby may cry in the returning parent’s arms. A toddler may hide behind a leg, or insist that only the other adult can pour the milk. After months of imagining this moment, that hurts. The absence was a large part of a small life, and caution is how young children treat anyone they need to get to know again.

    If you are the one who came home:

    - Sit on the floor near the toys and let them come to you.
    - Read the book or sing the song they heard while you were away.
    - Join bath and bedtime as a helper before doing them alone.
    - Offer a hug, and accept a no.

    If you are the one who stayed, remain close at first and let the child see you at ease together. Then step out for short spells.

    Some children do the opposite and panic whenever the parent picks up their keys or puts on a uniform. Be specific: “I’m going to work, and I’ll be back for supper.”

    Today, set aside ten minutes for the returning parent to play whatever the child chooses.
  fr: |
    Un bébé peut pleurer dans les bras du parent qui revient. Un bambin peut se cacher derrière une jambe ou exiger que ce soit l’autre adulte qui verse le lait. Quand on rêve de ce moment depuis des mois, ça fait mal. Mais l’absence a occupé une grande partie de sa petite vie, et il lui faut vous apprivoiser de nouveau.

    Si c’est vous qui rentrez :

    - Assoyez-vous par terre, près des jouets, et laissez l’enfant venir.
    - Reprenez l’histoire ou la chanson entendue pendant votre absence.
    - Participez au bain et au dodo avant de les prendre en charge.
    - Proposez un câlin, et acceptez un refus.

    Si vous étiez à la maison, restez tout près au début, pour que l’enfant vous voie à l’aise ensemble. Éclipsez-vous ensuite quelques minutes à la fois.

    D’autres enfants, au contraire, paniquent dès que leur parent prend ses clés ou enfile l’uniforme. Donnez un repère concret : « Je vais travailler et je reviens pour le souper. »

    Aujourd’hui, réservez dix minutes de jeu entre l’enfant et le parent de retour. C’est l’enfant qui choisit le jeu.
links:
  - label:
      en: How children experience a deployment
      fr: Le déploiement vécu par les enfants (en anglais)
    url: https://cfmws.ca/support-services/families/children-youth/guide-to-working-with-military-connected-children-and-youth/parental-absences/the-emotional-cycle-of-deployment
