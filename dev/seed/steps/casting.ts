import type { SeedContext } from '../context';

/** Creates casting calls and applications. */
export async function seedCasting(context: SeedContext): Promise<void> {}
