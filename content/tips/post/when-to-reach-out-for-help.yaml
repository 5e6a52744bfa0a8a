order: 2
publishedAt: 2027-01-10
title:
  en: When to reach out for help
  fr: Quand aller chercher de l’aide
summary:
  en: Wondering about it is reason enough.
  fr: Se poser la question, c’est déjà assez.
body:
  en: |
    Poor sleep and a short temper are common after a deployment, and they usually fade. It is worth talking to someone when a change lasts, grows or gets in the way of work and home. That goes for the people who stayed as much as for the member, and it can begin months later.

    You might notice:

    - Nightmares, or always being on guard.
    - Pulling away from people and things you used to enjoy.
    - Relying more on alcohol, drugs or gambling.
    - Anger that has others watching what they say.

    You don’t need to know what it is before you call. The Family Information Line, 1-800-866-4546, and the CF Member Assistance Program, 1-800-268-7708, are always open. A doctor or nurse is another place to start. If the person you are worried about isn’t ready, you can call for yourself.

    If anyone is thinking about suicide, call or text 988. If anyone is in immediate danger, call 911. A deployment never excuses threats or violence.

    If someone came to mind as you read this, write down what you have noticed and make one call today.
  fr: |
    Le mauvais sommeil et l’irritabilité sont fréquents après un déploiement, et ils s’estompent généralement. Il vaut la peine d’en parler quand un changement dure, s’aggrave ou nuit au travail et à la vie de famille. Cela vaut autant pour les proches que pour les militaires, même des mois plus tard.

    Quelques signes à remarquer :

    - Des cauchemars, ou l’impression d’être toujours sur ses gardes.
    - Une tendance à s’isoler et à délaisser ce qu’on aimait.
    - Un recours croissant à l’alcool, aux drogues ou au jeu.
    - Une colère qui oblige l’entourage à marcher sur des œufs.

    Pas besoin de savoir ce que c’est pour appeler. La Ligne d’information pour les familles, au 1-800-866-4546, et le Programme d’aide aux membres des Forces canadiennes, au 1-800-268-7708, répondent en tout temps. Un médecin ou une infirmière peut aussi vous orienter. Si la personne qui vous inquiète n’est pas prête, vous pouvez appeler pour vous-même.

    Si vous ou un proche pensez au suicide, appelez ou textez le 988. En cas de danger immédiat, composez le 911. Un déploiement n’excuse jamais les menaces ni la violence.

    Si vous avez pensé à quelqu’un en lisant ces lignes, notez ce que vous avez observé et faites un appel aujourd’hui.
links:
  - label:
      en: Mental health resources
      fr: Ressources en santé mentale (en anglais)
    url: https://www.canada.ca/en/ombudsman-national-defence-forces/education-information/caf-members/health/mental-health-resources.html
