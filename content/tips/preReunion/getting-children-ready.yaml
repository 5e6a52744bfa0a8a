order: 4
publishedAt: 2027-01-10
targetRole: family
title:
  en: Getting children ready
  fr: Préparer les enfants au retour
summary:
  en: Tell them what the day will be like.
  fr: Racontez-leur comment ça se passera.
body:
  en: |
    Children can look forward to a homecoming and still have private worries about it. Will Dad recognize me? Will Mom be angry about my report card? Will I still get to sleep with the hall light on? Ask what they are wondering about, and avoid “Just wait until they get home,” even as a joke.

    - Little ones need only a few days’ notice. Look at a recent photo together, especially if there is a new haircut.
    - School-age children like to know the steps: a long wait, a crowd in uniform, then a very tired parent. Say “soon” until the timing is firm.
    - Teens appreciate being consulted. Ask whether they want to come to the arrival, and which of their own plans they hope to keep.

    Tell each child that they can run up for a hug, wave or stay beside you. Let the returning parent know that you have said so. If a rule or a sleeping arrangement is going to change, start now, so that the parent doesn’t get the blame.

    This week, have each child choose one thing to show their parent in the first few days.
  fr: |
    Un enfant peut avoir très hâte au retour et s’inquiéter en secret. Est-ce que papa va me reconnaître? Est-ce que maman sera fâchée de mon bulletin? Est-ce que je pourrai garder ma veilleuse? Demandez-lui ce qui lui trotte dans la tête, et ne brandissez pas le retour comme une menace, même pour rire.

    - Prévenez les tout-petits quelques jours d’avance seulement. Regardez ensemble une photo récente, surtout si la coupe de cheveux a changé.
    - Les enfants du primaire aiment connaître les étapes : une longue attente, une foule en uniforme, puis un parent très fatigué. Dites « bientôt » tant que rien n’est confirmé.
    - Les ados apprécient qu’on les consulte. Veulent-ils être là à l’arrivée? À quelles activités tiennent-ils cette semaine-là?

    Dites à chacun qu’il pourra sauter dans les bras de son parent, lui envoyer la main ou rester près de vous, et prévenez la personne qui rentre. Si une règle ou une habitude de sommeil doit changer, commencez maintenant, pour que l’enfant n’en veuille pas au parent qui revient.

    Cette semaine, invitez chaque enfant à choisir une chose à montrer à son parent dans les premiers jours.
links:
  - label:
      en: Resources for children during an absence
      fr: Ressources pour les enfants pendant une absence (en anglais)
    url: https://cfmws.ca/esquimalt/mfrc-deployment-absence-resources-and-services-for-parents-children-youth
