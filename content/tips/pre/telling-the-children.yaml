order: 4
publishedAt: 2027-01-10
title:
  en: Telling the children
  fr: L’annoncer aux enfants
summary:
  en: Say what changes and what stays the same.
  fr: Dire ce qui change et ce qui reste pareil.
body:
  en: |
    Children notice kit bags and lowered voices, and what they imagine can be worse than the news. Tell them together if you can, on a quiet day and well before bedtime.

    - Toddlers and preschoolers need little notice and few words: “Mama is going far away for work. You’ll stay here with me.” Add that it is not because of anything they did.
    - School-age children can use a few weeks. Their questions tend to be practical: who will take me to hockey, and will you miss my birthday?
    - Teens should hear it early, and from you. Ask for their ideas on how the household will run.

    If a child asks whether it is dangerous, find out first what they have heard. Then give an answer you can stand behind: “I’ve trained a lot for this, and my team looks out for each other.” A shrug is a common response too. The real questions may come days later, in the car.

    Before you talk, write down three things that will stay the same for each child, and end the conversation with those.
  fr: |
    Les enfants remarquent les sacs dans l’entrée et les conversations à voix basse. Ce qu’ils imaginent est parfois pire que la réalité. Si possible, parlez-leur ensemble, un jour tranquille, bien avant l’heure du coucher.

    - Avec les tout-petits, quelques mots suffisent, peu avant le départ : « Maman s’en va travailler loin. Toi, tu restes ici avec moi. » Précisez qu’ils n’y sont pour rien.
    - Les enfants du primaire gagnent à le savoir quelques semaines d’avance. Leurs questions sont concrètes : qui va m’emmener au hockey? Vas-tu manquer ma fête?
    - Les ados ont besoin de l’apprendre tôt, et de votre bouche. Demandez-leur leur avis sur l’organisation de la maison.

    Si votre enfant demande si c’est dangereux, vérifiez d’abord ce qu’il a entendu. Donnez ensuite une réponse honnête : « J’ai suivi beaucoup d’entraînement, et dans mon équipe, on veille les uns sur les autres. » Il se peut aussi qu’il hausse les épaules. Les vraies questions viendront peut-être trois jours plus tard, dans l’auto.

    Avant l’annonce, notez pour chaque enfant trois choses qui ne changeront pas, et terminez la conversation là-dessus.
links:
  - label:
      en: How children experience a deployment
      fr: Le déploiement vécu par les enfants (en anglais)
    url: https://cfmws.ca/support-services/families/children-youth/guide-to-working-with-military-connected-children-and-youth/parental-absences/the-emotional-cycle-of-deployment
