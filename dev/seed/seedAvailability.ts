// SKELETON
import type { SeedContext } from './SeedContext';

export async function seedAvailability(_context: SeedContext): Promise<void> {}
