import type { SeedContext } from '../context';

/** Creates reports for the admin queue. */
export async function seedReports(context: SeedContext): Promise<void> {}
