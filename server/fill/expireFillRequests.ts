// SKELETON
import type { ServerContext } from '../ServerContext';

export async function expireFillRequests(
  _context: ServerContext,
): Promise<void> {}
