import { decideVerificationRequest, requestVerification } from '@/lib/api/generated/sdk.gen';

import { mapConcurrently, type SeedContext } from '../context';
import type { Handle } from '../people';

type SeedRequest = { handle: Handle; statement: string; photoNames: string[] };

const VERIFIED_HANDLES: Handle[] = [
  'meher',
  'northlight',
  'tobi',
  'walt',
  'lena.dp',
  'kenji',
  'ananya.rao',
  'monsoon.studios',
  'imogen.hart',
  'oliver.grant',
  'farah.costume',
];

const REJECTED_REQUEST: SeedRequest = {
  handle: 'priya.talks',
  statement: 'I host a weekly podcast about film crews.',
  photoNames: ['sets/podcast-recording.jpg'],
};

const PENDING_REQUESTS: SeedRequest[] = [
  {
    handle: 'callum.sound',
    statement:
      'Production sound mixer since 2016. These are from my last two features, where I am on the call sheet.',
    photoNames: ['sets/sound-engineer-at-console.jpg', 'sets/crew-on-film-set.jpg'],
  },
  {
    handle: 'jade.moves',
    statement:
      'Dancer and choreographer. The first is from our spring tour, the second from a video I choreographed.',
    photoNames: ['sets/dancer-on-stage.jpg', 'sets/music-video-blue-haze.jpg'],
  },
  {
    handle: 'rohan.cuts',
    statement: 'I have edited three features and a series. This is my suite.',
    photoNames: ['sets/editor-in-edit-bay.jpg'],
  },
];

/** Returns the request's id. */
async function createRequest(
  context: SeedContext,
  { handle, statement, photoNames }: SeedRequest,
): Promise<string> {
  const evidenceKeys = await mapConcurrently(photoNames, (name) => context.uploadMedia(handle, name));
  const { client } = context.getUser(handle);
  const { data } = await requestVerification({ client, body: { statement, evidenceKeys } });
  return data.latestRequest!.id;
}

/** Creates verification requests and their decisions. */
export async function seedVerification(context: SeedContext): Promise<void> {
  async function createDecidedRequest(
    request: SeedRequest,
    isApproved: boolean,
    note: string,
  ): Promise<void> {
    const path = { requestId: await createRequest(context, request) };
    await decideVerificationRequest({
      client: context.getUser('dana.mod').client,
      path,
      body: { isApproved, note },
    });
  }

  await context.setTimeAgo({ days: 6 });
  await mapConcurrently(VERIFIED_HANDLES, (handle) => {
    const request = {
      handle,
      statement: 'From a recent shoot.',
      photoNames: ['sets/clapperboard-in-desert.jpg'],
    };
    return createDecidedRequest(request, true, 'Credits match the profile.');
  });
  await context.setTimeAgo({ days: 3 });
  await createDecidedRequest(
    REJECTED_REQUEST,
    false,
    "We couldn't find your name in the photo. Add a credit or an ID that shows it.",
  );
  for (const [index, request] of PENDING_REQUESTS.entries()) {
    await context.setTimeAgo({ hours: 30 - 11 * index });
    await createRequest(context, request);
  }
}
