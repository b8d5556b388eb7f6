// SKELETON
import type { SeedContext } from './SeedContext';

export async function seedSetlists(_context: SeedContext): Promise<void> {}
