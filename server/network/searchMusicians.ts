import { sql } from 'kysely';
import { normalizeText } from '../../model/common/textSearch';
import type { Musician } from '../../model/network/musician';
import type { Database } from '../database/tables';
import { buildBlockCondition } from './relationships';

const MAX_RESULT_COUNT = 50;

/** The characters that `normalizeText` removes: accents and apostrophes. */
const IGNORED_CHARACTERS = "[\u0300-\u036f'’‘]";

const INSTRUMENT_ALIASES = new Map([
  ['bassist', 'bass'],
  ['drummer', 'drums'],
  ['guitarist', 'guitar'],
  ['keyboard', 'keys'],
  ['pianist', 'keys'],
  ['saxophone', 'sax'],
  ['vocalist', 'vocals'],
]);

/** Returns one LIKE pattern per word of `query`, in which wildcards are literal. */
function buildWordPatterns(query: string): string[] {
  return normalizeText(query)
    .split(/[\s,]+/)
    .filter(Boolean)
    .map(word => INSTRUMENT_ALIASES.get(word) ?? word)
    .map(word => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
}

/** Returns the musicians visible to `userId` whose name, instruments or area hold every word of `query`. */
export async function searchMusicians(
  database: Database,
  userId: string,
  query: string,
): Promise<Musician[]> {
  const patterns = buildWordPatterns(query);
  if (patterns.length === 0) {
    return [];
  }
  const profileText = sql`concat_ws(' ', name, array_to_string(instruments, ' '), area_name)`;
  const searchText = sql`lower(regexp_replace(normalize(${profileText}, NFKD), ${IGNORED_CHARACTERS}, '', 'g'))`;
  const ownAreaName = sql`(SELECT area_name FROM users WHERE id = ${userId})`;
  return database
    .selectFrom('users')
    .select(['id', 'name', 'instruments', 'areaName'])
    .where('id', '<>', userId)
    .where('name', '<>', '')
    .where(sql<boolean>`${searchText} LIKE ALL (${patterns}::text[])`)
    .where(({ not, ref }) => not(buildBlockCondition(userId, ref('users.id'))))
    .orderBy(sql`area_name = ${ownAreaName}`, 'desc')
    .orderBy(sql`lower(name)`)
    .orderBy('id')
    .limit(MAX_RESULT_COUNT)
    .execute();
}
