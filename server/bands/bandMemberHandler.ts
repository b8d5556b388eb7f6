// SKELETON
import type { BandMember } from '../../model/bands/bandMember';
import type { RecordHandler } from '../sync/RecordHandler';

export const bandMemberHandler: RecordHandler<BandMember> = {};
