# A plain profile for any GTFS feed. The demo uses it when an import names none.
# To sell for real, copy it (ttb import profile basic my.yaml), give it your own id, vehicles, fares and terms,
# and set indicative to false. docs/rail.md describes every field.

# A feed replaces the earlier one that was imported with the same id.
id: basic

# These seats and fares are made up, so `ttb serve` refuses them.
indicative: true

terms:
  cancelPolicy: none
  cancelCutoffHours: 0
  boarding: { method: qr, minutesBefore: 15 }

feed:
  # A route that has fares in fare_attributes.txt, in one of our currencies, is sold at those.
  useFares: true

# A fare is in the currency of the country where the passenger boards, or else in that of `home`.
# `rate` converts the amounts under `kinds`.
home: MY
countries:
  MY: { timeZone: Asia/Kuala_Lumpur, currency: MYR, rate: 1, roundTo: 0.5 }
  SG: { timeZone: Asia/Singapore, currency: SGD, rate: 0.3, roundTo: 0.5 }
  TH: { timeZone: Asia/Bangkok, currency: THB, rate: 7.5, roundTo: 5 }
  ID: { timeZone: Asia/Jakarta, currency: IDR, rate: 3800, roundTo: 1000 }

vehicles:
  coach:
    - { name: Standard, layout: 2+2, seats: 40 }
  train:
    - { name: Standard, layout: 2+2, seats: 60, coaches: [A, B, C, D] }
  boat:
    - { name: Standard, layout: unseated, seats: 150 }

# The first kind that a trip matches applies.
kinds:
  - { match: { mode: bus }, vehicle: coach, fare: { base: 3, perKm: 0.1 } }
  - { match: { mode: train }, vehicle: train, fare: { base: 5, perKm: 0.15 } }
  - { match: { mode: ferry }, vehicle: boat, fare: { base: 8, perKm: 0.35 } }
