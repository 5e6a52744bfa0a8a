order: 4
publishedAt: 2027-01-10
title:
  en: Reset the budget and the papers
  fr: Revoir le budget et les papiers
summary:
  en: Undo what was meant to be temporary.
  fr: Mettez fin aux arrangements provisoires.
body:
  en: |
    If pay went up during the deployment, it may come back down just as spending rises. There is another person at the table, a car back on the road and a strong feeling that you have all earned a treat. You probably have. It is easier to enjoy one when you have agreed on the amount.

    Look at the latest pay statement together. If an allowance seems to be continuing when you expected it to stop, ask the orderly room before you spend it. Then go through the temporary arrangements:

    - Submit any remaining claims.
    - Update insurance, phone plans and subscriptions.
    - Collect spare keys and cards from anyone who no longer needs them.
    - If you signed a power of attorney, ask a lawyer or notary whether to keep it.
    - Check that emergency contacts and beneficiaries are still right.

    If debt built up or savings fell short, start with the figures and leave blame out of it. Months apart cost money in ways that are hard to see from the other side.

    Choose an hour this week to write next month’s budget using regular pay only.
  fr: |
    Si la solde a augmenté pendant le déploiement, elle risque de redescendre au moment même où les dépenses remontent. Il y a une personne de plus à table, une voiture de retour sur la route et l’impression d’avoir bien mérité une récompense. C’est sans doute vrai, et vous en profiterez mieux si le montant est convenu d’avance.

    Regardez ensemble le dernier relevé de solde. Si une indemnité semble se poursuivre alors qu’elle devait cesser, informez-vous à la salle des rapports avant de la dépenser. Passez ensuite en revue les arrangements provisoires :

    - Soumettez les dernières demandes de remboursement.
    - Ajustez les assurances, les forfaits et les abonnements.
    - Récupérez les clés et les cartes prêtées.
    - Si vous avez signé une procuration, demandez à un notaire ou à un avocat s’il y a lieu de la maintenir.
    - Vérifiez les contacts d’urgence et les bénéficiaires.

    Si des dettes se sont accumulées ou que l’épargne déçoit, partez des chiffres, sans chercher de coupable. L’absence entraîne des frais que l’autre voit mal à distance.

    Réservez une heure cette semaine pour faire le budget du mois prochain à partir de la solde habituelle.
