order: 3
publishedAt: 2027-01-10
title:
  en: If the return date moves
  fr: Si la date de retour change
summary:
  en: Plan for a window, not a day.
  fr: Prévoyez une période plutôt qu’un jour.
body:
  en: |
    Return dates move, sometimes more than once. A flight changes, a replacement is late, a task runs long. Even one extra week can hit hard when you had measured out your energy to last until a certain day. An earlier date can be unsettling too.

    Take an evening to be disappointed before you start rearranging things. Neither of you chose this, and it helps to say so: “I’m angry about the delay. I’m not angry with you.”

    - Wait for the unit to confirm the change before you cancel anything.
    - Tell children simply: “The work is taking longer. It’s nothing you did, and I’ll tell you when I know more.”
    - Give relatives a loose idea of the timing, in private, so that you have fewer questions to answer next time.
    - Look at what was due to end on the old date, such as child care, pet care or time off work.

    When you have a new window, set the return date in this app to its last day. Then plan something you enjoy for the day that would have been homecoming.
  fr: |
    Une date de retour, ça bouge, et parfois plus d’une fois. Un vol est déplacé, la relève tarde, une tâche se prolonge. Une seule semaine de plus peut peser lourd quand on avait dosé son énergie pour tenir jusqu’à un jour précis. Même un retour devancé peut déstabiliser.

    Accordez-vous une soirée pour encaisser la nouvelle avant de tout réorganiser. Personne dans la famille n’a choisi ce délai, et cela fait du bien de le dire : « C’est le retard qui me fâche, pas toi. »

    - Attendez la confirmation de l’unité avant d’annuler quoi que ce soit.
    - Aux enfants, dites simplement : « Le travail prend plus de temps. Tu n’y es pour rien, et je t’en reparle dès que j’en sais plus. »
    - Donnez à la parenté une idée approximative, en privé. Vous aurez moins de questions au prochain changement.
    - Vérifiez ce qui devait prendre fin à l’ancienne date : garde des enfants, pension des animaux, congé.

    Dès que vous connaissez la nouvelle période, inscrivez-en le dernier jour comme date de retour dans l’application. Prévoyez ensuite une activité agréable pour la journée où devaient avoir lieu les retrouvailles.
