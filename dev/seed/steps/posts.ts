import type { SeedContext } from '../context';

/** Creates text, photo and poll posts with their likes and comments. */
export async function seedPosts(context: SeedContext): Promise<void> {}
