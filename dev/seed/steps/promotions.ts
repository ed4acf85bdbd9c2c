import type { SeedContext } from '../context';

/** Creates promotions and ads. */
export async function seedPromotions(context: SeedContext): Promise<void> {}
