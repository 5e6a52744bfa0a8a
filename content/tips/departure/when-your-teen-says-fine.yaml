order: 6
publishedAt: 2027-01-10
targetRole: family
title:
  en: When your teen says “fine”
  fr: Quand votre ado dit que ça va
summary:
  en: Stay close without pressing.
  fr: Rester proche sans insister.
body:
  en: |
    A teenager may meet the departure with a shrug and a closed door. They can also read the same news you do, alone, at one in the morning. Some keep quiet because they have decided that you have enough to deal with.

    Talk tends to come side by side: in the car, over dishes, late in the evening. Ask what they have seen online, and be honest about what you don’t know. Let them have their own message thread with the parent who is away, and explain why dates and places stay off social media.

    Agree on one or two extra chores, and protect their time for friends, sports or a job. The teen who becomes a flawless second adult needs your attention as much as the one whose marks slip.

    They may prefer to talk to someone outside the family. Kids Help Phone is free and always open, at 1-800-668-6868 or by texting CONNECT to 686868.

    Send them that number today, with no lecture attached, and ask which adult they would go to if they didn’t want to come to you.
  fr: |
    Votre ado accueillera peut-être le départ d’un haussement d’épaules avant de fermer sa porte. Mais les jeunes lisent les mêmes nouvelles que vous, parfois seuls, à une heure du matin. Certains se taisent parce qu’ils trouvent que vous en avez déjà assez sur les épaules.

    Les confidences viennent plus facilement côte à côte : en auto, en faisant la vaisselle, tard le soir. Demandez-lui ce qui circule en ligne et admettez ce que vous ignorez. Laissez-lui ses propres échanges avec le parent absent, en expliquant pourquoi les dates et les lieux ne vont pas sur les réseaux sociaux.

    Convenez d’une ou deux tâches de plus, tout en préservant son temps pour les amis, le sport ou le travail. L’ado qui joue à la perfection le deuxième adulte a autant besoin d’attention que celui dont les notes baissent.

    Il est parfois plus simple de parler à quelqu’un de l’extérieur. Jeunesse, J’écoute répond gratuitement, jour et nuit, au 1-800-668-6868.

    Envoyez-lui ce numéro aujourd’hui, sans sermon, et demandez-lui : « Si tu n’avais pas envie de m’en parler, à quel adulte irais-tu te confier? »
