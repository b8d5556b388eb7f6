// SKELETON
import type { ServerContext } from '../ServerContext';

export async function refreshSubscriptions(
  _context: ServerContext,
): Promise<void> {}
