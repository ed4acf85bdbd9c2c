import type { Decision } from '@/components/moderation/decision-sheet';
import { decideReportCase, type ReportAction, type ReportCase } from '@/lib/api/generated';

import { SUBJECT_LABELS } from './labels';
import { createBadgeRevocation, createSuspension } from './user-decisions';

/** Returns the decisions that apply to the case's subject and to its author's present standing. */
export function listReportDecisions({ id, subjectType, author, authorHistory }: ReportCase): Decision[] {
  const createSubmit =
    (action: ReportAction): Decision['submit'] =>
    (note) =>
      decideReportCase({ path: { caseId: id }, body: { action, note } });
  const subjectName = SUBJECT_LABELS[subjectType].toLowerCase();
  const isProfile = subjectType === 'user';

  const decisions: Decision[] = [
    {
      label: 'Dismiss',
      title: 'Dismiss this case?',
      message: "Nothing is removed, and the author isn't told. Your note goes in the audit log.",
      successMessage: 'Case dismissed.',
      submit: createSubmit('dismiss'),
    },
    {
      label: 'Remove',
      variant: 'danger',
      title: isProfile ? "Remove this profile's photo and details?" : `Remove this ${subjectName}?`,
      message: author ? "This can't be undone. The author reads your note." : "This can't be undone.",
      isNoteRequired: true,
      successMessage: 'Removed.',
      submit: createSubmit('remove'),
    },
  ];
  if (author?.verified) decisions.push(createBadgeRevocation(author, createSubmit('revoke_verification')));
  if (author && authorHistory?.status === 'active') {
    const suspension = createSuspension(author, createSubmit('suspend'));
    decisions.push(isProfile ? suspension : { ...suspension, label: 'Remove and suspend' });
  }
  return decisions;
}
