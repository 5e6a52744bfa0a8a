name:
  en: Paperwork and money
  fr: Papiers et finances
items:
  - en: Review wills and beneficiaries
    fr: Revoir les testaments et les bénéficiaires
  - en: Ask about a power of attorney
    fr: Se renseigner sur la procuration
  - en: Review life, home and car insurance
    fr: Revoir les assurances vie, habitation et auto
  - en: Renew cards and licences that expire soon
    fr: Renouveler les cartes et permis qui expirent bientôt
  - en: List every bill and its due date
    fr: Dresser la liste des factures et des échéances
  - en: Put bills on automatic payment
    fr: Programmer le paiement des factures
  - en: Check that each of you has bank access
    fr: Vérifier que chacun a son accès bancaire
  - en: Check where sign-in codes are sent
    fr: Vérifier où arrivent les codes de connexion
  - en: Agree on a monthly budget
    fr: S’entendre sur un budget mensuel
  - en: Set aside money for surprises
    fr: Prévoir un coussin pour les imprévus
  - en: Plan how tax returns will be filed
    fr: Prévoir qui fera les déclarations de revenus
  - en: Keep key documents in one place
    fr: Réunir les documents importants au même endroit
