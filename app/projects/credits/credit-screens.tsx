import { useInfiniteQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { PaginatedList } from '@/components/paginated-list';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { SkeletonRows, SkeletonThumbnailCards } from '@/components/ui/skeleton';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import {
  listOwnCreditsInfiniteOptions,
  listUserCreditsInfiniteOptions,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { cursorPagination } from '@/lib/query/pagination';

import { CreditCard } from './credit-card';
import { CreditRow } from './credit-row';

export function OwnCreditList() {
  const navigation = useAppNavigation();
  const creditsQuery = useInfiniteQuery({
    ...listOwnCreditsInfiniteOptions(),
    ...cursorPagination,
    staleTime: 0,
  });
  return (
    <PaginatedList
      query={creditsQuery}
      header={<View className="h-2" />}
      renderItem={(credit) => <CreditCard credit={credit} />}
      gutter={16}
      gap={12}
      skeleton={<SkeletonThumbnailCards />}
      emptyState={
        <EmptyState
          artwork="casting"
          title="No credits yet"
          message="A hire or a completed order on a project earns a credit. It shows on the profile once both sides confirm it."
          action={{ label: 'Browse auditions', onPress: () => navigation.push('Auditions') }}
        />
      }
    />
  );
}

export function OwnCreditsScreen() {
  return (
    <Screen title="Credits">
      <OwnCreditList />
    </Screen>
  );
}

export function UserCreditsScreen({ route }: ScreenProps<'UserCredits'>) {
  const path = { userId: route.params.userId };
  const creditsQuery = useInfiniteQuery({ ...listUserCreditsInfiniteOptions({ path }), ...cursorPagination });
  return (
    <Screen title="Confirmed credits">
      <PaginatedList
        query={creditsQuery}
        renderItem={(credit) => <CreditRow credit={credit} />}
        gutter={16}
        skeleton={<SkeletonRows />}
        emptyState={<EmptyState icon="ribbon-outline" title="No confirmed credits yet" />}
      />
    </Screen>
  );
}
