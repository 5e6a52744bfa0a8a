order: 8
publishedAt: 2027-01-10
title:
  en: Notes for next time
  fr: Des notes pour la prochaine fois
summary:
  en: Write it down while you remember.
  fr: Écrivez-les pendant que c’est frais.
body:
  en: |
    Another absence may be the last thing you want to think about. But right now you know things that you will have forgotten in a year: which week was the worst, what was worth mailing, which neighbour really did pick up the phone. They will be useful for courses and exercises too, since frequent short absences can be as hard as one long one.

    Ask everyone, including children and the member’s parents:

    - What helped the most?
    - What did we worry about for nothing?
    - What do we wish we had arranged before the departure?
    - What should we do differently about calls and messages?

    Expect the answers to differ, and record them without debating. Keep the page with your important papers, where you will come across it when the next date is announced.

    Think about who got you through, as well. People seldom find out that the ride or the pot of soup mattered. When you have the energy, a family facing its first deployment might be glad of what you know.

    Write your page this week, then send one thank-you that says exactly what the person did.
  fr: |
    Vous n’avez sans doute aucune envie de penser à une autre absence. Pourtant, vous savez aujourd’hui des choses que vous aurez oubliées dans un an : quelle semaine a été la pire, ce qui valait la peine d’être posté, quel voisin répondait vraiment au téléphone. Tout cela servira aussi pendant les cours et les exercices, car de courtes absences répétées peuvent peser autant qu’une longue.

    Faites un tour de table, sans oublier les enfants ni les parents de la personne qui était en mission :

    - Qu’est-ce qui nous a le plus aidés?
    - De quoi nous sommes-nous inquiétés pour rien?
    - Qu’aurions-nous aimé régler avant le départ?
    - Que changerions-nous aux appels et aux messages?

    Les réponses vont varier; notez-les sans en débattre. Rangez la feuille avec vos papiers importants, où vous la retrouverez à l’annonce du prochain départ.

    Pensez aussi aux gens qui vous ont soutenus. Ils savent rarement à quel point leur coup de main ou leur chaudron de soupe a compté. Et quand vous en aurez l’énergie, votre expérience pourrait rassurer une famille qui en est à son premier déploiement.

    Rédigez votre page cette semaine, puis remerciez une personne en lui disant précisément ce qu’elle a fait pour vous.
