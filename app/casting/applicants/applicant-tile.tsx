import { clsx } from 'clsx';
import { View } from 'react-native';

import { formatAgeRange } from '@/components/people/person-description';
import { OverlayBadge, StatusPill } from '@/components/ui/badge';
import { CheckMark } from '@/components/ui/choice';
import { Icon } from '@/components/ui/icon';
import { Photo } from '@/components/ui/photo';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { UserName } from '@/components/user-name';
import type { Applicant, Person } from '@/lib/api/generated';
import { formatDuration } from '@/lib/format/durations';

import { STAGE_LABELS } from '../casting-labels';

export const HEADSHOT_ASPECT_RATIO = 1.04;

/** "22–30 · Mumbai", with the role in place of a missing playing age. */
export function describeApplicant({ ageMin, ageMax, role, city }: Person): string {
  return `${ageMin === null ? role : formatAgeRange(ageMin, ageMax)} · ${city}`;
}

type ApplicantTileProps = {
  applicant: Applicant;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  onPress: () => void;
  onLongPress: () => void;
};

export function ApplicantTile({ applicant, isSelected, onPress, onLongPress }: ApplicantTileProps) {
  const { person, selfTape, demoReel } = applicant;
  const stageLabel = STAGE_LABELS[applicant.stage];
  const video = selfTape ?? demoReel;
  const duration = formatDuration(video?.durationMs ?? 0);
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={`${person.displayName}, ${describeApplicant(person)}, ${stageLabel.label}`}
      onPress={() => onPress()}
      onLongPress={() => onLongPress()}
      className={clsx(
        'overflow-hidden rounded-card border bg-surface',
        isSelected ? 'border-primary' : 'border-border',
      )}
    >
      <Photo photo={person.avatar ?? video} aspectRatio={HEADSHOT_ASPECT_RATIO} fallbackIcon="person-outline">
        <OverlayBadge
          icon={video ? 'play' : 'videocam-off'}
          label={video ? `${selfTape ? 'Self-tape · ' : ''}${duration}` : 'Reel deleted'}
          className="absolute bottom-2 left-2"
        />
        {isSelected !== undefined && (
          <View className="absolute right-2 top-2">
            <CheckMark isChecked={isSelected} />
          </View>
        )}
      </Photo>
      <View className="gap-0.5 p-2.5">
        <UserName user={person} badgeSize={13} />
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {describeApplicant(person)}
        </Text>
        <View className="mt-1 flex-row items-center gap-2">
          <StatusPill {...stageLabel} className="flex-1" />
          {applicant.privateNote !== '' && <Icon name="document-text-outline" size={16} tone="muted" />}
          {applicant.isViewed && applicant.stage === 'new' && (
            <Icon name="eye-outline" size={16} tone="muted" />
          )}
        </View>
      </View>
    </Pressable>
  );
}
