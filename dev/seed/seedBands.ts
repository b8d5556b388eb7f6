// SKELETON
import type { SeedContext } from './SeedContext';

export async function seedBands(_context: SeedContext): Promise<void> {}
