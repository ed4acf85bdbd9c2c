import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { UserRow } from '@/components/user-row';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { UserSummary } from '@/lib/api/generated';
import { formatDateTime } from '@/lib/format/dates';

/** A party to a case. The row opens their moderation history. */
export function CaseUserRow({ user }: { user: UserSummary }) {
  const navigation = useAppNavigation();
  return (
    <UserRow
      user={user}
      subtitle={`@${user.handle} · ${user.role}`}
      className=""
      onPress={() => navigation.push('UserHistory', { userId: user.id })}
    />
  );
}

type CaseCardProps = {
  /** The author or applicant. */
  user?: UserSummary | null;
  openedAt: string;
  /** StatusPills for the kind or urgency of the case. */
  badges?: ReactNode;
  /** The content under review, followed by DecisionButtons. */
  children: ReactNode;
};

/** One case of the Admin Queue. */
export function CaseCard({ user, openedAt, badges, children }: CaseCardProps) {
  return (
    <Card className="gap-3" testID="case-card">
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap gap-1.5">{badges}</View>
        <Text variant="secondary" tone="muted">
          {formatDateTime(openedAt)}
        </Text>
      </View>
      {user && <CaseUserRow user={user} />}
      {children}
    </Card>
  );
}
