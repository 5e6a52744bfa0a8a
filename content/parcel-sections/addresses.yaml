# Source: https://cfmws.ca/esquimalt/how-to-send-morale-mail
# Source: https://www.cmfmag.ca/progs_services/canada-post-offers-free-shipping-for-18th-year/
order: 10
heading:
  en: Addressing a parcel
  fr: Adresser un colis
body:
  en: |
    Use the address exactly as the unit gave it to you. The order of the lines can vary, and so can whether to include the service number. These are the usual formats.

    Ship served by Victoria:
    Rank, surname, initial
    HMCS (ship’s name), mess number
    PO BOX 17000 STN FORCES
    VICTORIA BC V9A 7N2

    Ship served by Halifax:
    Rank, surname, initial
    HMCS (ship’s name), mess number
    PO BOX 99000 STN FORCES
    HALIFAX NS B3K 5X5

    Land operation:
    Rank, surname, initial
    Unit and section
    Name of the operation
    PO BOX (the operation’s number) STN FORCES
    BELLEVILLE ON K8N 5W6

    Each land operation has its own box number. Ask the unit for it.
  fr: |
    Inscrivez l’adresse exactement comme l’unité vous l’a donnée. L’ordre des lignes peut varier, et le numéro matricule n’est pas toujours demandé. Voici les modèles habituels.

    Navire desservi par Victoria :
    Grade, nom de famille, initiale
    NCSM (nom du navire), numéro de mess
    PO BOX 17000 STN FORCES
    VICTORIA BC V9A 7N2

    Navire desservi par Halifax :
    Grade, nom de famille, initiale
    NCSM (nom du navire), numéro de mess
    PO BOX 99000 STN FORCES
    HALIFAX NS B3K 5X5

    Opération terrestre :
    Grade, nom de famille, initiale
    Unité et section
    Nom de l’opération
    PO BOX (numéro propre à l’opération) STN FORCES
    BELLEVILLE ON K8N 5W6

    Chaque opération terrestre a son propre numéro de case postale. Demandez-le à l’unité.
