order: 5
publishedAt: 2027-01-10
title:
  en: The argument that keeps returning
  fr: La dispute qui revient toujours
summary:
  en: Look for what is underneath it.
  fr: Cherchez ce qui se cache derrière.
body:
  en: |
    It starts with a late supper or a phone at the table, and ends once again at “You weren’t here” and “You have no idea what it was like.” When every disagreement arrives at the same place, there is usually something from the deployment that has not yet been heard.

    Pick a calm moment and take turns. One person gets ten minutes to describe a hard day from the months apart. The other listens, then says back what they understood, without correcting it or offering a harder day of their own. Switch roles another evening. You can be sorry that someone went through a thing alone without being at fault for it.

    If voices rise, stop, and name a time to pick it up again. A counsellor can help long before a relationship is in real trouble. The CF Member Assistance Program offers short-term counselling, at 1-800-268-7708. If you are afraid of the other person, skip this exercise and call on your own, or call 911 if you are in danger.

    Today, finish this sentence for yourself: “What I most want you to understand about those months is…”
  fr: |
    Tout part d’un souper en retard ou d’un cellulaire à table, et on aboutit encore à « Tu n’étais pas là » et « Tu n’as aucune idée de ce que j’ai vécu ». Quand tous les désaccords mènent au même endroit, c’est souvent qu’une partie de l’histoire n’a pas été entendue.

    Choisissez un moment calme. Une personne prend dix minutes pour raconter une journée difficile du déploiement. L’autre écoute, puis redit ce qu’elle a compris, sans corriger ni renchérir. Inversez les rôles un autre soir. Vous pouvez reconnaître la peine de l’autre sans en être responsable.

    Si le ton monte, faites une pause et convenez d’un moment pour reprendre. Nul besoin d’attendre que la relation soit en péril pour consulter. Le Programme d’aide aux membres des Forces canadiennes offre du counseling à court terme, au 1-800-268-7708. Si l’autre vous fait peur, laissez cet exercice de côté et appelez à un moment où vous pouvez parler librement. En cas de danger, composez le 911.

    Aujourd’hui, terminez cette phrase pour vous-même : « Ce que j’aimerais surtout que tu comprennes de ces mois-là, c’est… »
