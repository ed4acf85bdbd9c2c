import {
  closeCastingCall,
  createApplication,
  createCastingCall,
  getProfile,
  inviteToCastingCall,
  markApplicationViewed,
  setApplicantStages,
  setApplicationPrivateNote,
  withdrawApplication,
} from '@/lib/api/generated/sdk.gen';

import { CASTING_CALLS, type SeedApplication, type SeedCastingCall } from '../content/casting-calls';
import type { SeedContext } from '../context';

type CreatedCall = SeedCastingCall & { id: string };

async function createCall(context: SeedContext, call: SeedCastingCall): Promise<CreatedCall> {
  const { client } = context.getUser(call.creator);
  const [shootStartDate, shootEndDate] = call.shootDays?.map(context.getDateFromToday) ?? [];
  const deadline = context.getDateFromToday(call.deadlineDays);
  const { data } = await createCastingCall({
    client,
    body: { ...call.fields, deadline, shootStartDate, shootEndDate },
  });
  for (const invitee of call.invitees ?? []) {
    await inviteToCastingCall({
      client,
      path: { castingCallId: data.id, userId: await context.getUserId(invitee) },
    });
  }
  return { ...call, id: data.id };
}

/** Returns the application's id, or undefined when a seed without the videos step left no demo reel. */
async function submitApplication(
  context: SeedContext,
  castingCallId: string,
  { applicant, note, selfTape }: SeedApplication,
): Promise<string | undefined> {
  const { client } = context.getUser(applicant);
  const { data: profile } = await getProfile({
    client,
    path: { userId: await context.getUserId(applicant) },
  });
  if (!profile.demoReel) return undefined;
  const selfTapeKey = selfTape && (await context.uploadMedia(applicant, selfTape));
  return (await createApplication({ client, path: { castingCallId }, body: { note, selfTapeKey } })).data.id;
}

async function applyOutcome(
  context: SeedContext,
  call: CreatedCall,
  applicationId: string,
  { applicant, outcome, privateNote }: SeedApplication,
): Promise<void> {
  const { client } = context.getUser(call.creator);
  const path = { applicationId };
  if (!outcome) return;
  await markApplicationViewed({ client, path });
  if (privateNote) await setApplicationPrivateNote({ client, path, body: { privateNote } });
  if (outcome === 'withdrawn') {
    await withdrawApplication({ client: context.getUser(applicant).client, path });
  } else if (outcome !== 'viewed') {
    const body = { changes: [{ applicationId, stage: outcome }] };
    await setApplicantStages({ client, path: { castingCallId: call.id }, body });
  }
}

/** Creates casting calls and applications. */
export async function seedCasting(context: SeedContext): Promise<void> {
  for (const seedCall of CASTING_CALLS) {
    const publicationAgeHours = seedCall.ageDays * 24 + 2;
    await context.setTimeAgo({ hours: publicationAgeHours });
    const call = await createCall(context, seedCall);
    if (!call.applications) continue;

    await context.setTimeAgo({ hours: publicationAgeHours - 3 });
    const applicationsById = new Map<string, SeedApplication>();
    for (const application of call.applications) {
      const applicationId = await submitApplication(context, call.id, application);
      if (applicationId) applicationsById.set(applicationId, application);
    }

    await context.setTimeAgo({ hours: publicationAgeHours - 20 });
    for (const [applicationId, application] of applicationsById) {
      await applyOutcome(context, call, applicationId, application);
    }
    if (call.isClosed) {
      await closeCastingCall({
        client: context.getUser(call.creator).client,
        path: { castingCallId: call.id },
      });
    }
  }
}
