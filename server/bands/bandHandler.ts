// SKELETON
import type { Band } from '../../model/bands/band';
import type { RecordHandler } from '../sync/RecordHandler';

export const bandHandler: RecordHandler<Band> = {};
