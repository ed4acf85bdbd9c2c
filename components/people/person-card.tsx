import type { ReactNode } from 'react';

import { StatusPill, TagList } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { UserRow } from '@/components/user-row';
import type { Person } from '@/lib/api/generated';

import { FollowButton } from './follow-button';
import { describePerson, describePlayingAge, listPersonLabels } from './person-description';

const MAX_LABEL_COUNT = 3;

type PersonCardProps = {
  person: Person;
  /** A row of controls below the labels, which replaces the Follow button. */
  actions?: ReactNode;
};

export function PersonCard({ person, actions }: PersonCardProps) {
  const labels = listPersonLabels(person).slice(0, MAX_LABEL_COUNT);
  const playingAge = describePlayingAge(person.ageMin, person.ageMax);
  return (
    <Card className="gap-2.5">
      <UserRow
        user={person}
        subtitle={describePerson(person)}
        avatarSize={52}
        className=""
        trailing={actions ? undefined : <FollowButton key={person.id} user={person} className="" />}
      />
      {(labels.length > 0 || playingAge !== null) && (
        <TagList labels={labels}>
          {playingAge !== null && <StatusPill label={playingAge} tone="accent" />}
        </TagList>
      )}
      {actions}
    </Card>
  );
}
