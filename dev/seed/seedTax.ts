// SKELETON
import type { SeedContext } from './SeedContext';

export async function seedTax(_context: SeedContext): Promise<void> {}
