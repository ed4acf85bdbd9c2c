import {
  attachProjectItem,
  confirmCredit,
  createApplication,
  createCastingCall,
  createPost,
  createProject,
  getProfile,
  getProject,
  importScreenplay,
  setApplicantStages,
  setBudgetTarget,
} from '@/lib/api/generated/sdk.gen';
import type { AttachmentType, Project } from '@/lib/api/generated/types.gen';

import { CITY_IDS } from '../../scripts/support/registration';
import { CONFIRM } from '../content/orders';
import { PROJECTS, type SeedProject } from '../content/projects';
import type { SeedContext } from '../context';
import { placeSeedOrder } from '../order-placement';
import type { Handle } from '../people';
import { listLiveItems } from './orders';

/** Long enough ago for a hire to be announced, and recent enough for requests to be open. */
const PROJECT_AGE = { hours: 2 };

type CreatedProject = SeedProject & { project: Project };

async function attachItem(
  context: SeedContext,
  { owner, project }: CreatedProject,
  item: { id: string; itemType: AttachmentType; breakdownName?: string },
): Promise<void> {
  const { id: itemId, ...body } = item;
  await attachProjectItem({
    client: context.getUser(owner).client,
    path: { projectId: project.id, itemId },
    body,
  });
}

async function createSeedProject(context: SeedContext, seed: SeedProject): Promise<CreatedProject> {
  const { client } = context.getUser(seed.owner);
  const [startDate, endDate] = seed.shootDays?.map(context.getDateFromToday) ?? [];
  const coverKey = await context.uploadMedia(seed.owner, seed.cover);
  const body = { ...seed.details, cityId: CITY_IDS.losAngeles, coverKey, startDate, endDate };
  const { data: project } = await createProject({ client, body });
  const path = { projectId: project.id };
  if (seed.screenplay) {
    await importScreenplay({ client, path, body: { file: new File([seed.screenplay], 'script.fountain') } });
  }
  await setBudgetTarget({ client, path, body: { targetMinor: seed.targetMinor ?? null } });
  return { ...seed, project };
}

async function placeOrders(context: SeedContext, seed: CreatedProject): Promise<void> {
  const items = await listLiveItems(context);
  for (const { title, locationName, steps } of seed.orders ?? []) {
    const item = items.find((candidate) => candidate.title === title);
    // A seed of selected steps may lack the item.
    if (!item) continue;
    const startsInDays = steps.includes(CONFIRM) ? 0 : (seed.shootDays?.[0] ?? 0) + 1;
    const { id } = await placeSeedOrder(context, item, { buyer: seed.owner, startsInDays, steps });
    await attachItem(context, seed, { id, itemType: 'order', breakdownName: locationName });
  }
}

/** Does nothing when a seed without the videos step left no demo reel. */
async function hireActor(
  context: SeedContext,
  owner: Handle,
  actor: Handle,
  castingCallId: string,
): Promise<void> {
  const { client } = context.getUser(actor);
  const { data: profile } = await getProfile({ client, path: { userId: await context.getUserId(actor) } });
  if (!profile.demoReel) return;
  const path = { castingCallId };
  const { data: application } = await createApplication({ client, path, body: {} });
  const body = { changes: [{ applicationId: application.id, stage: 'hired' as const }] };
  await setApplicantStages({ client: context.getUser(owner).client, path, body });
}

async function publishCalls(context: SeedContext, seed: CreatedProject): Promise<void> {
  const { logline, productionType, startDate, endDate } = seed.project;
  for (const { dayRateMinor, daysToDeadline, characterName, hire, ...fields } of seed.calls ?? []) {
    const { data: call } = await createCastingCall({
      client: context.getUser(seed.owner).client,
      body: {
        ...fields,
        description: logline,
        productionType: productionType ?? 'other',
        cityId: CITY_IDS.losAngeles,
        deadline: context.getDateFromToday(daysToDeadline),
        pay: { amountMinor: dayRateMinor, unit: 'day' },
        shootStartDate: startDate,
        shootEndDate: endDate,
      },
    });
    await attachItem(context, seed, { id: call.id, itemType: 'casting_call', breakdownName: characterName });
    if (hire) await hireActor(context, seed.owner, hire, call.id);
  }
}

async function publishPosts(context: SeedContext, seed: CreatedProject): Promise<void> {
  const { client } = context.getUser(seed.owner);
  for (const { caption, photo } of seed.posts ?? []) {
    const mediaKeys = [await context.uploadMedia(seed.owner, photo)];
    const { data: post } = await createPost({ client, body: { kind: 'post', caption, mediaKeys } });
    await attachItem(context, seed, { id: post.id, itemType: 'post' });
  }
}

async function confirmCredits(context: SeedContext, seed: CreatedProject): Promise<void> {
  const owner = context.getUser(seed.owner);
  const { data } = await getProject({ client: owner.client, path: { projectId: seed.project.id } });
  for (const { id, role, user } of data.credits) {
    const handle = seed.confirmedHandles?.find((candidate) => candidate === user.handle);
    for (const { client } of handle ? [owner, context.getUser(handle)] : []) {
      await confirmCredit({ client, path: { creditId: id }, body: { role } });
    }
  }
}

/** Creates projects with their scripts, bookings, calls, posts and credits. */
export async function seedProjects(context: SeedContext): Promise<void> {
  await context.setTimeAgo(PROJECT_AGE);
  const projects: CreatedProject[] = [];
  for (const seed of PROJECTS) {
    const project = await createSeedProject(context, seed);
    await placeOrders(context, project);
    await publishCalls(context, project);
    await publishPosts(context, project);
    projects.push(project);
  }
  await context.setTimeAgo({ hours: 1 });
  for (const project of projects) await confirmCredits(context, project);
}
