import type { IsoDate } from '../common/isoDate';
import {
  getLineupMemberId,
  isActiveMember,
  type LineupMember,
} from '../lineup/lineupMember';
import {
  buildSetlistAdditions,
  listCopyableSongIds,
} from '../songs/setlistChanges';
import { buildUpsert, type Change } from '../sync/change';
import type { RecordTables } from '../sync/RecordTable';
import { showFieldsSchema, type Show } from './show';

type SeriesTables = Pick<
  RecordTables,
  'lineupMember' | 'itineraryItem' | 'setlistEntry' | 'song'
>;

function buildMemberCopy(
  member: LineupMember,
  showId: string,
  generateId: () => string,
): Change {
  const { userId, contactId, name, instrument, paymentRole, agreedPayCents } =
    member;
  const personId = userId ?? contactId;
  const id = personId ? getLineupMemberId(showId, personId) : generateId();
  return buildUpsert('lineupMember', id, {
    showId,
    userId,
    contactId,
    name,
    instrument,
    paymentRole,
    agreedPayCents,
    status: userId === member.ownerId ? 'confirmed' : 'invited',
  });
}

/** Creates a booked copy of `source` on each of `dates`, with its lineup, itinerary and setlist. */
export function buildSeriesChanges(
  source: Show,
  dates: readonly IsoDate[],
  tables: SeriesTables,
  generateId: () => string,
): Change[] {
  const fields = showFieldsSchema.parse({
    ...source,
    status: 'booked',
    seriesId: dates.length > 1 ? generateId() : null,
  });
  const members = tables.lineupMember
    .listByShow(source.id)
    .filter(isActiveMember);
  const items = tables.itineraryItem.listByShow(source.id);
  const songIds = listCopyableSongIds(tables, source.id);

  return dates.flatMap(date => {
    const showId = generateId();
    return [
      buildUpsert('show', showId, { ...fields, date }),
      ...members.map(member => buildMemberCopy(member, showId, generateId)),
      ...items.map(({ label, time, order }) =>
        buildUpsert('itineraryItem', generateId(), {
          showId,
          label,
          time,
          order,
        }),
      ),
      ...buildSetlistAdditions(showId, [], songIds),
    ];
  });
}
