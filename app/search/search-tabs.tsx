import type { ReactElement } from 'react';

import { CastingCallResults } from '@/app/casting/casting-call-results';
import { GroupResults } from '@/app/groups/group-results';
import { LocationResults } from '@/app/locations/location-results';
import { ListingResults } from '@/app/market/listing-results';
import { ProjectResults } from '@/app/projects/project-results';
import { PeopleResults } from '@/components/people/people-results';

import { PostResults } from './post-results';

type AreaTab = {
  value: string;
  label: string;
  /** `isSuggested` is true when a suggestion's "See all" opened the tab, which then starts with its filters. */
  renderResults: (query: string, isSuggested: boolean) => ReactElement;
};

/** Each area's own filters and list. The All view is not among them. */
export const AREA_TABS = [
  { value: 'people', label: 'People', renderResults: (query) => <PeopleResults query={query} /> },
  {
    value: 'auditions',
    label: 'Auditions',
    renderResults: (query, isSuggested) => (
      <CastingCallResults query={query} initialFilters={isSuggested ? { fitsMe: true } : {}} />
    ),
  },
  { value: 'gear', label: 'Gear', renderResults: (query) => <ListingResults kind="gear" query={query} /> },
  {
    value: 'services',
    label: 'Services',
    renderResults: (query) => <ListingResults kind="services" query={query} />,
  },
  {
    value: 'locations',
    label: 'Locations',
    renderResults: (query, isSuggested) => <LocationResults query={query} isNearestFirst={isSuggested} />,
  },
  { value: 'projects', label: 'Projects', renderResults: (query) => <ProjectResults query={query} /> },
  { value: 'groups', label: 'Groups', renderResults: (query) => <GroupResults query={query} /> },
  { value: 'posts', label: 'Posts', renderResults: (query) => <PostResults query={query} /> },
  {
    value: 'vendors',
    label: 'Vendors',
    renderResults: (query) => <PeopleResults fixedRole="Vendor" query={query} />,
  },
] as const satisfies AreaTab[];

export type SearchTab = 'all' | (typeof AREA_TABS)[number]['value'];
