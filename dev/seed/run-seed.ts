import { createSeedContext, type SeedContext } from './context';
import { seedCasting } from './steps/casting';
import { seedChat } from './steps/chat';
import { seedGroups } from './steps/groups';
import { seedListings } from './steps/listings';
import { seedLocations } from './steps/locations';
import { seedNotifications } from './steps/notifications';
import { seedOrders } from './steps/orders';
import { seedPeople } from './steps/people';
import { seedPosts } from './steps/posts';
import { seedProjects } from './steps/projects';
import { seedPromotions } from './steps/promotions';
import { seedReports } from './steps/reports';
import { seedSocial } from './steps/social';
import { seedVerification } from './steps/verification';
import { seedVideos } from './steps/videos';
import { seedWallet } from './steps/wallet';

/** In running order: a step can use whatever the steps above it created. */
const SEED_STEPS: Record<string, (context: SeedContext) => Promise<void>> = {
  people: seedPeople,
  social: seedSocial,
  posts: seedPosts,
  videos: seedVideos,
  groups: seedGroups,
  verification: seedVerification,
  wallet: seedWallet,
  listings: seedListings,
  locations: seedLocations,
  orders: seedOrders,
  casting: seedCasting,
  chat: seedChat,
  promotions: seedPromotions,
  projects: seedProjects,
  reports: seedReports,
  notifications: seedNotifications,
};

export const SEED_STEP_NAMES = Object.keys(SEED_STEPS);

/** Fills the empty database of the development server at `apiUrl` through its API. */
export async function runSeed(apiUrl: string, stepNames: readonly string[] = SEED_STEP_NAMES): Promise<void> {
  const context = createSeedContext(apiUrl);
  for (const [name, runStep] of Object.entries(SEED_STEPS)) {
    if (!stepNames.includes(name)) continue;
    const startTime = Date.now();
    await runStep(context);
    await context.setTimeAgo({ seconds: 0 });
    console.log(`Seeded ${name} in ${((Date.now() - startTime) / 1000).toFixed(1)} s`);
  }
}
