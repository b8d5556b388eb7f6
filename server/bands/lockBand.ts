import type { BandMember } from '../../model/bands/bandMember';
import type { BandRoster } from '../../model/bands/bandRoster';
import type { RecordTransaction } from '../sync/RecordTransaction';

/**
 * Returns the members of the locked band `bandId`, with the edits of `transaction` applied.
 * Their rows stay unlocked, so two members who answer at once cannot deadlock.
 */
export async function readBandMembers(
  { database, records }: RecordTransaction,
  bandId: string,
): Promise<BandMember[]> {
  const storedMembers = await database
    .selectFrom('bandMembers')
    .selectAll()
    .where('bandId', '=', bandId)
    .where('deletedAt', 'is', null)
    .execute();
  const isEdited = ({ id }: BandMember): boolean =>
    records.getEdit('bandMember', id) !== undefined;
  return [
    ...storedMembers.filter(member => !isEdited(member)),
    ...records
      .listAll('bandMember')
      .filter(member => member.bandId === bandId && isEdited(member)),
  ];
}

/** Locks a band until commit and returns its roster, unless it is deleted. Call it before editing a member. */
export async function lockBand(
  transaction: RecordTransaction,
  bandId: string,
): Promise<BandRoster | undefined> {
  const band = await transaction.findRecord('band', bandId);
  return band && { band, members: await readBandMembers(transaction, bandId) };
}
