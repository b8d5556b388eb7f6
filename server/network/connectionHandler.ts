// SKELETON
import type { Connection } from '../../model/network/connection';
import type { RecordHandler } from '../sync/RecordHandler';

export const connectionHandler: RecordHandler<Connection> = {};
