order: 5
publishedAt: 2027-01-10
targetRole: family
title:
  en: School-age worries
  fr: Les inquiétudes à l’âge scolaire
summary:
  en: Missing someone can be a stomach ache.
  fr: L’absence peut donner mal au ventre.
body:
  en: |
    Children in elementary school know enough to worry and can’t always say so. It may come out as a sore stomach, trouble falling asleep or fury over the wrong cereal. Many hold themselves together all day and fall apart at home, where it feels safe to.

    Try a guess in place of a question: “I wonder if you’re missing Mom. I miss her at supper.” Then leave some room. You don’t have to fix the feeling, and it is all right for them to see you sad, especially when they also see you get up and make the lunches.

    Keep the usual rules, since they show that home still works. A small job such as feeding the cat helps a child feel useful. Being told to look after you is too heavy, so gently correct any visitor who says it. Keep the news off when they are in earshot, and have aches that persist checked as you normally would.

    Send the teacher a short note this week. Say that a parent is away, leave out dates and places, and ask to hear about any changes.
  fr: |
    Au primaire, les enfants en savent assez pour s’inquiéter, sans toujours arriver à le dire. Cela se traduit par un mal de ventre, de la difficulté à s’endormir ou une crise pour une histoire de céréales. Beaucoup tiennent bon toute la journée et craquent à la maison, là où ils se sentent en sécurité.

    Au lieu de questionner, tendez une perche : « Je me demande si tu t’ennuies de maman. Moi, c’est au souper qu’elle me manque. » Puis laissez venir. Vous n’avez pas à faire disparaître sa peine. Votre enfant peut aussi vous voir triste, surtout s’il vous voit ensuite préparer les lunchs comme d’habitude.

    Maintenez les règles habituelles : elles montrent que la maison tient toujours debout. Une petite responsabilité, comme nourrir le chat, aide à se sentir utile. Prendre soin de vous, en revanche, n’est pas son rôle; reprenez gentiment la visite qui le lui demande. Évitez les bulletins de nouvelles en sa présence et, si un malaise persiste, consultez comme vous le feriez normalement.

    Cette semaine, écrivez un mot à l’école. Mentionnez l’absence, sans date ni lieu, et demandez qu’on vous signale tout changement.
links:
  - label:
      en: How children experience a deployment
      fr: Le déploiement vécu par les enfants (en anglais)
    url: https://cfmws.ca/support-services/families/children-youth/guide-to-working-with-military-connected-children-and-youth/parental-absences/the-emotional-cycle-of-deployment
