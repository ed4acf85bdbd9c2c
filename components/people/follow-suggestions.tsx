import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { hasQueryFailed } from '@/components/query-error-state';
import { Banner } from '@/components/ui/banner';
import { SectionHeader } from '@/components/ui/section';
import { SkeletonRows } from '@/components/ui/skeleton';
import { listFollowSuggestionsOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

import { PersonRow } from './person-row';

type FollowSuggestionsProps = { maxCount?: number; className?: string };

/** A titled section of full-width rows. It is absent when there is nobody to suggest. */
export function FollowSuggestions({ maxCount = 10, className }: FollowSuggestionsProps) {
  const suggestionsQuery = useQuery({ ...listFollowSuggestionsOptions(), meta: { persist: true } });
  const people = suggestionsQuery.data?.items.slice(0, maxCount);

  function renderRows(): ReactNode {
    if (people) return people.map((person) => <PersonRow key={person.id} person={person} />);
    if (!hasQueryFailed(suggestionsQuery)) return <SkeletonRows count={4} />;
    return (
      <Banner
        tone="warning"
        message="Suggestions didn't load."
        action={{ label: 'Retry', onPress: () => void suggestionsQuery.refetch() }}
        className="mx-4"
      />
    );
  }

  if (people?.length === 0) return null;
  return (
    <View className={className}>
      <SectionHeader title="Follow people" className="px-4 pb-2" />
      {renderRows()}
    </View>
  );
}
