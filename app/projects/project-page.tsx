import { useInfiniteQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { CastingCallCard } from '@/app/casting/casting-call-card';
import type { PaginatedQuery } from '@/components/paginated-list';
import { PostGrid } from '@/components/posts/post-list';
import { Banner } from '@/components/ui/banner';
import type { SheetAction } from '@/components/ui/dialogs';
import { EmptyState } from '@/components/ui/empty-state';
import { useGoBack } from '@/components/ui/screen-header';
import { SectionHeader } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { UserRow } from '@/components/user-row';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useSafetyActions } from '@/hooks/use-safety-actions';
import type { Post, ProjectDetail } from '@/lib/api/generated';
import { listProjectPostsInfiniteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { invalidateOperations } from '@/lib/query/cache-updates';
import { cursorPagination } from '@/lib/query/pagination';

import { CreditCard } from './credits/credit-card';
import { ProjectLayout } from './project-layout';
import { isOwnProject } from './project-queries';

function TeamSection({ project: { owner, credits } }: { project: ProjectDetail }) {
  return (
    <View>
      <SectionHeader title="Team" />
      <UserRow user={owner} subtitle="Project owner" className="py-2" />
      {credits
        .filter((credit) => credit.isConfirmed)
        .map(({ id, user, role }) => (
          <UserRow key={id} user={user} subtitle={role} className="py-2" />
        ))}
      <View className="gap-3">
        {credits
          .filter((credit) => credit.needsConfirmation)
          .map((credit) => (
            <CreditCard key={credit.id} credit={credit} />
          ))}
      </View>
    </View>
  );
}

export function useProjectPostsQuery(projectId: string): PaginatedQuery<Post> {
  return useInfiniteQuery({
    ...listProjectPostsInfiniteOptions({ path: { projectId } }),
    ...cursorPagination,
  });
}

/** What anyone sees of a public project: its team, open calls and linked posts. */
export function ProjectPage({ project }: { project: ProjectDetail }) {
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const path = { projectId: project.id };
  const postsQuery = useProjectPostsQuery(project.id);
  const safetyActions = useSafetyActions({
    subjectType: 'project',
    subjectId: project.id,
    author: project.owner,
    onBlocked: goBack,
  });
  const isOwn = isOwnProject(project);
  const linkPostsAction: SheetAction = {
    label: 'Link posts',
    icon: 'link-outline',
    onPress: () => navigation.navigate('AttachmentPicker', { ...path, itemType: 'post' }),
  };

  return (
    <ProjectLayout project={project} menuActions={isOwn ? [linkPostsAction] : safetyActions}>
      {({ cover, onScroll }) => (
        <PostGrid
          query={postsQuery}
          onScroll={onScroll}
          onRefresh={() => invalidateOperations('getProject')}
          header={
            <>
              {cover}
              <View className="gap-4 px-4 pb-2 pt-4">
                {project.visibility === 'private' && (
                  <Banner message="Only you can see this page until you make the project public." />
                )}
                {project.logline !== '' && <Text selectable>{project.logline}</Text>}
                <TeamSection project={project} />
                {project.openCalls.length > 0 && (
                  <View className="gap-3">
                    <SectionHeader title="Open calls" />
                    {project.openCalls.map((call) => (
                      <CastingCallCard key={call.id} call={call} />
                    ))}
                  </View>
                )}
                <SectionHeader title="Posts" action={isOwn ? linkPostsAction : undefined} />
              </View>
            </>
          }
          emptyState={<EmptyState icon="images-outline" title="No posts from this project yet" />}
        />
      )}
    </ProjectLayout>
  );
}
