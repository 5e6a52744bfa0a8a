order: 8
publishedAt: 2027-01-10
targetRole: member
title:
  en: Your first days away
  fr: Vos premiers jours en mission
summary:
  en: A short message is enough.
  fr: Un court message suffit.
body:
  en: |
    Your first week is full of travel, briefings and new faces. At home, the same week is mostly a gap where you used to be. Three days without a message can pass in a blur for you and very slowly for them.

    Once you are cleared to make contact, a few lines will do. Say that you are well, offer one harmless detail such as the food, and give a cautious idea of when you might write again. Leave out locations and movements, and check that your photos carry no location tag.

    You may feel excited, or relieved to be doing the job at last, and then guilty about it. You can like the work and miss your people too. If the first call is tearful or full of things that have already broken, resist running the house from a distance. Early weeks are often messy, and “That sounds like a rotten day” may help more than instructions.

    Find out today when and how you can contact home, and where to find the chaplain or medical staff if you need to talk. Then send that first message.
  fr: |
    Votre première semaine déborde : le voyage, les séances d’information, les nouveaux visages. À la maison, cette même semaine est surtout marquée par le vide que vous laissez. Trois jours sans message passent en un éclair pour vous, et très lentement pour vos proches.

    Dès que les communications sont permises, quelques lignes suffisent. Dites que vous allez bien, ajoutez un détail anodin, sur la nourriture par exemple, et indiquez sans rien promettre quand vous pensez récrire. Ne mentionnez ni lieu ni déplacement, et vérifiez que vos photos ne sont pas géolocalisées.

    Vous ressentez peut-être de l’enthousiasme, ou du soulagement à l’idée de passer enfin à l’action, puis un peu de culpabilité. On peut aimer son travail et s’ennuyer de son monde. Si le premier appel se passe dans les larmes ou que tout semble déjà tomber en panne à la maison, résistez à l’envie de gérer à distance. Les débuts sont souvent chaotiques, et un simple « Toute une journée, hein? » aide parfois plus que des consignes.

    Aujourd’hui, vérifiez quand et comment joindre vos proches, et où trouver l’aumônier ou le personnel médical si vous avez besoin de parler. Envoyez ensuite ce premier message.
