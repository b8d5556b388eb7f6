// SKELETON
import type { SeedContext } from './SeedContext';

export async function seedNetwork(_context: SeedContext): Promise<void> {}
