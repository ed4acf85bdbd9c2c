import type { TimelineStep } from '@/components/ui/timeline';
import type { Application } from '@/lib/api/generated';
import { formatDateTime } from '@/lib/format/dates';

import { APPLICATION_STATUS_LABELS } from '../casting-labels';

function createStep(
  title: string,
  timestamp: string | null,
  state: TimelineStep['state'] = 'done',
): TimelineStep {
  return timestamp ? { title, detail: formatDateTime(timestamp), state } : { title, state: 'upcoming' };
}

/** Lists what has happened, followed by the ending or by the steps that can still come. */
export function listApplicationSteps(application: Application): TimelineStep[] {
  const { status, decidedAt, castingCall } = application;
  const steps = [
    createStep('Submitted', application.createdAt),
    createStep('Viewed', application.viewedAt),
    createStep('Shortlisted', application.shortlistedAt),
  ];
  const pastSteps = steps.filter(({ state }) => state === 'done');
  if (decidedAt) {
    const state = status === 'hired' ? 'done' : 'failed';
    return [...pastSteps, createStep(APPLICATION_STATUS_LABELS[status].label, decidedAt, state)];
  }
  if (castingCall.closedAt) return [...pastSteps, createStep('Call closed', castingCall.closedAt, 'failed')];
  return [...steps, createStep('Decision', null)];
}
