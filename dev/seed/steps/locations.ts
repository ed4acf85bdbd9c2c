import type { SeedContext } from '../context';

/** Creates shooting locations. */
export async function seedLocations(context: SeedContext): Promise<void> {}
