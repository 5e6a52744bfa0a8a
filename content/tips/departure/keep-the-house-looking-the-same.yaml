order: 7
publishedAt: 2027-01-10
targetRole: family
title:
  en: Keep the house looking the same
  fr: Une absence qui ne paraît pas
summary:
  en: Choose who knows about the absence.
  fr: Choisissez qui mettre au courant.
body:
  en: |
    A few people should know that someone in your family is away: a neighbour you trust, the school, close friends. The rest of the street can go on seeing what it has always seen.

    - Leave the member’s car where it usually sits, and brush the snow off it when you do your own.
    - Keep to the usual routine for lights, garbage day and the yard.
    - Think twice about a yellow ribbon or a sign outside. It can go on the fridge.
    - Have the mail collected whenever the home is empty.
    - With callers and people at the door, “They can’t come right now” is all you need to say. Children can practise that line too.

    The same habits apply if you are watching over the home of a member who lives alone.

    An ordinary house makes a surprising amount of noise in the first few nights. Checking the locks once, in the same order each evening, can make it easier to leave them alone afterward.

    This week, swap numbers with one neighbour and ask whether you could call them late at night if you needed to.
  fr: |
    Quelques personnes devraient savoir que votre proche est en mission : un voisin de confiance, l’école, vos bons amis. Pour le reste de la rue, rien n’a besoin de changer.

    - Laissez sa voiture à sa place habituelle et déneigez-la en même temps que la vôtre.
    - Gardez les mêmes habitudes pour l’éclairage, les poubelles et l’entretien du terrain.
    - Pensez-y à deux fois avant d’afficher un ruban jaune dehors. Il sera très bien sur le frigo.
    - Faites ramasser le courrier quand il n’y a personne.
    - Au téléphone ou à la porte, il suffit de dire que la personne n’est pas disponible. Les enfants peuvent s’exercer à répondre ainsi.

    Ces précautions valent aussi si vous surveillez le logement inoccupé d’un proche en déploiement.

    Les premières nuits, on découvre à quel point une maison fait du bruit. Faire le tour des serrures une seule fois, toujours dans le même ordre, aide à ne plus y penser ensuite.

    Cette semaine, échangez vos numéros avec quelqu’un du voisinage et demandez-lui si vous pourriez l’appeler tard le soir, au besoin.
