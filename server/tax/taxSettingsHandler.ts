// SKELETON
import type { TaxSettings } from '../../model/tax/taxSettings';
import type { RecordHandler } from '../sync/RecordHandler';

export const taxSettingsHandler: RecordHandler<TaxSettings> = {};
