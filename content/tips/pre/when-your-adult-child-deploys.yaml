order: 6
publishedAt: 2027-01-10
title:
  en: When your adult child deploys
  fr: Quand votre enfant part en mission
summary:
  en: Parents are military family too.
  fr: Les parents aussi ont droit à du soutien.
body:
  en: |
    You taught this person to cross the street, and now they are going somewhere you may not be told much about. You can be proud and frightened in the same afternoon. If you live far from a base, you may not know anyone who has been through it.

    Information will not necessarily find you. The Forces may not pass your details to a Military Family Resource Centre, even if you are listed as next of kin. You can introduce yourself to the centre closest to your home, wherever your child is posted. Step-parents and guardians can ask too.

    Before the departure, ask your child for their unit, their mailing address and a contact for families. If they have a partner, most calls will probably go there. Agree now on how news will reach you, so that you don’t have to chase it. Offer one specific kind of help, such as keeping the dog or storing the car, and let them decide.

    This week, contact your nearest centre and say, “My child is deploying. What do you have for parents?”
  fr: |
    Vous lui avez appris à traverser la rue, et voilà que votre enfant part pour un endroit dont on vous dira peut-être peu de choses. La fierté et la peur peuvent se succéder dans le même après-midi. Si vous habitez loin d’une base, il se peut que personne autour de vous n’ait vécu cela.

    L’information ne viendra pas forcément à vous. Les Forces ne transmettent pas toujours vos coordonnées à un centre de ressources pour les familles des militaires (CRFM), même si vous êtes le plus proche parent. Vous pouvez vous adresser au centre le plus près de chez vous, peu importe le lieu d’affectation de votre enfant. Les beaux-parents et les tuteurs peuvent aussi s’y renseigner.

    Avant le départ, demandez à votre enfant le nom de son unité, son adresse postale et les coordonnées d’une personne-ressource. Si votre enfant vit en couple, c’est sans doute son ou sa partenaire qui recevra la plupart des appels. Convenez tout de suite de la façon dont les nouvelles se rendront jusqu’à vous. Proposez une aide précise, comme garder le chien ou remiser l’auto, et respectez sa réponse.

    Cette semaine, communiquez avec votre centre de ressources pour les familles des militaires (CRFM) : « Mon enfant part en déploiement. Qu’offrez-vous aux parents? »
