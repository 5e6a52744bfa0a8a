order: 5
publishedAt: 2027-01-10
title:
  en: What to keep off social media
  fr: Prudence sur les réseaux sociaux
summary:
  en: Dates, places and countdowns.
  fr: Ni dates, ni lieux, ni décomptes.
body:
  en: |
    One post rarely gives much away. Several posts from several families can show where a unit is and when it will move. They also tell strangers who is alone at home.

    Keep these offline, even in a closed group:

    - Dates of departure, leave, port visits and return.
    - Locations, routes and flight details.
    - Countdowns, including screenshots of this app. “Twelve more sleeps” is a date.
    - Photos with a location tag, or with name tags, equipment or landmarks in view.
    - News of an incident, or anything about another family’s member.

    You can still say that you are proud, or that it has been a long week. A call or a visit is a good place for the rest. Where the unit has given its own instructions, follow those.

    Slips often come from a delighted relative who was never told. Ask privately for the post to come down, and assume they meant well.

    Today, look through your last ten posts, then send the family one line: “Please keep dates, places and countdowns offline until everyone is home.”
  fr: |
    Une seule publication révèle rarement grand-chose. Mais en recoupant celles de plusieurs familles, on peut deviner où se trouve une unité et quand elle se déplacera. On apprend aussi qui est seul à la maison.

    Même dans un groupe privé, ne publiez pas :

    - Les dates de départ, de congé, d’escale ou de retour.
    - Les lieux, les trajets et les renseignements sur les vols.
    - Les décomptes, y compris les captures d’écran de cette application. « Encore douze dodos », c’est une date.
    - Les photos géolocalisées ou montrant un nom, de l’équipement ou un lieu reconnaissable.
    - Les nouvelles d’un incident ou d’un autre militaire.

    Rien ne vous empêche d’exprimer votre fierté ou de dire que la semaine a été longue. Gardez le reste pour un appel ou une visite. Si l’unité a donné ses propres consignes, suivez-les.

    Les faux pas viennent souvent d’un proche enthousiaste que personne n’a prévenu. Demandez-lui en privé, sans reproche, de retirer sa publication.

    Aujourd’hui, relisez vos dix dernières publications, puis écrivez à la famille : « S’il vous plaît, pas de dates, de lieux ni de décomptes en ligne avant que tout le monde soit rentré. »
