order: 1
publishedAt: 2027-01-10
title:
  en: The first few days home
  fr: Les premiers jours à la maison
summary:
  en: Leave room for sleep and awkwardness.
  fr: Le temps de dormir et de se réhabituer.
body:
  en: |
    The hug at the arrival lasts a minute. Then there is a parking ticket to pay, a mountain of laundry and someone asleep on the couch at four in the afternoon. If it feels flat, or oddly polite, nothing has gone wrong. You are tired people who have not shared a room in months.

    The person who stayed may crash as well. It is common to feel the full weight of an absence only once it is safe to put it down.

    - Keep meals simple and plan one thing a day at most.
    - Hold on to the usual school days and bedtimes.
    - Give the kit one corner, and agree on a day to deal with it.
    - Leave money, discipline and old arguments until everyone has slept.

    Relatives and friends will be eager to visit. One gathering with an end time is often easier than a week of drop-ins. You can say, “We’re keeping things quiet for now, and we’d love to see you in a couple of weeks.”

    Tomorrow morning, ask each other, “What would make today a good day?” Keep the answers small.
  fr: |
    L’étreinte de l’arrivée dure une minute. Ensuite, il y a le stationnement à payer, une montagne de lavage et quelqu’un qui dort sur le divan à quatre heures de l’après-midi. Si l’ambiance vous paraît tiède ou étrangement polie, ne vous alarmez pas. Tout le monde est fatigué, et vous n’avez pas cohabité depuis des mois.

    La personne restée à la maison peut tomber de fatigue, elle aussi. On sent souvent tout le poids d’une absence au moment où l’on peut enfin le déposer.

    - Misez sur des repas simples et une seule activité par jour.
    - Conservez l’horaire de l’école et du coucher.
    - Réservez un coin à l’équipement et fixez un jour pour le ranger.
    - Attendez d’avoir dormi pour parler d’argent, de discipline ou de vieux différends.

    La parenté et les amis auront hâte de passer. Une seule rencontre, avec une heure de fin, est souvent moins épuisante qu’une semaine de visites à l’improviste. Vous pouvez dire : « On se repose pour l’instant, mais on aimerait vous voir dans deux semaines. »

    Demain matin, posez-vous la question à tour de rôle : « Qu’est-ce qui te ferait du bien aujourd’hui? » Visez petit.
