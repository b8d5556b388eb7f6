// SKELETON
import type { JoinRequest } from '../../model/lineup/joinRequest';
import type { RecordHandler } from '../sync/RecordHandler';

export const joinRequestHandler: RecordHandler<JoinRequest> = {};
