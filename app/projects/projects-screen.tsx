import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl, type TabOption } from '@/components/ui/tabs';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { listOwnProjectsInfiniteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { cursorPagination } from '@/lib/query/pagination';

import { OwnCreditList } from './credits/credit-screens';
import { ProjectList, ProjectResults } from './project-results';

type Segment = 'own' | 'discover' | 'credits';

const SEGMENTS: TabOption<Segment>[] = [
  { value: 'own', label: 'My projects' },
  { value: 'discover', label: 'Discover' },
  { value: 'credits', label: 'Credits' },
];

function OwnProjectList({ onCreate }: { onCreate: () => void }) {
  const projectsQuery = useInfiniteQuery({
    ...listOwnProjectsInfiniteOptions(),
    ...cursorPagination,
    meta: { persist: true },
  });
  return (
    <ProjectList
      query={projectsQuery}
      emptyState={
        <EmptyState
          artwork="project"
          title="Start with a script"
          message="A project turns your screenplay into locations to book, roles to cast and one budget."
          action={{ label: 'Create a project', onPress: onCreate }}
        />
      }
    />
  );
}

export function ProjectsScreen() {
  const navigation = useAppNavigation();
  const [segment, setSegment] = useState<Segment>('own');
  const openEditor = (): void => navigation.navigate('ProjectEditor');
  return (
    <Screen
      title="Projects"
      actions={<IconButton icon="add" accessibilityLabel="New project" onPress={openEditor} />}
    >
      <SegmentedControl options={SEGMENTS} value={segment} onChange={setSegment} className="mx-4 mb-1" />
      {segment === 'own' && <OwnProjectList onCreate={openEditor} />}
      {segment === 'discover' && <ProjectResults query="" />}
      {segment === 'credits' && <OwnCreditList />}
    </Screen>
  );
}
