# Source: https://www.cmfmag.ca/while_away/shipping-care-packages/
# Source: https://www.cmfmag.ca/progs_services/canada-post-offers-free-shipping-for-18th-year/
order: 60
heading:
  en: Cost
  fr: Coût
body:
  en: |
    Sending a parcel is free all year when you hand it in at a Military Family Resource Centre (MFRC).

    In past years, Canada Post has also run a free parcel season, at post office counters only and not through street mailboxes. The dates change, so ask your centre or post office about this year.
  fr: |
    L’envoi est gratuit toute l’année si vous déposez votre colis dans un centre de ressources pour les familles des militaires (CRFM).

    Ces dernières années, Postes Canada a aussi offert une période d’envoi gratuit, au comptoir postal seulement, et non dans les boîtes aux lettres publiques. Les dates changent : demandez à votre centre ou à votre bureau de poste ce qu’il en est cette année.
