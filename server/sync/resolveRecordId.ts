import { getAvailabilityId } from '../../model/calendar/availability';
import { idSchema, isoDateSchema } from '../../model/common/fieldSchemas';
import { getPayoutId } from '../../model/settlement/generatedIds';
import type { Mutation } from '../../model/sync/protocol';
import { getTaxSettingsId } from '../../model/tax/taxSettings';

export function isDerivedId(recordId: string): boolean {
  return recordId.includes(':');
}

/**
 * Returns the id of the record that `mutation` edits. An upsert that names a natural key under a
 * plain `recordId` edits the record with that key, so a repeat makes no duplicate.
 */
export function resolveRecordId(
  { type, recordId, operation, fields }: Mutation,
  userId: string,
): string {
  if (operation === 'delete' || isDerivedId(recordId)) {
    return recordId;
  }
  switch (type) {
    case 'availability': {
      const date = isoDateSchema.safeParse(fields.date).data;
      return date ? getAvailabilityId(userId, date) : recordId;
    }
    case 'payout': {
      const memberId = idSchema.safeParse(fields.payeeMemberId).data;
      return memberId ? getPayoutId(memberId) : recordId;
    }
    case 'taxSettings':
      return getTaxSettingsId(userId);
    default:
      return recordId;
  }
}
