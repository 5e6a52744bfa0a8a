name:
  en: Back to everyday life
  fr: Le retour au quotidien
items:
  - en: Check the latest pay statement
    fr: Vérifier le dernier relevé de solde
  - en: Rework the budget for regular pay
    fr: Refaire le budget selon la solde habituelle
  - en: Submit any remaining claims
    fr: Soumettre les dernières demandes de remboursement
  - en: Review any power of attorney
    fr: Revoir la procuration, s’il y a lieu
  - en: Update insurance and emergency contacts
    fr: Mettre à jour les assurances et les contacts d’urgence
  - en: Ask how everyone is sleeping and feeling
    fr: Faire le point sur le sommeil et le moral de chacun
  - en: Thank the people who helped
    fr: Remercier les personnes qui ont aidé
  - en: Write down what worked for next time
    fr: Noter ce qui a fonctionné pour la prochaine fois
