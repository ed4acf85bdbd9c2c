import { InlineVerifiedBadge } from '@/components/ui/badge';
import { ListRow } from '@/components/ui/list-row';
import { Photo } from '@/components/ui/photo';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { Credit } from '@/lib/api/generated';

/** Opens the project, unless it is private. */
export function CreditRow({ credit: { role, project, owner, createdAt } }: { credit: Credit }) {
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={`${role} · ${project?.title ?? 'Private project'}`}
      subtitle={`${new Date(createdAt).getFullYear()} · ${owner.displayName}`}
      subtitleSuffix={owner.verified && <InlineVerifiedBadge />}
      leading={
        <Photo
          photo={project?.cover}
          variant="thumbnail"
          fallbackIcon={project ? 'film-outline' : 'lock-closed-outline'}
          className="h-11 w-11 rounded-input"
        />
      }
      onPress={project ? () => navigation.push('ProjectDetail', { projectId: project.id }) : undefined}
      className="px-0"
    />
  );
}
