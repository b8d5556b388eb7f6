// SKELETON
import type { SeedContext } from './SeedContext';

export async function seedFillRequests(_context: SeedContext): Promise<void> {}
