import { z } from 'zod';
import {
  allowNull,
  createNameSchema,
  createTextSchema,
} from '../common/fieldSchemas';
import type { OwnedRecord } from '../common/ownedRecord';

const TEMPO_MESSAGE = 'Enter a tempo from 20 to 400.';
const LENGTH_MESSAGE = 'Enter a length up to 2 hours, like 3:45.';

export const songFieldsSchema = z.object({
  title: createNameSchema('Enter the song’s title.'),
  key: allowNull(createTextSchema(20)),
  bpm: allowNull(
    z.int(TEMPO_MESSAGE).min(20, TEMPO_MESSAGE).max(400, TEMPO_MESSAGE),
  ),
  lengthSec: allowNull(
    z
      .int('Enter minutes and two-digit seconds, like 3:45 or 3.45.')
      .min(1, LENGTH_MESSAGE)
      .max(7_200, LENGTH_MESSAGE),
  ),
});

export type SongFields = z.output<typeof songFieldsSchema>;
export type Song = OwnedRecord & SongFields;

export const EMPTY_SONG: SongFields = {
  title: '',
  key: null,
  bpm: null,
  lengthSec: null,
};
