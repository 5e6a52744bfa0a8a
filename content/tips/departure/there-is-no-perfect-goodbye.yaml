order: 1
publishedAt: 2027-01-10
title:
  en: There is no perfect goodbye
  fr: L’au revoir parfait n’existe pas
summary:
  en: One morning won’t define the months ahead.
  fr: Tout ne se joue pas le matin du départ.
body:
  en: |
    Departures tend to happen in a parking lot or a drill hall, too early in the morning, with a long wait and then a sudden rush. Some people cry. Some make jokes, or feel nothing until they see a mug left in the sink. A delay can even send everyone home to do it again tomorrow.

    If the goodbye is still ahead, choose where to have it. The front door is as good a place as the bus. Agree on when the family will leave, and line up someone else to drive. Children do better with a short, real goodbye than with waking up to find a parent gone, even if that means saying it the night before.

    If it is behind you and it went badly, with a sharp word or a stiff hug, you can still add to it. Quarrels are common in the last week, and so is relief once the waiting is over.

    Write down the thing you meant to say, in two or three sentences, and send it today. It will be there when they next have a connection.
  fr: |
    Les départs se font souvent dans un stationnement ou un manège militaire, trop tôt le matin. On attend longtemps, puis tout se précipite. Certains pleurent. D’autres font des blagues, ou ne ressentent rien avant d’apercevoir la tasse restée dans l’évier. Il arrive même qu’un retard oblige à tout recommencer le lendemain.

    Si le moment est encore à venir, choisissez l’endroit. Le pas de la porte vaut bien le pied de l’autobus. Décidez quand la famille repartira et demandez à quelqu’un de conduire. Pour un enfant, un vrai au revoir, même bref, même la veille, vaut mieux que de découvrir au réveil que son parent est parti.

    Si c’est déjà fait et que ça s’est mal passé, avec un mot sec ou une accolade un peu raide, vous pouvez encore vous reprendre. Les disputes sont fréquentes la dernière semaine, tout comme le soulagement une fois l’attente terminée.

    Écrivez en deux ou trois phrases ce que vous auriez voulu dire, et envoyez-les aujourd’hui. L’autre les trouvera à sa prochaine connexion.
