import { ScrollView, View } from 'react-native';

import { listPersonLabels } from '@/components/people/person-description';
import { StatusPill, TagList } from '@/components/ui/badge';
import { Note } from '@/components/ui/banner';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { UserRow } from '@/components/user-row';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { Applicant } from '@/lib/api/generated';

import { STAGE_LABELS } from '../casting-labels';
import { describeApplicant } from './applicant-tile';

const MAX_LABEL_COUNT = 3;

/** Who the applicant is and what they wrote. Its height is fixed, so the video stays still between applicants. */
export function ApplicantPanel({ applicant, onEditNote }: { applicant: Applicant; onEditNote: () => void }) {
  const navigation = useAppNavigation();
  const { person, note, privateNote } = applicant;
  return (
    <View className="h-48 gap-2 pt-3">
      <UserRow
        user={person}
        subtitle={describeApplicant(person)}
        className="px-4"
        trailing={
          <>
            <IconButton icon="create-outline" accessibilityLabel="Edit private note" onPress={onEditNote} />
            <IconButton
              icon="chatbubble-outline"
              accessibilityLabel={`Message ${person.displayName}`}
              onPress={() => navigation.navigate('Thread', { userId: person.id })}
            />
          </>
        }
      />
      <ScrollView key={applicant.id}>
        <View className="gap-2 px-4 pb-3">
          <TagList labels={listPersonLabels(person).slice(0, MAX_LABEL_COUNT)}>
            <StatusPill {...STAGE_LABELS[applicant.stage]} />
          </TagList>
          {privateNote !== '' && <Note icon="lock-closed" tone="accent" message={privateNote} />}
          {note !== '' && (
            <Text variant="label" weight="regular">
              {note}
            </Text>
          )}
        </View>
      </ScrollView>
    </View>
  );
}
