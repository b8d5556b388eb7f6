import { countDaysBetween, type IsoDate } from '../common/isoDate';
import type { Show } from '../shows/show';
import type { RecordTables } from '../sync/RecordTable';

/** Returns the shows of `ownerId` that have no invoice, closest to `today` first. */
export function listUninvoicedShows(
  tables: Pick<RecordTables, 'show' | 'invoice'>,
  ownerId: string,
  today: IsoDate,
): Show[] {
  return tables.show
    .listAll()
    .filter(
      show =>
        show.ownerId === ownerId &&
        tables.invoice.listByShow(show.id).length === 0,
    )
    .map(show => ({ show, dayCount: countDaysBetween(today, show.date) }))
    .sort((left, right) => Math.abs(left.dayCount) - Math.abs(right.dayCount))
    .map(({ show }) => show);
}
