import type { ErrorMessages } from './types';

export const groupsErrorMessages: ErrorMessages = {
  group_membership_required: 'Only members of this group can do that.',
  group_owner_required: "Only the group's owner can do that.",
  group_owner_cannot_leave: 'Make another member the owner, or delete the group, before you leave.',
  group_cannot_become_public: "A private group can't be made public.",
};
