order: 7
publishedAt: 2027-01-10
targetRole: member
title:
  en: Back to work after the tour
  fr: Reprendre le travail
summary:
  en: Routine can feel flat for a while.
  fr: La routine peut sembler fade un temps.
body:
  en: |
    On deployment, you could see why your work mattered. Back at the unit, the office or school, an inbox can be hard to take seriously. Someone else may have your old tasks, and the people you relied on are being posted or going their own ways. Missing the tour doesn’t mean that you value home any less.

    For reservists the change can be abrupt. You may be the only person at work who has deployed, among colleagues who ask how your trip was. Have a two-sentence answer ready, and ask your supervisor for a proper catch-up on what changed. Keep showing up at your home unit, and find out who to contact there about follow-up or health concerns once your full-time service ends.

    If you feel an urge to volunteer for the next tour right away, talk it over at home first. Ask yourself whether you are drawn to the work or finding it hard to be back. The CF Member Assistance Program, 1-800-268-7708, is one place to think that through.

    Today, message someone from the tour, especially one who has gone quiet, and ask how being home is going.
  fr: |
    En mission, vous saviez à quoi servait votre travail. De retour à l’unité, au bureau ou aux études, difficile de prendre les courriels au sérieux. Quelqu’un a peut-être hérité de vos dossiers, et vos camarades sont mutés ou poursuivent leur route. S’ennuyer de la mission n’enlève rien à l’attachement qu’on a pour les siens.

    Pour les réservistes, la transition peut être brusque. Vos collègues civils vous demanderont peut-être si vous avez fait un beau voyage. Préparez une réponse en deux phrases et demandez à votre gestionnaire de faire le point sur ce qui a changé. Continuez de fréquenter votre unité d’appartenance et vérifiez à qui vous adresser pour un suivi ou un problème de santé après votre service à temps plein.

    Si l’envie vous prend de repartir tout de suite, parlez-en d’abord à vos proches. Est-ce le travail qui vous attire, ou le retour qui est difficile? Le Programme d’aide aux membres des Forces canadiennes, au 1-800-268-7708, peut vous aider à y réfléchir.

    Aujourd’hui, écrivez à quelqu’un de la mission, de préférence une personne qui se fait discrète, et demandez-lui comment se passe son retour.
