order: 5
publishedAt: 2027-01-10
title:
  en: Older kids have grown
  fr: Vos grands ont changé
summary:
  en: Get to know them before changing rules.
  fr: Renouer d’abord, encadrer ensuite.
body:
  en: |
    Several months is long enough for a child to change friends, give up a sport or start staying home alone. A school-age child may talk without stopping, then test every rule to see which adult is in charge. A teen may say “Hey” and go out, and still care a great deal that their parent is back.

    Anger about a missed birthday or a hard term can surface now. The returning parent doesn’t need to defend the deployment. “You’re right, I wasn’t there, and I wish I had been. Will you tell me about it?” goes further.

    For the first few weeks, keep the rules that were in place and let the adult who stayed take the lead on discipline. Freedoms a teen earned during the absence should stand unless there is a real reason to revisit them. If they took on extra work, thank them for something specific and ask which jobs they would like to give up.

    This week, offer each child an hour alone with the returning parent. The child picks the activity, and the music in the car.
  fr: |
    En quelques mois, un enfant a le temps de changer d’amis, d’abandonner un sport ou de commencer à se garder seul. Au primaire, il peut parler sans arrêt, puis tester chaque règle pour voir quel adulte décide. Un ado peut lancer un « Salut » et sortir aussitôt, même si ce retour compte énormément pour lui.

    La colère liée à un anniversaire manqué ou à une étape scolaire difficile peut ressortir maintenant. Inutile de justifier le déploiement. Essayez plutôt : « C’est vrai, je n’étais pas là, et j’aurais voulu y être. Veux-tu me raconter? »

    Les premières semaines, conservez les règles en place et laissez l’adulte qui était à la maison s’occuper de la discipline. Les libertés gagnées pendant l’absence méritent d’être maintenues, à moins d’une bonne raison. Si votre ado en a fait plus que sa part, soulignez un geste précis et demandez-lui de quelles tâches il aimerait se libérer.

    Cette semaine, offrez à chaque enfant une heure en tête-à-tête avec le parent de retour. L’enfant choisit l’activité, et la musique dans l’auto.
