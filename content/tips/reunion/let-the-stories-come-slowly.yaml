order: 6
publishedAt: 2027-01-10
targetRole: family
title:
  en: Let the stories come slowly
  fr: Laisser venir les confidences
summary:
  en: Small questions are easier to answer.
  fr: Les petites questions ouvrent des portes.
body:
  en: |
    “So, how was it?” is a hard question to answer about months of a life. Parts of a deployment are dull, parts can’t be shared, and some take a while to put into words. Silence doesn’t necessarily mean that something terrible happened, or that you are being shut out.

    Smaller questions are easier. Who did you eat with? What was the first thing you saw in the morning? What made you laugh? Stories often turn up on a drive or halfway through a chore. When one does, let it run without pressing for more. If a guest asks something intrusive, change the subject for them.

    They may want to see people from the tour soon after getting home. Those friends need no explanations, and time with them takes nothing away from you.

    You have limits as well. If a story is more than you can hold, you can say, “I’m glad you told me, and I’d like us to have some help with this one.” The Family Information Line is there for either of you, at 1-800-866-4546.

    This week, suggest swapping five photos each from the months apart.
  fr: |
    « Puis, c’était comment? » Pas facile de résumer des mois de vie. Certains pans d’un déploiement sont monotones, d’autres sont confidentiels, d’autres encore mettent du temps à se dire. Le silence ne signifie pas forcément qu’il s’est passé quelque chose de grave, ni qu’on vous tient à l’écart.

    Les petites questions passent mieux. Avec qui mangeais-tu? Que voyais-tu en te levant? Qu’est-ce qui te faisait rire? Les récits surgissent souvent sur la route ou au milieu d’une corvée. Écoutez alors sans en demander davantage. Si la visite pose une question indiscrète, aidez à changer de sujet.

    Votre proche voudra peut-être revoir rapidement ses camarades de mission. Avec eux, il n’y a rien à expliquer, et ces moments ne vous enlèvent rien.

    Vous avez aussi vos limites. Si une confidence est trop lourde, vous pouvez dire : « Merci de m’en avoir parlé. J’aimerais qu’on se fasse aider pour ça. » La Ligne d’information pour les familles est là pour vous deux, au 1-800-866-4546.

    Cette semaine, proposez un échange : cinq photos chacun, prises pendant les mois d’absence.
