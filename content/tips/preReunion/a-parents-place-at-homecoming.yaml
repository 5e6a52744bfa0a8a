order: 6
publishedAt: 2027-01-10
targetRole: family
title:
  en: A parent’s place at homecoming
  fr: La place des parents au retour
summary:
  en: Ask your adult child before you book.
  fr: Consultez votre enfant avant de réserver.
body:
  en: |
    After months of worry, you may not fully believe that your child is safe until you have seen them yourself. So it can sting to hear that they want the first days alone, or only with their partner and children.

    That request is usually about energy. They will be arriving from a long trip and months without privacy, and even the people they love most can be a lot at once. A visit in the second or third week often gets you more of their attention than a crowded arrival hall would.

    Ask in a way that makes either answer easy: “We’d love to be there, and we’d be just as glad to come later. Which is better?” If you are travelling, consider staying nearby and keeping the first visit short.

    If your child is single, don’t assume that they have a welcome arranged. “Don’t bother coming” sometimes means “I don’t want to be a bother,” so offer the ride once more.

    Send your question this week, and ask for one thing for yourself: a quick call or a photo once they are back.
  fr: |
    Après des mois d’inquiétude, vous aurez peut-être besoin de voir votre enfant de vos propres yeux pour respirer enfin. Il peut donc être blessant d’apprendre que les premiers jours se passeront sans vous, en solo ou avec sa petite famille.

    C’est généralement une question d’énergie. Après un long voyage et des mois sans intimité, même les gens qu’on aime le plus, ça fait beaucoup d’un coup. Une visite la deuxième ou la troisième semaine vous donnera souvent plus de vrai temps ensemble qu’une aire d’arrivée bondée.

    Posez la question de façon à lui laisser le choix : « On aimerait être là, mais ça nous ferait autant plaisir de venir plus tard. Qu’est-ce que tu préfères? » Si vous venez de loin, pensez à loger à proximité et à vous en tenir à un court séjour.

    Si votre enfant est célibataire, ne présumez pas que quelqu’un l’attendra. « Pas besoin de venir » veut parfois dire « Je ne veux pas déranger ». Renouvelez votre offre une fois.

    Posez-lui la question cette semaine, et demandez une petite chose pour vous : un appel ou une photo à son arrivée.
