order: 4
publishedAt: 2027-01-10
targetRole: family
title:
  en: Say yes to help
  fr: Acceptez un coup de main
summary:
  en: Keep a list of jobs you can hand over.
  fr: Gardez une liste de tâches à confier.
body:
  en: |
    “Let me know if you need anything” is usually sincere, but it leaves you with the work of thinking of something and then asking. By the middle of a deployment the offers also thin out, because from the outside you seem to be managing.

    Have an answer ready. People find it easiest to say yes to a job with a clear beginning and end:

    - Drive to Thursday’s practice.
    - Clear the driveway or mow the lawn once.
    - Stay with the children for two hours on Saturday.
    - Come for supper on Sunday, when the house is quietest.

    A standing arrangement is even better, since you only ask once. And you can accept help with something you could have done yourself.

    If you are new in town and have nobody to ask, tell your Military Family Resource Centre exactly that. If most days feel like too much, the Family Information Line offers confidential support at any hour, at 1-800-866-4546.

    Write down three jobs you would gladly hand over, and text one of them to someone who has offered.
  fr: |
    « Fais-moi signe si tu as besoin de quelque chose. » L’offre est sincère, mais il vous reste à trouver quoi demander, puis à oser le faire. Et vers le milieu du déploiement, les propositions s’espacent, parce que vous avez l’air de bien vous en tirer.

    Ayez une réponse toute prête. On dit plus facilement oui à une tâche bien définie :

    - Faire le transport pour l’entraînement de jeudi.
    - Déneiger l’entrée ou tondre le gazon une fois.
    - Garder les enfants deux heures samedi.
    - Venir souper dimanche, quand la maison est trop tranquille.

    Une entente qui revient chaque semaine, c’est encore mieux : vous ne demandez qu’une fois. Et vous avez le droit d’accepter de l’aide pour une chose que vous auriez pu faire vous-même.

    Vous venez d’arriver dans la région et ne connaissez personne? Dites-le tel quel à votre centre de ressources pour les familles des militaires (CRFM). Si la plupart de vos journées vous semblent trop lourdes, la Ligne d’information pour les familles offre un soutien confidentiel en tout temps, au 1-800-866-4546.

    Notez trois tâches dont vous vous passeriez volontiers, puis confiez-en une, par texto, à quelqu’un qui vous a offert son aide.
