import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { sql, type RawBuilder } from 'kysely';
import type { SharedAvailability } from '../../model/calendar/availability';
import { getLocalNoon, type IsoDate } from '../../model/common/isoDate';
import type { Database } from '../database/tables';
import { buildBusyCondition } from './buildBusyCondition';

/** Returns the state of each `(user_id, date)` row of `userDatesQuery` that has one. */
async function listStates(
  database: Database,
  userDatesQuery: RawBuilder<unknown>,
): Promise<SharedAvailability[]> {
  const isBusy = buildBusyCondition(
    sql.ref('user_dates.user_id'),
    sql.ref('user_dates.date'),
  );
  // Without MATERIALIZED, the filter on `state` evaluates `isBusy` a second time.
  const { rows } = await sql<SharedAvailability>`
    WITH states AS MATERIALIZED (
      SELECT user_dates.user_id, user_dates.date, CASE WHEN ${isBusy} THEN 'busy' ELSE mark.state END AS state
      FROM (${userDatesQuery}) AS user_dates (user_id, date)
      LEFT JOIN availabilities mark
        ON mark.owner_id = user_dates.user_id AND mark.date = user_dates.date AND mark.deleted_at IS NULL
    )
    SELECT user_id, date, state FROM states WHERE state IS NOT NULL ORDER BY date, user_id
  `.execute(database);
  return rows;
}

/** Returns the state on `date` of each accepted connection of `userId`. */
export function listConnectionAvailability(
  database: Database,
  userId: string,
  date: IsoDate,
): Promise<SharedAvailability[]> {
  return listStates(
    database,
    sql`
      SELECT DISTINCT CASE WHEN owner_id = ${userId} THEN to_user_id ELSE owner_id END, ${date}::date
      FROM connections
      WHERE ${userId} IN (owner_id, to_user_id) AND status = 'accepted' AND deleted_at IS NULL`,
  );
}

/** Returns the states of `userId` in `month` (`YYYY-MM`). The caller checks who may see them. */
export function listMonthAvailability(
  database: Database,
  userId: string,
  month: string,
): Promise<SharedAvailability[]> {
  const firstDate = `${month}-01`;
  const dayCount = getDaysInMonth(getLocalNoon(firstDate));
  return listStates(
    database,
    sql`SELECT ${userId}::text, ${firstDate}::date + generate_series(0, ${dayCount - 1}::integer)`,
  );
}
