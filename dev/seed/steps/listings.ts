import type { SeedContext } from '../context';

/** Creates gear and service listings. */
export async function seedListings(context: SeedContext): Promise<void> {}
