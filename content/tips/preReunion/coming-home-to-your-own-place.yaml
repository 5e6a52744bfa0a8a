order: 8
publishedAt: 2027-01-10
targetRole: member
title:
  en: Coming home to your own place
  fr: Rentrer quand on vit en solo
summary:
  en: Arrange your own welcome.
  fr: Organisez votre propre accueil.
body:
  en: |
    After months of shared rooms, a door that closes may be all you want. Even so, walking past other people’s reunions to look for a taxi can be a lonely few minutes, and an apartment gets very quiet by the third day. The people you have eaten every meal with will scatter on leave. If you are a reservist or deployed apart from your own unit, they may live in other provinces.

    A little planning makes for a better first week:

    - Ask someone to meet you, and warn them that the time may change.
    - Have whoever holds your keys turn up the heat and leave breakfast in the fridge.
    - Restart your phone plan, internet and car insurance.
    - Swap numbers with two people from the tour before you part.

    Friends at home may hold back because they assume that you are busy or need space. You will probably have to send the first message, and it says nothing about how glad they will be to get it.

    Write to one friend today and ask them to save you a supper in your first week back.
  fr: |
    Après des mois en chambre partagée, vous ne rêvez peut-être que d’une porte qui ferme. N’empêche, chercher un taxi au milieu des retrouvailles des autres peut serrer le cœur, et un appartement devient bien silencieux au bout de trois jours. Les gens avec qui vous preniez tous vos repas partiront en congé. Si vous êtes réserviste ou en renfort dans une autre unité, ils habitent peut-être une autre province.

    Quelques préparatifs adouciront la première semaine :

    - Demandez à quelqu’un de venir vous chercher, en précisant que l’heure peut changer.
    - Demandez à la personne qui a vos clés de monter le chauffage et de laisser de quoi déjeuner.
    - Réactivez votre forfait cellulaire, Internet et l’assurance auto.
    - Échangez vos coordonnées avec deux camarades de mission.

    Vos amis n’oseront peut-être pas vous déranger, pensant que vous avez besoin de tranquillité. Il vous faudra sans doute faire les premiers pas, ce qui n’enlève rien à leur envie de vous revoir.

    Écrivez aujourd’hui à l’un d’eux pour qu’il vous réserve un souper pendant votre première semaine.
