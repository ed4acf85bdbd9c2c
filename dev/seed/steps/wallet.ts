import type { SeedContext } from '../context';

/** Creates top-ups and withdrawals. */
export async function seedWallet(context: SeedContext): Promise<void> {}
