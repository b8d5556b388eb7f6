// SKELETON
import type { ServerContext } from '../ServerContext';

export async function expireGearPosts(_context: ServerContext): Promise<void> {}
