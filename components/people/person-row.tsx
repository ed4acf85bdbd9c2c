import type { ReactNode } from 'react';

import { UserRow } from '@/components/user-row';
import type { Person } from '@/lib/api/generated';

import { FollowButton } from './follow-button';

type PersonRowProps = {
  person: Person;
  /** Replaces the Follow button. */
  trailing?: ReactNode;
};

export function PersonRow({ person, trailing }: PersonRowProps) {
  return (
    <UserRow
      user={person}
      subtitle={`${person.disciplines[0] ?? person.role} · ${person.city}`}
      avatarSize={48}
      trailing={trailing ?? <FollowButton key={person.id} user={person} />}
    />
  );
}
