import type { Decision } from '@/components/moderation/decision-sheet';
import { restoreUser, type UserSummary } from '@/lib/api/generated';

type SubmitNote = Decision['submit'];

export function createSuspension({ displayName }: UserSummary, submit: SubmitNote): Decision {
  return {
    label: 'Suspend',
    variant: 'danger',
    title: `Suspend ${displayName}?`,
    message:
      'Their profile and content are hidden, and their unpaid orders are cancelled. They can still finish paid orders and withdraw. They read your note.',
    isNoteRequired: true,
    successMessage: `${displayName} is suspended.`,
    submit,
  };
}

export function createRestoration({ id, displayName }: UserSummary): Decision {
  return {
    label: 'Restore',
    variant: 'primary',
    title: `Restore ${displayName}?`,
    message: 'Their profile and content come back, except what was removed. They read your note.',
    isNoteRequired: true,
    successMessage: `${displayName} is restored.`,
    submit: (note) => restoreUser({ path: { userId: id }, body: { note } }),
  };
}

export function createBadgeRevocation({ displayName }: UserSummary, submit: SubmitNote): Decision {
  return {
    label: 'Revoke badge',
    title: `Revoke ${displayName}'s badge?`,
    message: 'They read your note, and can request verification again.',
    isNoteRequired: true,
    successMessage: 'Badge revoked.',
    submit,
  };
}
