import type { BandMember } from '../../model/bands/bandMember';
import type { RecordTransaction } from '../sync/RecordTransaction';
import { lockBand } from './lockBand';
import { publishBand } from './publishBand';

/** Stores the server's own edit of the loaded `member`, and publishes it to the band. */
export async function updateBandMember(
  transaction: RecordTransaction,
  member: BandMember,
): Promise<void> {
  const before = await lockBand(transaction, member.bandId);
  transaction.records.putRecord('bandMember', member);
  const after = await lockBand(transaction, member.bandId);
  publishBand(transaction, { before, after });
}
