import type { SeedContext } from '../context';

/** Creates projects. */
export async function seedProjects(context: SeedContext): Promise<void> {}
