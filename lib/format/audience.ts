import type { UserRole } from '@/lib/api/generated';

/** Returns text such as "Crew, Director in London" or "Everyone". */
export function formatAudience({ roles, city }: { roles: UserRole[]; city: string | null }): string {
  const people = roles.length > 0 ? roles.join(', ') : 'Everyone';
  return city === null ? people : `${people} in ${city}`;
}
