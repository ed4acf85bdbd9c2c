import { useInfiniteQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { CaseCard } from '@/components/moderation/case-card';
import { CasePhotos } from '@/components/moderation/case-photos';
import { DecisionButtons } from '@/components/moderation/decision-buttons';
import { QueueList } from '@/components/moderation/queue-list';
import { StatusPill, Tag } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { VideoPlayer } from '@/components/video/video-player';
import type { ReportCase, ReportSnapshot } from '@/lib/api/generated';
import { listReportCasesInfiniteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { pluralize } from '@/lib/format/counts';
import { formatDateTime } from '@/lib/format/dates';
import { cursorPagination } from '@/lib/query/pagination';

import { HistoryNote } from './history-note';
import { REASON_LABELS, SUBJECT_LABELS } from './labels';
import { listReportDecisions } from './report-decisions';

function SnapshotContent({ snapshot, isEdit }: { snapshot: ReportSnapshot; isEdit: boolean }) {
  const { title, text, media, createdAt } = snapshot;
  const video = media.find(({ kind }) => kind === 'video');
  return (
    <View className="gap-2 rounded-input bg-surface-muted p-3">
      <Text variant="overline" tone="muted">
        {isEdit ? `Edited, and reported ${formatDateTime(createdAt)}` : 'As reported'}
      </Text>
      {title ? <Text weight="bold">{title}</Text> : null}
      {text ? <Text selectable>{text}</Text> : null}
      {video && <VideoPlayer key={video.key} video={video} className="rounded-input" />}
      <CasePhotos photos={media.filter(({ kind }) => kind === 'image')} />
    </View>
  );
}

function ReportSummary({ reasons, reports }: Pick<ReportCase, 'reasons' | 'reports'>) {
  return (
    <View className="gap-1">
      <Text weight="semibold">
        {reasons.map(({ reason, reportCount }) => `${REASON_LABELS[reason]} (${reportCount})`).join(' · ')}
      </Text>
      {reports.map(({ reporterHandle, reason, details }) => (
        <Text key={reporterHandle} variant="secondary" tone="muted">
          {`@${reporterHandle}: ${details ? `“${details}”` : REASON_LABELS[reason]}`}
        </Text>
      ))}
    </View>
  );
}

function ReportCaseCard({ reportCase }: { reportCase: ReportCase }) {
  const { subjectType, author, authorHistory, snapshots, reasons, reports, createdAt } = reportCase;
  const totalCount = reasons.reduce((sum, { reportCount }) => sum + reportCount, 0);
  const badges = (
    <>
      <Tag label={SUBJECT_LABELS[subjectType]} />
      <StatusPill label={pluralize(totalCount, 'report')} icon="flag" tone="danger" />
      {authorHistory?.status === 'suspended' && <StatusPill label="Author suspended" tone="muted" />}
    </>
  );
  return (
    <CaseCard user={author} openedAt={createdAt} badges={badges}>
      {authorHistory && <HistoryNote history={authorHistory} />}
      {snapshots.map((snapshot, index) => (
        <SnapshotContent key={snapshot.id} snapshot={snapshot} isEdit={index > 0} />
      ))}
      <ReportSummary reasons={reasons} reports={reports} />
      <DecisionButtons decisions={listReportDecisions(reportCase)} />
    </CaseCard>
  );
}

export function ReportQueue() {
  const casesQuery = useInfiniteQuery({ ...listReportCasesInfiniteOptions(), ...cursorPagination });
  return (
    <QueueList
      query={casesQuery}
      renderItem={(reportCase) => <ReportCaseCard reportCase={reportCase} />}
      emptyMessage="Reported profiles and content appear here."
    />
  );
}
