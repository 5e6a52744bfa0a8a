order: 4
publishedAt: 2027-01-10
targetRole: family
title:
  en: Babies and toddlers notice too
  fr: Les tout-petits le sentent aussi
summary:
  en: Routine says what words can’t yet.
  fr: La routine rassure plus que les mots.
body:
  en: |
    A very young child can’t follow an explanation, but knows that someone is missing from bath time. You may see more clinging, broken sleep or a return to habits they had outgrown. Some toddlers protest whenever you leave the room. One person has gone, so they are keeping an eye on you.

    Sameness is what reassures them. Keep bedtime in the same order, and let big changes such as a new bed wait if they can.

    - Put a photo at their height, in a cover that can survive being chewed.
    - Play a recording of their parent reading or singing.
    - Answer the same way each time: “Daddy is away at work. He loves you. I’m here.”
    - Say goodbye at daycare instead of slipping out, and say when you will be back.

    Video calls may last a minute before they wander off. Let the parent simply watch them play. If a change in eating or sleeping worries you, your child’s doctor or nurse is a good person to ask.

    Tonight, add one small step to bedtime: say good night to the photo together.
  fr: |
    Un tout-petit ne comprend pas les explications, mais il sait qu’il manque quelqu’un à l’heure du bain. Il peut réclamer davantage vos bras, se réveiller la nuit ou reprendre des habitudes de bébé. Certains protestent dès que vous quittez la pièce : une personne est partie, alors ils vous ont à l’œil.

    C’est la répétition qui les rassure. Gardez la même routine du dodo et, si possible, remettez à plus tard les grands changements, comme le nouveau lit.

    - Placez à sa hauteur une photo plastifiée, à l’épreuve des petites dents.
    - Faites-lui écouter une histoire ou une chanson enregistrée par son parent.
    - Répondez toujours de la même façon : « Papa travaille loin. Il t’aime. Moi, je suis là. »
    - À la garderie, dites au revoir plutôt que de partir en cachette, et précisez quand vous reviendrez.

    En appel vidéo, son attention ne tiendra peut-être qu’une minute. Son parent peut simplement le regarder jouer. Si son appétit ou son sommeil vous inquiète, vous pouvez en parler à son médecin ou à une infirmière.

    Ce soir, ajoutez une petite étape à la routine : dites bonne nuit à la photo ensemble.
links:
  - label:
      en: Resources for children during an absence
      fr: Ressources pour les enfants pendant une absence (en anglais)
    url: https://cfmws.ca/esquimalt/mfrc-deployment-absence-resources-and-services-for-parents-children-youth
