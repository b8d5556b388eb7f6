import {
  getTaxSettingsId,
  type TaxSettings,
} from '../../model/tax/taxSettings';
import {
  assertAllowed,
  type RecordHandler,
  type Upsert,
} from '../sync/RecordHandler';

function hasSendersId({ userId, next }: Upsert<TaxSettings>): boolean {
  return next.id === getTaxSettingsId(userId);
}

export const taxSettingsHandler: RecordHandler<TaxSettings> = {
  isValidDerivedId: hasSendersId,

  async authorizeUpsert(upsert) {
    assertAllowed(
      hasSendersId(upsert),
      'recordId must be tax-settings:<userId>.',
    );
    return upsert.next;
  },
};
