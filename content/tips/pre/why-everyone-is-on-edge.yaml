order: 1
publishedAt: 2027-01-10
title:
  en: Why everyone is on edge
  fr: Les nerfs à fleur de peau
summary:
  en: Tension before a departure is ordinary.
  fr: La tension avant un départ est courante.
body:
  en: |
    You meant to make these weeks special, and you have just had a fight about the dishwasher. Mood swings, tension and resentment are common in the six weeks or so before a departure. In the last week, quarrels often increase, or people go quiet and pull away.

    You are getting ready for different things. The person leaving has their mind on the job and may feel guilty for looking forward to it. The people staying see the kit piled in the hall and think of everything that is about to land on them. Any of you might wish the day would just come. That is a wish for the waiting to end, and it says little about how much you care.

    When a small thing flares up, try naming what is underneath: “I think I’m upset that this is our last Sunday.” Your Military Family Resource Centre’s deployment briefing can help too, if only because the room is full of people having the same week.

    Set aside one hour together this week with no packing and no paperwork. A walk is enough.
  fr: |
    Vous vouliez profiter de ces dernières semaines, et vous venez de vous disputer à propos du lave-vaisselle. Les sautes d’humeur, la tension et le ressentiment sont fréquents dans les quelque six semaines qui précèdent un départ. La dernière semaine, on se chicane souvent davantage, ou alors on se referme.

    C’est que vous ne vous préparez pas à la même chose. La personne qui part a déjà la tête à la mission et se sent parfois coupable d’avoir hâte. Ceux qui restent voient l’équipement s’empiler dans l’entrée et pensent à tout ce qui les attend. Il se peut même que vous souhaitiez que le départ arrive enfin. C’est l’attente qui use; votre attachement n’est pas en cause.

    Quand le ton monte pour un rien, essayez de nommer ce qui se cache derrière : « Je pense que j’ai de la peine parce que c’est notre dernier dimanche. » La séance d’information de votre centre de ressources pour les familles des militaires (CRFM) peut aussi aider, ne serait-ce que pour rencontrer des gens qui vivent la même chose.

    Cette semaine, réservez-vous une heure ensemble, sans bagages ni paperasse. Une promenade suffit.
links:
  - label:
      en: The emotional cycle of deployment
      fr: Le cycle émotionnel du déploiement (en anglais)
    url: https://cfmws.ca/support-services/deployment/emotional-cycle-of-deployment
