order: 6
publishedAt: 2027-01-10
targetRole: family
title:
  en: An emergency at home
  fr: Une urgence à la maison
summary:
  en: Know who to call, and in what order.
  fr: Sachez qui appeler, et dans quel ordre.
body:
  en: |
    When someone is badly hurt or the basement is filling with water, the person you would normally call first may be out of reach. It helps to have settled the order beforehand.

    - If anyone is in danger, call 911.
    - Get another adult to come and be with you.
    - To reach the member, call the contact the unit gave you. Ask whether someone can be with them when they hear the news.
    - If you cannot reach that contact or don’t know who it is, call the Family Information Line at 1-800-866-4546. It is always open.

    Have the member’s full name, rank, service number and unit in front of you. Say what happened, how things stand now and what you need. Ask relatives not to post or send messages until the member has been told.

    Whether someone can come home is up to the chain of command, and travel takes time. Arrange the next few days with the people who are nearby.

    Tonight, write these numbers on one card. Take a photo of it and give a copy to your backup person.
  fr: |
    Quand quelqu’un se blesse gravement ou que l’eau monte au sous-sol, la personne que vous appelleriez d’habitude est peut-être injoignable. Mieux vaut savoir d’avance par où commencer.

    - Si quelqu’un est en danger, composez le 911.
    - Demandez à un autre adulte de venir vous rejoindre.
    - Pour joindre votre proche, appelez la personne-ressource de l’unité. Demandez si quelqu’un peut être à ses côtés au moment de l’annonce.
    - Si vous n’obtenez pas de réponse ou ne savez pas à qui vous adresser, appelez la Ligne d’information pour les familles, ouverte en tout temps, au 1-800-866-4546.

    Ayez sous les yeux le nom complet, le grade, le numéro matricule et l’unité de votre proche. Expliquez ce qui s’est passé, où en sont les choses et ce dont vous avez besoin. Demandez à la parenté de ne rien publier et de ne pas lui écrire avant l’annonce.

    La décision d’autoriser un retour revient à la chaîne de commandement, et le voyage prend du temps. Organisez les prochains jours avec les gens qui sont sur place.

    Ce soir, inscrivez ces numéros sur une fiche. Prenez-la en photo et remettez-en une copie à la personne qui peut vous dépanner.
