import { createTextSchema } from '../common/fieldSchemas';

/** The instruments that the app offers. They are stored in lowercase, so matching ignores case. */
export const INSTRUMENTS = [
  'vocals',
  'guitar',
  'bass',
  'drums',
  'keys',
  'sax',
  'trumpet',
  'trombone',
  'violin',
  'cello',
  'percussion',
  'banjo',
  'mandolin',
  'pedal steel',
  'harmonica',
  'woodwinds',
  'dj',
  'other',
];

export const instrumentSchema = createTextSchema(40).toLowerCase();
