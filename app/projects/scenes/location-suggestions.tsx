import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { hasQueryFailed } from '@/components/query-error-state';
import { Photo } from '@/components/ui/photo';
import { Pressable } from '@/components/ui/pressable';
import { TextAction } from '@/components/ui/section';
import { SkeletonGrid } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrency } from '@/hooks/use-config';
import type { LocationSummary, Project } from '@/lib/api/generated';
import { listLocationSuggestionsOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { formatMoney } from '@/lib/format/money';

import { getShootDates } from '../project-labels';
import type { SceneGroup } from './scene-groups';

const PHOTO_ASPECT_RATIO = 1.65;

type GroupProps = { project: Project; group: SceneGroup };

function SuggestionTile({ project, group, location }: GroupProps & { location: LocationSummary }) {
  const navigation = useAppNavigation();
  const rate = formatMoney(location.priceMinor, useCurrency(), { omitsZeroFraction: true });
  const dates = getShootDates(project);
  const link = { linkedProjectId: project.id, breakdownName: group.locationName };
  return (
    <Pressable
      onPress={() => navigation.push('LocationDetail', { locationId: location.id, ...dates, ...link })}
      className="w-1/2 px-1.5"
    >
      <Photo
        photo={location.coverPhoto}
        variant="thumbnail"
        aspectRatio={PHOTO_ASPECT_RATIO}
        className="rounded-input"
      />
      <Text variant="label" numberOfLines={1} className="mt-1.5">
        {location.title}
      </Text>
      <Text variant="caption" tone="muted" numberOfLines={1}>
        {`${rate} / day · ${dates ? 'Available' : location.city}`}
      </Text>
    </Pressable>
  );
}

function SuggestionNotice({
  message,
  action,
}: {
  message: string;
  action?: { label: string; onPress: () => void };
}) {
  return (
    <View className="flex-row items-center gap-3">
      <Text variant="secondary" tone="muted" className="flex-1">
        {message}
      </Text>
      {action && <TextAction {...action} />}
    </View>
  );
}

/** Each group fetches its own suggestions as it scrolls into view, so a long script opens at once. */
export function LocationSuggestions({ project, group, maxCount }: GroupProps & { maxCount?: number }) {
  const suggestionsQuery = useQuery(
    listLocationSuggestionsOptions({ path: { projectId: project.id }, query: { heading: group.title } }),
  );
  const locations = suggestionsQuery.data?.items.slice(0, maxCount);

  if (!locations && hasQueryFailed(suggestionsQuery)) {
    const retryAction = { label: 'Retry', onPress: () => void suggestionsQuery.refetch() };
    return <SuggestionNotice message="Suggestions didn't load." action={retryAction} />;
  }
  if (!locations) return <SkeletonGrid count={2} aspectRatio={PHOTO_ASPECT_RATIO} hasCaptions className="" />;
  if (locations.length === 0) {
    const area = project.city ? ` near ${project.city}` : '';
    const availability = getShootDates(project) ? ' is free on your dates' : ' is listed yet';
    return <SuggestionNotice message={`No matching location${area}${availability}.`} />;
  }
  return (
    <View className="-mx-1.5 flex-row flex-wrap gap-y-3">
      {locations.map((location) => (
        <SuggestionTile key={location.id} project={project} group={group} location={location} />
      ))}
    </View>
  );
}
