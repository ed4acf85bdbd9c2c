import type { SeedContext } from '../context';

/** Creates groups with their members and posts. */
export async function seedGroups(context: SeedContext): Promise<void> {}
