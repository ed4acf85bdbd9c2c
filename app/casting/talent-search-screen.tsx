import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { showErrorToast } from '@/components/error-toast';
import { PaginatedList } from '@/components/paginated-list';
import { PeopleResults } from '@/components/people/people-results';
import { Button } from '@/components/ui/button';
import { DebouncedSearchField } from '@/components/ui/debounced-search-field';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { SkeletonRows } from '@/components/ui/skeleton';
import { showToast } from '@/components/ui/toast';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrentUser } from '@/hooks/use-current-user';
import { hasErrorCode } from '@/lib/api/api-error';
import { type CastingCall, inviteToCastingCall, type Person } from '@/lib/api/generated';

import { CastingCallView } from './casting-call-view';
import { describeCallStatus } from './casting-labels';
import { useOwnCastingCallsQuery } from './casting-queries';

function OwnCallPicker({
  onSelect,
  onCreate,
}: {
  onSelect: (call: CastingCall) => void;
  onCreate: () => void;
}) {
  const callsQuery = useOwnCastingCallsQuery();
  return (
    <PaginatedList
      query={callsQuery}
      renderItem={(call) => (
        <ListRow
          icon="megaphone-outline"
          title={call.title}
          subtitle={`${call.city} · ${describeCallStatus(call).label}`}
          isDisabled={!call.isAcceptingApplications}
          hasChevron={false}
          onPress={() => onSelect(call)}
        />
      )}
      skeleton={<SkeletonRows count={4} />}
      emptyState={
        <EmptyState
          artwork="casting"
          title="No casting calls yet"
          message="Post a call, then invite people to it."
          action={{ label: 'Post a casting call', onPress: onCreate }}
        />
      }
    />
  );
}

function TalentSearch({ call }: { call?: CastingCall }) {
  const navigation = useAppNavigation();
  const currentUser = useCurrentUser();
  const [query, setQuery] = useState('');
  const [invitedIds, setInvitedIds] = useState<string[]>([]);
  const [picker, setPicker] = useState<{ person: Person; isOpen: boolean; opensEditor?: boolean }>();
  const closePicker = (opensEditor = false): void =>
    setPicker(picker && { ...picker, isOpen: false, opensEditor });

  const { mutate: invitePerson } = useMutation({
    mutationFn: ({ person, castingCallId }: { person: Person; castingCallId: string }) =>
      inviteToCastingCall({ path: { castingCallId, userId: person.id } }),
    onSuccess(_, { person }) {
      setInvitedIds((ids) => [...ids, person.id]);
      showToast(`${person.displayName} is invited to apply.`);
    },
    onError(error, { person }) {
      if (hasErrorCode(error, 'already_applied'))
        showToast(`${person.displayName} has already applied.`, { tone: 'info' });
      else showErrorToast(error);
    },
  });

  function handleCallSelect({ id: castingCallId }: CastingCall): void {
    closePicker();
    if (picker) invitePerson({ person: picker.person, castingCallId });
  }

  function renderActions(person: Person): ReactNode {
    if (person.id === currentUser.id) return undefined;
    const isInvited = call !== undefined && invitedIds.includes(person.id);
    return (
      <View className="flex-row gap-2">
        <Button
          label="Message"
          accessibilityLabel={`Message ${person.displayName}`}
          variant="secondary"
          size="medium"
          onPress={() => navigation.navigate('Thread', { userId: person.id })}
          className="flex-1"
        />
        <Button
          label={isInvited ? 'Invited' : 'Invite to apply'}
          accessibilityLabel={
            isInvited ? `${person.displayName} is invited` : `Invite ${person.displayName} to apply`
          }
          size="medium"
          isDisabled={isInvited}
          onPress={() =>
            call ? invitePerson({ person, castingCallId: call.id }) : setPicker({ person, isOpen: true })
          }
          className="flex-1"
        />
      </View>
    );
  }

  return (
    <Screen title="Talent search" subtitle={call && `For “${call.title}”`}>
      <DebouncedSearchField
        label="Search talent"
        placeholder="Names, skills, cities"
        query={query}
        onQueryChange={setQuery}
        className="mx-4"
      />
      <PeopleResults
        query={query}
        initialFilters={
          call
            ? { skills: call.skills, ageRange: { min: call.ageMin, max: call.ageMax } }
            : { role: 'Artist' }
        }
        renderActions={renderActions}
      />
      <Sheet
        isOpen={picker?.isOpen ?? false}
        title={`Invite ${picker?.person.displayName ?? ''} to`}
        onClose={() => closePicker()}
        onDismissed={() => picker?.opensEditor && navigation.navigate('CastingEditor')}
        isFullHeight
        isScrollable={false}
        className=""
      >
        <OwnCallPicker onSelect={handleCallSelect} onCreate={() => closePicker(true)} />
      </Sheet>
    </Screen>
  );
}

export function TalentSearchScreen({ route }: ScreenProps<'TalentSearch'>) {
  const castingCallId = route.params?.castingCallId;
  if (!castingCallId) return <TalentSearch />;
  return (
    <CastingCallView castingCallId={castingCallId}>{(call) => <TalentSearch call={call} />}</CastingCallView>
  );
}
