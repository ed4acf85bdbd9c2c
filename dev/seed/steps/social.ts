import { acceptConnectionRequest, followUser, requestConnection } from '@/lib/api/generated/sdk.gen';

import { mapConcurrently, type SeedContext } from '../context';
import { ESTABLISHED_HANDLES, type Handle } from '../people';

type HandlePair = [source: Handle, target: Handle];

/** Everyone follows these, so that each test login's feed opens with the same strong posts. */
const POPULAR_HANDLES: Handle[] = ['meher', 'northlight', 'lena.dp', 'kenji'];

const CONNECTIONS: HandlePair[] = [
  ['meher', 'kenji'],
  ['meher', 'lena.dp'],
  ['meher', 'ananya.rao'],
  ['meher', 'jade.moves'],
  ['lena.dp', 'kenji'],
  ['lena.dp', 'tobi'],
  ['lena.dp', 'mateo.luz'],
  ['northlight', 'kenji'],
  ['northlight', 'walt'],
  ['tobi', 'mateo.luz'],
  ['nila.menon', 'rohan.cuts'],
  ['imogen.hart', 'oliver.grant'],
  ['farah.costume', 'monsoon.studios'],
];

const PENDING_REQUESTS: HandlePair[] = [
  ['oliver.grant', 'meher'],
  ['arjun.mehta', 'meher'],
  ['marcus.bell', 'kenji'],
  ['zoe.laurent', 'lena.dp'],
];

/** Each person also follows three in five of the others, which leaves some to suggest. */
function listFollows(): HandlePair[] {
  return ESTABLISHED_HANDLES.flatMap((source, sourceIndex) =>
    ESTABLISHED_HANDLES.filter(
      (target, index) =>
        target !== source && (POPULAR_HANDLES.includes(target) || (sourceIndex * 2 + index) % 5 < 3),
    ).map((target): HandlePair => [source, target]),
  );
}

/** Creates follows, connections and pending connection requests. */
export async function seedSocial(context: SeedContext): Promise<void> {
  const createRequest = async (source: Handle, target: Handle) => ({
    client: context.getUser(source).client,
    path: { userId: await context.getUserId(target) },
  });

  await context.setTimeAgo({ hours: 5 });
  await mapConcurrently(PENDING_REQUESTS, async (pair) => requestConnection(await createRequest(...pair)));

  await context.setTimeAgo({ days: 60 });
  await mapConcurrently(listFollows(), async (pair) => followUser(await createRequest(...pair)));
  await mapConcurrently(CONNECTIONS, async ([source, target]) => {
    await requestConnection(await createRequest(source, target));
    await acceptConnectionRequest(await createRequest(target, source));
  });
}
