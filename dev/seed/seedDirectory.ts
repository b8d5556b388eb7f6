import { buildUpsert, type Change } from '../../model/sync/change';
import { WEDDING_VENUE_ID } from './bandShows';
import type { SeedContext } from './SeedContext';

const DIRECTORY: Change[] = [
  buildUpsert('contact', 'rosa', {
    name: 'Rosa Delgado',
    role: 'Booker',
    phone: '(615) 555-0142',
    email: 'rosa@example.com',
  }),
  buildUpsert('contact', 'walt', {
    name: 'Walt Emerson',
    role: 'Events manager',
    email: 'walt@example.com',
  }),
  buildUpsert('contact', 'jules', {
    name: 'Jules Carter',
    role: 'Sax',
    phone: '(615) 555-0177',
    email: 'jules@example.com',
  }),
  buildUpsert('venue', 'blue-room', {
    name: 'Blue Room',
    address: '412 Marigold Ave, Nashville, TN',
    contactId: 'rosa',
    lat: 36.1512,
    lng: -86.7741,
    roundTripMiles: 14,
    notes: 'Load in through the alley. House kit and bass amp.',
  }),
  buildUpsert('venue', 'lantern', {
    name: 'The Lantern',
    address: '88 Foundry St, Nashville, TN',
    lat: 36.1803,
    lng: -86.7402,
  }),
  buildUpsert('venue', 'pier-17', {
    name: 'Pier 17',
    address: '17 Marina Way, Hendersonville, TN',
    roundTripMiles: 38,
  }),
  buildUpsert('venue', WEDDING_VENUE_ID, {
    name: 'Cedar Hall',
    address: '2300 Orchard Pike, Franklin, TN',
    contactId: 'walt',
    roundTripMiles: 52,
  }),
];

export function seedDirectory({ pushChanges }: SeedContext): Promise<void> {
  return pushChanges('leader', DIRECTORY);
}
