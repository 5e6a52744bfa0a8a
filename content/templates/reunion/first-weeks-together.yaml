name:
  en: The first weeks home
  fr: Les premières semaines du retour
items:
  - en: Keep a few days free of plans
    fr: Garder quelques jours sans rien au programme
  - en: Agree on when to have visitors
    fr: S’entendre sur le moment des visites
  - en: Go over the current routines
    fr: Faire le tour des nouvelles routines
  - en: Choose one or two chores to hand over
    fr: Choisir une ou deux tâches à redistribuer
  - en: Plan one-on-one time with each person
    fr: Prévoir un moment à deux avec chaque proche
  - en: Give each adult some time alone
    fr: Réserver à chaque adulte du temps pour soi
  - en: Tell the school or daycare about the return
    fr: Informer l’école ou la garderie du retour
  - en: Look over the accounts and mail
    fr: Passer en revue les comptes et le courrier
