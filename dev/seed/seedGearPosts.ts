// SKELETON
import type { SeedContext } from './SeedContext';

export async function seedGearPosts(_context: SeedContext): Promise<void> {}
