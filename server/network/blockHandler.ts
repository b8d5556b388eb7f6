// SKELETON
import type { Block } from '../../model/network/block';
import type { RecordHandler } from '../sync/RecordHandler';

export const blockHandler: RecordHandler<Block> = {};
