order: 7
publishedAt: 2027-01-10
targetRole: member
title:
  en: Home has kept moving
  fr: La vie a continué à la maison
summary:
  en: Catch up before you walk in.
  fr: Prenez des nouvelles avant d’arriver.
body:
  en: |
    The home you have been picturing is the one you left. Since then, bedtimes have shifted, someone has a new best friend and the mugs may be in a different cupboard. Your family got through by finding ways to manage without you. It can be strange to see how well those work, and it doesn’t mean that you weren’t missed.

    You have picked up habits too. Short, direct instructions, constant alertness and meals that appear on schedule all belong to where you are now. Think about which of them your family will notice first.

    The last weeks are busy with handover, and it is easy to stop writing because you will be there soon. Keep it up if you can. Tell them how tired you expect to be and what you would like to eat. Think carefully before planning a surprise return, especially at a child’s school. Many people would sooner have time to get ready, and some privacy for the moment itself.

    On your next call, ask someone to walk you through an ordinary weekday at home, from alarm to lights out. Just listen.
  fr: |
    La maison que vous imaginez est celle que vous avez quittée. Depuis, l’heure du coucher a changé, de nouvelles amitiés sont nées et les tasses ne sont peut-être plus dans la même armoire. Vos proches ont tenu le coup en apprenant à fonctionner sans vous. Cela peut faire drôle à constater, mais vous leur avez manqué quand même.

    Vous aussi, vous avez pris des habitudes. Les consignes brèves, la vigilance constante et les repas servis à heure fixe appartiennent à la mission. Demandez-vous ce que votre famille remarquera en premier.

    Avec la relève à préparer, on cesse facilement d’écrire en se disant qu’on se verra bientôt. Continuez si vous le pouvez. Parlez de votre fatigue, du repas dont vous rêvez. Et réfléchissez bien avant d’organiser un retour surprise, surtout à l’école d’un enfant. Bien des gens préfèrent avoir le temps de se préparer et vivre ce moment à l’abri des regards.

    Au prochain appel, demandez qu’on vous raconte une journée de semaine ordinaire, du réveil au coucher. Contentez-vous d’écouter.
