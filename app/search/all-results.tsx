import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { CastingCallCard } from '@/app/casting/casting-call-card';
import { GroupCard } from '@/app/groups/group-card';
import { LocationCard } from '@/app/locations/location-card';
import { ListingCard } from '@/app/market/listing-card';
import { ProjectCard } from '@/app/projects/project-results';
import { PersonRow } from '@/components/people/person-row';
import { PostTile } from '@/components/posts/post-tile';
import { QueryView } from '@/components/query-view';
import { EmptyState } from '@/components/ui/empty-state';
import { ScrollBody } from '@/components/ui/screen';
import { SkeletonRows } from '@/components/ui/skeleton';
import type { SearchOverview } from '@/lib/api/generated';
import { searchAllOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

import { ResultSection } from './result-section';
import type { SearchTab } from './search-tabs';

type OpenTab = (tab: SearchTab) => void;

function OverviewSections({ overview, onOpenTab }: { overview: SearchOverview; onOpenTab: OpenTab }) {
  if (Object.values(overview).every((items) => items.length === 0)) {
    return (
      <EmptyState artwork="search" title="No results" message="Check the spelling, or try fewer words." />
    );
  }
  return (
    <>
      <ResultSection
        title="People"
        items={overview.people}
        renderItem={(person) => <PersonRow person={person} />}
        layout="rows"
        onSeeAll={() => onOpenTab('people')}
      />
      <ResultSection
        title="Auditions"
        items={overview.castingCalls}
        renderItem={(call) => <CastingCallCard call={call} />}
        layout="cards"
        onSeeAll={() => onOpenTab('auditions')}
      />
      <ResultSection
        title="Gear"
        items={overview.gear}
        renderItem={(listing) => <ListingCard listing={listing} />}
        layout="narrowCarousel"
        onSeeAll={() => onOpenTab('gear')}
      />
      <ResultSection
        title="Services"
        items={overview.services}
        renderItem={(listing) => <ListingCard listing={listing} />}
        layout="narrowCarousel"
        onSeeAll={() => onOpenTab('services')}
      />
      <ResultSection
        title="Locations"
        items={overview.locations}
        renderItem={(location) => <LocationCard location={location} />}
        layout="wideCarousel"
        onSeeAll={() => onOpenTab('locations')}
      />
      <ResultSection
        title="Projects"
        items={overview.projects}
        renderItem={(project) => <ProjectCard project={project} />}
        layout="wideCarousel"
        onSeeAll={() => onOpenTab('projects')}
      />
      <ResultSection
        title="Groups"
        items={overview.groups}
        renderItem={(group) => <GroupCard group={group} />}
        layout="wideCarousel"
        onSeeAll={() => onOpenTab('groups')}
      />
      <ResultSection
        title="Posts"
        items={overview.posts}
        renderItem={(post) => (
          <View className="overflow-hidden rounded-card">
            <PostTile post={post} />
          </View>
        )}
        layout="narrowCarousel"
        onSeeAll={() => onOpenTab('posts')}
      />
    </>
  );
}

export function AllResults({ query, onOpenTab }: { query: string; onOpenTab: OpenTab }) {
  const overviewQuery = useQuery({
    ...searchAllOptions({ query: { query } }),
    placeholderData: keepPreviousData,
  });
  return (
    <QueryView query={overviewQuery} skeleton={<SkeletonRows className="px-4 pt-3" />}>
      {(overview) => (
        <ScrollBody onRefresh={overviewQuery.refetch} keyboardDismissMode="on-drag" className="gap-5 pt-3">
          <OverviewSections overview={overview} onOpenTab={onOpenTab} />
        </ScrollBody>
      )}
    </QueryView>
  );
}
