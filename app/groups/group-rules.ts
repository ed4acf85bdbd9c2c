import type { Group } from '@/lib/api/generated';

export function isGroupMember({ membership }: Group): boolean {
  return membership === 'member' || membership === 'owner';
}

/** Whether the user may see the group's posts and members. */
export function canReadGroup(group: Group): boolean {
  return group.visibility === 'public' || isGroupMember(group);
}
