import type { SeedContext } from '../context';

/** Creates orders, disputes and reviews. */
export async function seedOrders(context: SeedContext): Promise<void> {}
