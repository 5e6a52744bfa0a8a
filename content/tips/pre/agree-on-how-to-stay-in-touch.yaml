order: 5
publishedAt: 2027-01-10
title:
  en: Agree on how to stay in touch
  fr: Comment garder le contact
summary:
  en: Promise less than you hope to manage.
  fr: Des promesses faciles à tenir.
body:
  en: |
    “I’ll call every day” is said with love, and it turns the first missed day into a scare. Until the member arrives, nobody knows for sure what the hours or the connection will be like. Phones and Wi-Fi may also be restricted at times.

    Agree on a modest minimum, such as one message a week when that is possible, and enjoy anything more. Then talk through the questions that cause hurt feelings later:

    - Should bad news from home be shared right away, or once it has been dealt with?
    - How much does the family want to hear about hard days over there?
    - Is a call in the middle of the night welcome?
    - Who passes news along to parents and other relatives?

    Settle one more thing: a missed call is nobody’s fault. The people at home need to shower, work and go to the movies without guarding the phone. Letters and voice recordings help, because they can wait until you are free.

    Answer the four questions separately tonight, then compare. Spend your time on the ones where you differ.
  fr: |
    « Je vais t’appeler tous les jours. » La promesse vient du cœur, mais elle fait du premier jour sans appel une source d’angoisse. Avant l’arrivée sur place, personne ne sait vraiment à quoi ressembleront l’horaire et la connexion. L’accès au téléphone et au Wi-Fi peut aussi être restreint par moments.

    Convenez d’un minimum réaliste, par exemple un message par semaine quand c’est possible. Le reste sera un cadeau. Abordez ensuite les questions qui créent souvent des malentendus :

    - Faut-il annoncer une mauvaise nouvelle tout de suite, ou une fois le problème réglé?
    - Qu’est-ce que la famille veut savoir des journées difficiles là-bas?
    - Un appel en pleine nuit est-il le bienvenu?
    - Qui donnera des nouvelles aux parents et au reste de la famille?

    Entendez-vous aussi sur ceci : un appel manqué n’est la faute de personne. À la maison, on doit pouvoir se doucher, travailler ou aller au cinéma sans surveiller son téléphone. Les lettres et les messages vocaux ont l’avantage de pouvoir attendre.

    Ce soir, répondez aux quatre questions chacun de votre côté, puis prenez le temps de discuter des réponses qui diffèrent.
