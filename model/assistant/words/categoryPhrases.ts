import type { Category } from '../../money/moneyEntry';

/** Comma-separated phrases. `synonyms` name a whole category, and `parts` something that it includes. */
export const CATEGORY_PHRASES: Record<
  Category,
  { synonyms: string; parts?: string }
> = {
  show: { synonyms: 'show income, gig income, performance income' },
  tips: {
    synonyms:
      'tip, tips, tipped, tipping, tip jar, tip jars, tipjar, tip bucket, jar, gratuity, gratuities, people tip, people tipped, crowd tip, crowd tipped, fans tip, fans tipped',
    parts: 'busking',
  },
  merch: {
    synonyms: 'merch, merchandise, merch table, swag',
    parts:
      'cd, cds, vinyl, shirt, shirts, t shirt, t shirts, tshirt, tshirts, tees, hoodies, stickers, posters, albums',
  },
  lessons: {
    synonyms:
      'lesson, lessons, private lessons, giving lessons, teaching, teach, taught, student, students, tutoring, coaching',
    parts:
      'guitar lessons, bass lessons, piano lessons, drum lessons, voice lessons, workshops, classes',
  },
  session: {
    synonyms:
      'session, sessions, session musician, session player, studio, recording, recordings',
    parts: 'overdubs, tracking',
  },
  other_income: {
    synonyms: 'other income, misc income, miscellaneous income',
    parts: 'royalties, grants',
  },
  gear: {
    synonyms: 'gear, equipment',
    parts: `instrument, instruments, strings, guitar strings, bass strings, amp, amps, pedal, pedals, guitar, guitars, drums,
      cymbals, sticks, drumsticks, reeds, picks, cables, mic, mics, microphones, keyboards, speakers`,
  },
  travel: {
    synonyms:
      'travel, traveling, travelling, transport, transportation, get to gigs, getting to gigs, get to shows, getting to shows, getting around, commuting, on the road',
    parts: `gas, gasoline, fuel, parking, tolls, hotel, hotels, motels, lodging, flight, flights, airfare, uber, ubers, lyft,
      rideshare, rideshares, taxis, cabs, trips, touring`,
  },
  supplies: {
    synonyms: 'supplies, supply, consumables',
    parts: 'batteries, tape, gaff tape, sheet music, postage, printing',
  },
  food: {
    synonyms: 'food, meal, meals, eating, eat, eats, grub, feeding myself',
    parts: `eating out, dining, restaurants, takeout, dinner, dinners, lunch, lunches, breakfast, coffee, snacks, drink,
      drinks, road food, food on the road, meals on the road, eating on the road`,
  },
  fees: {
    synonyms: 'fees and commissions',
    parts:
      'commission, commissions, agent fees, booking fees, bank fees, processing fees, dues, union dues',
  },
  band_pay: { synonyms: 'band pay, sideman pay, musician pay, contract labor' },
  other_expense: {
    synonyms:
      'other expense, other expenses, misc expenses, miscellaneous expenses',
  },
};
