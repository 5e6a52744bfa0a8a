order: 3
publishedAt: 2027-01-10
title:
  en: Who does what now?
  fr: Qui fait quoi, maintenant?
summary:
  en: Hand jobs back one or two at a time.
  fr: Redistribuez les tâches peu à peu.
body:
  en: |
    For months, one person made every decision. Now there are two opinions about the thermostat. The one who stayed may want help and still bristle when it comes. The one who returned may feel like a guest, unsure whether pitching in will look like taking over.

    The old division of work won’t come back by itself, and you may not want all of it back. For the first week or so, let the current routine run while the returning person learns it. Then move jobs across one or two at a time.

    - Hand over the whole job, including remembering that it needs doing.
    - Let the person who owns it do it their way.
    - Ask “How does this work now?” before suggesting a change.
    - Settle differences about the children out of their hearing.

    Some choices made during the absence will not be the ones you would have made together. They were made by someone tired, with the information at hand. Begin with thanks.

    Sit down for fifteen minutes this weekend, choose two jobs to change hands and set a day to see how it is going.
  fr: |
    Pendant des mois, une seule personne a tout décidé. Il y a maintenant deux avis sur le thermostat. Celle qui est restée veut de l’aide, mais s’irrite parfois d’en recevoir. Celle qui rentre se sent en visite et craint de s’imposer en mettant la main à la pâte.

    L’ancien partage des tâches ne reviendra pas tout seul, et vous n’y tenez peut-être pas. La première semaine, laissez rouler la routine actuelle, le temps que tout le monde s’y retrouve. Redistribuez ensuite une ou deux tâches à la fois.

    - Confiez la tâche au complet, y compris la responsabilité d’y penser.
    - Laissez l’autre s’y prendre à sa façon.
    - Demandez « Comment ça marche, maintenant? » avant de proposer un changement.
    - Réglez vos désaccords au sujet des enfants loin de leurs oreilles.

    Certaines décisions prises pendant l’absence ne sont pas celles que vous auriez prises à deux. Elles l’ont été dans la fatigue, avec les moyens du bord. Commencez par dire merci.

    En fin de semaine, prenez quinze minutes pour choisir deux tâches qui changeront de mains, et fixez un moment pour en reparler.
