import type { Person, Profile } from '@/lib/api/generated';

import { buildUser } from '../support/builders';

export function buildPerson(overrides: Partial<Person> = {}): Person {
  return {
    ...buildUser(),
    disciplines: [],
    skills: [],
    ageMin: null,
    ageMax: null,
    isFollowing: false,
    ...overrides,
  };
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    ...buildPerson(),
    bio: '',
    languages: [],
    followerCount: 0,
    followingCount: 0,
    connectionCount: 0,
    connectionRequestCount: 0,
    isFollower: false,
    connectionState: 'none',
    demoReel: null,
    ratingAvg: null,
    ratingCount: 0,
    hasListings: false,
    credits: { items: [], nextCursor: null },
    createdAt: '2027-01-04T12:00:00Z',
    ...overrides,
  };
}
