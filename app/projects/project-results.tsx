import { useInfiniteQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { PaginatedList, type PaginatedQuery } from '@/components/paginated-list';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Chip, ChipRow } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { SkeletonGrid } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { UserName } from '@/components/user-name';
import { PRODUCTION_TYPE_OPTIONS } from '@/app/casting/casting-labels';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { ProductionType, Project } from '@/lib/api/generated';
import { listProjectsInfiniteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { cursorPagination } from '@/lib/query/pagination';

import { ProjectCover } from './project-cover';

export function ProjectCard({ project }: { project: Project }) {
  const navigation = useAppNavigation();
  const { owner } = project;
  return (
    <Card
      isPadded={false}
      accessibilityLabel={project.title}
      onPress={() => navigation.push('ProjectDetail', { projectId: project.id })}
    >
      <ProjectCover project={project} height={168} />
      <View className="gap-2 px-4 py-3">
        {project.logline !== '' && (
          <Text variant="secondary" tone="muted" numberOfLines={2}>
            {project.logline}
          </Text>
        )}
        <View className="flex-row items-center gap-2">
          <Avatar name={owner.displayName} photo={owner.avatar} size={24} />
          <UserName user={owner} variant="secondary" weight="semibold" numberOfLines={1} />
        </View>
      </View>
    </Card>
  );
}

export function ProjectList({
  query,
  emptyState,
}: {
  query: PaginatedQuery<Project>;
  emptyState: ReactNode;
}) {
  return (
    <PaginatedList
      query={query}
      header={<View className="h-2" />}
      renderItem={(project) => <ProjectCard project={project} />}
      gutter={16}
      gap={12}
      skeleton={<SkeletonGrid count={3} columnCount={1} aspectRatio={2.1} hasCaptions />}
      emptyState={emptyState}
    />
  );
}

/** Public projects that match `query`, or the newest when it is empty. */
export function ProjectResults({ query }: { query: string }) {
  const [productionType, setProductionType] = useState<ProductionType>();
  const projectsQuery = useInfiniteQuery({
    ...listProjectsInfiniteOptions({ query: { query: query.trim() || undefined, productionType } }),
    ...cursorPagination,
  });
  return (
    <View className="flex-1">
      <ChipRow className="py-1.5">
        {PRODUCTION_TYPE_OPTIONS.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            isSelected={value === productionType}
            onPress={() => setProductionType(value === productionType ? undefined : value)}
          />
        ))}
      </ChipRow>
      <ProjectList
        key={`${productionType}:${query}`}
        query={projectsQuery}
        emptyState={
          <EmptyState
            artwork="search"
            title="No projects found"
            message="Try a title, a city or a word from the logline."
            action={
              productionType && { label: 'Show all types', onPress: () => setProductionType(undefined) }
            }
          />
        }
      />
    </View>
  );
}
