order: 3
publishedAt: 2027-01-10
title:
  en: Who to call, at any hour
  fr: Qui appeler, de jour comme de nuit
summary:
  en: You don’t need a crisis to phone.
  fr: Pas besoin d’être en crise pour appeler.
body:
  en: |
    It is easier to find a number on a calm afternoon than on the night you need it. These lines are always open, in English and French:

    - Family Information Line, 1-800-866-4546: confidential information, counselling and crisis help for members, veterans and families. Start here if you aren’t sure who to ask.
    - CF Member Assistance Program, 1-800-268-7708 from Canada or the United States: short-term counselling.
    - Sexual Misconduct Support and Resource Centre, 1-844-750-1648: for people affected directly or indirectly.
    - Suicide Crisis Helpline: call or text 988 in Canada.

    If anyone is in immediate danger, call 911. For everyday questions, try your nearest Military Family Resource Centre.

    People often hold back because someone else must have it worse, or because they wonder who will find out. A small problem is a fine reason to call, and you can ask how confidentiality works before you say anything else. “I’m not sure this is the right number” is a perfectly good opening.

    Save the Family Information Line in your contacts now, along with the number the unit gave you.
  fr: |
    Il est plus facile de trouver un numéro par un après-midi tranquille que la nuit où on en a besoin. Ces lignes répondent en tout temps, en français et en anglais :

    - Ligne d’information pour les familles, 1-800-866-4546 : information, counseling et aide en cas de crise, en toute confidentialité, pour les militaires, les vétérans et leurs proches. Dans le doute, commencez là.
    - Programme d’aide aux membres des Forces canadiennes, 1-800-268-7708 au Canada et aux États-Unis : counseling à court terme.
    - Centre de soutien et de ressources sur l’inconduite sexuelle, 1-844-750-1648 : pour les personnes touchées de près ou de loin.
    - Ligne d’aide en cas de crise de suicide : appelez ou textez le 988, au Canada.

    En cas de danger immédiat, composez le 911. Pour les questions du quotidien, adressez-vous au centre de ressources pour les familles des militaires (CRFM) le plus proche.

    On hésite souvent parce que d’autres vivent pire, ou par crainte que ça se sache. Un petit souci est une raison suffisante d’appeler, et vous pouvez poser vos questions sur la confidentialité avant de vous confier. « Je ne sais pas si je suis au bon endroit » est une très bonne entrée en matière.

    Ajoutez dès maintenant à vos contacts la Ligne d’information pour les familles et le numéro fourni par l’unité.
links:
  - label:
      en: Mental health resources
      fr: Ressources en santé mentale (en anglais)
    url: https://www.canada.ca/en/ombudsman-national-defence-forces/education-information/caf-members/health/mental-health-resources.html
