import type { SeedContext } from '../context';

/** Creates verification requests and their decisions. */
export async function seedVerification(context: SeedContext): Promise<void> {}
