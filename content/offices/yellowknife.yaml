# Source: https://www.cafconnection.ca/Yellowknife/Children-Teens/Child-Care.aspx
# Source: https://docslib.org/doc/12000329/joint-task-force-north-north-of-60-mfrc-posting
# The coordinates are the town centre, from GeoNames (CC BY 4.0).
name:
  en: North of 60 MFRC (Yellowknife)
  fr: CRFM du nord du 60e parallèle (Yellowknife)
city: Yellowknife
province: NT
postalCode: X1A 2R3
latitude: 62.45411
longitude: -114.37248
isLocationApproximate: true
