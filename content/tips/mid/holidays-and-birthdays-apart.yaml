order: 7
publishedAt: 2027-01-10
title:
  en: Holidays and birthdays apart
  fr: Fêtes et anniversaires à distance
summary:
  en: Decide what to keep, move or skip.
  fr: À garder, à reporter ou à laisser tomber.
body:
  en: |
    The week before a big day is often harder than the day itself. Other people are making plans, and every tradition seems to have a job in it for the person who is away.

    Sort your traditions into three groups: keep, save for later and skip this year. Ask the children which one matters most. It may be the pancakes rather than the party. If you are invited somewhere, it is fine to accept and add that you might leave early.

    Try not to hang the whole day on a live call, since duty or a bad connection can get in the way. Record greetings in both directions beforehand. Morale mail takes two to six weeks, sometimes more, and has no tracking, so send gifts early and choose things that will still be welcome late.

    Some deployed members want every photo. Others get through by treating it as a working day. Tell each other which is easier, and enjoy whatever parts of the day you can.

    Find the next big date on your calendar and decide this week who you will spend it with.
  fr: |
    La semaine qui précède une fête est souvent plus difficile que la fête elle-même. Tout le monde fait des projets, et chaque tradition rappelle la place de la personne absente.

    Faites le tri : ce que vous gardez, ce que vous reportez et ce que vous laissez tomber cette année. Demandez aux enfants à quoi ils tiennent le plus. Ce sera peut-être les crêpes du matin plutôt que la grande réception. Si on vous invite, vous pouvez accepter en précisant que vous partirez peut-être tôt.

    Évitez de faire reposer toute la journée sur un appel, car le service ou une mauvaise connexion peut l’empêcher. Enregistrez vos vœux d’avance, de part et d’autre. Les colis mettent de deux à six semaines à arriver, parfois plus, et on ne peut pas les suivre : postez-les tôt et choisissez des cadeaux qui feront plaisir même en retard.

    En mission, certaines personnes veulent voir toutes les photos. D’autres préfèrent vivre une journée de travail ordinaire. Dites-vous ce qui vous convient, et profitez des bons moments sans culpabilité.

    Repérez la prochaine date importante au calendrier et décidez cette semaine avec qui vous la passerez.
links:
  - label:
      en: Questions about sending parcels
      fr: Questions sur l’envoi de colis (en anglais)
    url: https://cfmws.ca/support-services/deployment/parcel-service/frequently-asked-questions
