order: 6
publishedAt: 2027-01-10
title:
  en: Children can react late
  fr: Le contrecoup chez les enfants
summary:
  en: Big feelings may wait until it’s safe.
  fr: Les émotions sortent parfois plus tard.
body:
  en: |
    A child who sailed through the deployment may start having meltdowns two months after it ends. Some children hold on until the adults seem steady enough to cope. Others have learned that a parent can leave for a long time, and now watch for signs of it. A duffel bag in the hall or a late night at work can be enough.

    Tell them about short absences ahead of time, and spell out the difference: “This is three sleeps. It isn’t a long one.” Call if you are running late. If they ask whether you will go away again, avoid a promise you can’t keep. Try “I might, someday. If I do, we’ll tell you and get ready together.”

    With teens, watch for quieter changes, such as dropping friends, skipping classes or being awake most of the night. If a change lasts or worries you, the school, your child’s doctor or your Military Family Resource Centre can help you decide what to do next. Young people can call Kids Help Phone any time at 1-800-668-6868.

    This week, ask a teacher, coach or caregiver how your child has seemed since the homecoming.
  fr: |
    Un enfant qui a bien traversé le déploiement peut se mettre à faire des crises deux mois après le retour. Certains se retiennent jusqu’à ce que les adultes leur semblent assez solides. D’autres ont appris qu’un parent peut partir longtemps, et ils guettent les indices. Un sac dans l’entrée ou une soirée au travail suffit à les alarmer.

    Annoncez les courtes absences et soulignez la différence : « Cette fois, c’est trois dodos. Ce n’est pas un long départ. » Prévenez en cas de retard. Si votre enfant demande s’il y aura une autre mission, ne promettez pas l’impossible. Dites plutôt : « Peut-être, un jour. Si ça arrive, on va te le dire et se préparer ensemble. »

    Chez les ados, les signes sont parfois plus discrets : des amis délaissés, des cours manqués, des nuits blanches. Si un changement dure ou vous inquiète, l’école, le médecin ou votre centre de ressources pour les familles des militaires (CRFM) peut vous aider à y voir clair. Les jeunes peuvent aussi appeler Jeunesse, J’écoute en tout temps, au 1-800-668-6868.

    Cette semaine, demandez à un adulte qui côtoie votre enfant, à l’école, à la garderie ou dans ses loisirs, ce qu’il observe depuis le retour.
links:
  - label:
      en: Resources for children during an absence
      fr: Ressources pour les enfants pendant une absence (en anglais)
    url: https://cfmws.ca/esquimalt/mfrc-deployment-absence-resources-and-services-for-parents-children-youth
