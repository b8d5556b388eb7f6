import {
  getTaxSettingsId,
  type TaxSettings,
} from '../../model/tax/taxSettings';
import type { RecordHandler } from '../sync/RecordHandler';

export const taxSettingsHandler: RecordHandler<TaxSettings> = {
  isValidDerivedId: ({ userId, next }) => next.id === getTaxSettingsId(userId),
};
