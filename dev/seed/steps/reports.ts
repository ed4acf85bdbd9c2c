import {
  blockUser,
  createComment,
  createPost,
  createReport,
  decideReportCase,
  listReportCases,
} from '@/lib/api/generated/sdk.gen';
import type { CreateReportRequest, ReportAction } from '@/lib/api/generated/types.gen';

import { createUser, type TestUser } from '../../scripts/support/registration';
import { getAccountDetails, type SeedContext } from '../context';
import type { Handle } from '../people';

// These two are not in PEOPLE, so that no other step gives them followers or content.
const REPORTED_HANDLE = 'starcast.talent' as Handle;
export const SUSPENDED_HANDLE = 'fast.followers' as Handle;

function createReportedUser(context: SeedContext, handle: Handle, displayName: string): Promise<TestUser> {
  return createUser(context.apiUrl, { ...getAccountDetails(handle), displayName, role: 'Creator' });
}

async function publishPost({ client }: TestUser, caption: string, mediaKeys: string[] = []): Promise<string> {
  return (await createPost({ client, body: { kind: 'post', caption, mediaKeys } })).data.id;
}

async function sendReport(context: SeedContext, handle: Handle, body: CreateReportRequest): Promise<void> {
  await createReport({ client: context.getUser(handle).client, body });
}

async function reportAndDecide(
  context: SeedContext,
  postId: string,
  action: ReportAction,
  note: string,
): Promise<void> {
  await sendReport(context, 'tobi', { subjectType: 'post', subjectId: postId, reason: 'spam' });
  const { client } = context.getUser('dana.mod');
  const { id } = (await listReportCases({ client })).data.items.find(
    ({ subjectId }) => subjectId === postId,
  )!;
  await decideReportCase({ client, path: { caseId: id }, body: { action, note } });
}

/** Creates decided and open reports for the Admin Queue, and a suspended account. */
export async function seedReports(context: SeedContext): Promise<void> {
  await context.setTimeAgo({ days: 5 });
  const spammer = await createReportedUser(context, SUSPENDED_HANDLE, 'Fast Followers');
  const advertId = await publishPost(spammer, '10,000 real followers for $19. Message us today!');
  await reportAndDecide(context, advertId, 'suspend', 'Selling followers breaks the rule against spam.');

  await context.setTimeAgo({ days: 4 });
  const agency = await createReportedUser(context, REPORTED_HANDLE, 'Starcast Talent');
  const offerId = await publishPost(agency, 'Guaranteed roles when you buy our headshot package.');
  await reportAndDecide(context, offerId, 'remove', 'Nobody can sell a guaranteed role.');

  await context.setTimeAgo({ hours: 26 });
  const photoKey = await context.uploadMedia(REPORTED_HANDLE, 'sets/fashion-shoot-in-studio.jpg');
  const caption =
    'Casting leads for a streaming series! No experience needed. Pay the $75 registration fee to hold your slot.';
  const post = { subjectType: 'post', subjectId: await publishPost(agency, caption, [photoKey]) } as const;
  const comment = await createComment({
    client: agency.client,
    path: { postId: post.subjectId },
    body: { text: "Anyone calling this a scam is a talentless nobody. I'll make sure you never work again." },
  });
  await sendReport(context, 'meher', {
    ...post,
    reason: 'scam',
    details: 'They asked me to pay by gift card.',
  });
  await sendReport(context, 'ananya.rao', { ...post, reason: 'scam' });
  await sendReport(context, 'lena.dp', {
    ...post,
    reason: 'copyright',
    details: 'That photo is from my shoot.',
  });

  await context.setTimeAgo({ hours: 9 });
  await sendReport(context, 'jade.moves', {
    subjectType: 'comment',
    subjectId: comment.data.id,
    reason: 'harassment',
  });
  await context.setTimeAgo({ hours: 2 });
  await sendReport(context, 'northlight', {
    subjectType: 'user',
    subjectId: agency.id,
    reason: 'impersonation',
    details: 'They tell actors that they cast for us. They do not.',
  });
  await blockUser({ client: context.getUser('meher').client, path: { userId: agency.id } });
}
