import type {
  MoneyEntry,
  MoneyEntryFields,
  TravelType,
} from '../money/moneyEntry';
import { createPhraseClassifier } from '../money/vocabulary/phraseClassifier';

const classifyTravel = createPhraseClassifier<TravelType>({
  mileage: {
    decisive: 'mileage, milage',
    hints: 'miles, mi, drove, drive, driving',
  },
  vehicle: {
    items: `gas, gasoline, gasolina, fuel, diesel, petrol, fill up, filled up, fillup, oil, tire, brakes, mechanic,
      repair, car wash, insurance, registration, charging, supercharger, tow, towing`,
    merchants: `shell, chevron, exxon, exxonmobil, mobil, bp, texaco, valero, sunoco, citgo, arco, speedway,
      marathon, quiktrip, wawa, sheetz, circle k, buc ees, conoco, phillips 66, sinclair, qt, racetrac, pilot,
      flying j, loves, murphy usa, truck stop, jiffy lube, valvoline, autozone, chargepoint`,
    hints: 'car, van, truck, trailer, tank',
  },
  parking_tolls: {
    decisive: 'parking, parked, toll, valet',
    items: 'meter, tollway, turnpike, estacionamiento, peaje',
    merchants: `ezpass, ez pass, e zpass, e z pass, sunpass, fastrak, txtag, ipass, parkmobile, spothero,
      paybyphone, laz`,
    hints: 'garage, bridge, tunnel, lot',
  },
  trip: {
    decisive: 'rental, rent',
    items: `hotel, motel, hostel, lodging, flight, airfare, plane, baggage, train, bus, subway, metro,
      ferry, taxi, cab, uber, lyft, rideshare, shuttle, fare, airbnb`,
    merchants: 'hertz, avis, enterprise, turo, zipcar, u haul, uhaul',
  },
});

type TravelFields = Pick<
  MoneyEntryFields,
  'category' | 'travelType' | 'miles' | 'note'
>;

/** Returns the chosen `travelType` of a travel entry, or else a guess. Returns null for any other category. */
export function resolveTravelType({
  category,
  travelType,
  miles,
  note,
}: TravelFields): TravelType | null {
  if (category !== 'travel') {
    return null;
  }
  if (travelType !== null) {
    return travelType;
  }
  return miles === null ? (classifyTravel(note) ?? 'trip') : 'mileage';
}

export function filterByTravelType(
  entries: readonly MoneyEntry[],
  travelType: TravelType,
): MoneyEntry[] {
  return entries.filter(entry => resolveTravelType(entry) === travelType);
}
