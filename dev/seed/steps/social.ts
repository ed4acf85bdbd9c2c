import type { SeedContext } from '../context';

/** Creates follows and connections. */
export async function seedSocial(context: SeedContext): Promise<void> {}
