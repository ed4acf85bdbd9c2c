import type { SeedContext } from '../context';

/** Creates reels, stories and demo reels. */
export async function seedVideos(context: SeedContext): Promise<void> {}
