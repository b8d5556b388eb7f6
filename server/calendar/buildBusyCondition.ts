import { sql, type Expression, type RawBuilder } from 'kysely';
import type { IsoDate } from '../../model/common/isoDate';

/**
 * Returns an SQL condition that is true when `userId` is busy on `date`. The user's own mark
 * decides. Without one, a show that they own or are confirmed on makes the day busy.
 * `buildCalendarDays` applies the same rule to a device's records.
 */
export function buildBusyCondition(
  userId: string | Expression<string>,
  date: IsoDate | Expression<IsoDate>,
): RawBuilder<boolean> {
  // The aliases let `userId` and `date` refer to the same tables in an outer query.
  return sql`COALESCE(
    (
      SELECT busy_mark.state = 'busy' FROM availabilities busy_mark
      WHERE busy_mark.owner_id = ${userId} AND busy_mark.date = ${date} AND busy_mark.deleted_at IS NULL
    ),
    EXISTS (
      SELECT 1 FROM (
        SELECT date, status, deleted_at FROM shows owned_show WHERE owned_show.owner_id = ${userId}
        UNION ALL
        SELECT played_show.date, played_show.status, played_show.deleted_at
        FROM lineup_members busy_slot JOIN shows played_show ON played_show.id = busy_slot.show_id
        WHERE busy_slot.user_id = ${userId} AND busy_slot.status = 'confirmed' AND busy_slot.deleted_at IS NULL
      ) busy_show
      WHERE busy_show.date = ${date} AND busy_show.status IN ('booked', 'completed') AND busy_show.deleted_at IS NULL
    )
  )`;
}
