import { Note } from '@/components/ui/banner';
import type { UserHistory } from '@/lib/api/generated';
import { pluralize } from '@/lib/format/counts';
import { formatDate, toLocalDate } from '@/lib/format/dates';

/** One line with a user's join date and the decisions about them. */
export function HistoryNote({ history }: { history: UserHistory }) {
  const counts: [number, string][] = [
    [history.removalCount, 'removal'],
    [history.suspensionCount, 'suspension'],
    [history.rejectionCount, 'rejection'],
    [history.dismissalCount, 'dismissed report'],
  ];
  const decisions = counts.filter(([count]) => count > 0).map(([count, noun]) => pluralize(count, noun));
  const summary = decisions.join(' · ') || 'Nothing on record';
  return (
    <Note
      icon="time-outline"
      tone={history.removalCount + history.suspensionCount > 0 ? 'warning' : 'muted'}
      message={`Joined ${formatDate(toLocalDate(history.joinedAt))} · ${summary}`}
    />
  );
}
