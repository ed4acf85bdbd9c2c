import type { SeedContext } from '../context';

/** Creates threads and messages. */
export async function seedChat(context: SeedContext): Promise<void> {}
