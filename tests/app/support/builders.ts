import type { Account, City, ClientConfig, Media, UserSummary } from '@/lib/api/generated';
import type { PickedMedia } from '@/lib/services';

export const CURRENT_USER_ID = 'user-meher';

export function buildPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor };
}

export function buildMedia(overrides: Partial<Media> = {}): Media {
  const key = overrides.key ?? 'media-1';
  return {
    key,
    kind: 'image',
    width: 1600,
    height: 1200,
    durationMs: null,
    placeholder: '1QcSHQRnh493V4dIh4eXh1h4kJUI',
    url: `http://api.test/media/${key}/display`,
    cardUrl: `http://api.test/media/${key}/card`,
    thumbnailUrl: `http://api.test/media/${key}/thumbnail`,
    ...overrides,
  };
}

export function buildPickedMedia(overrides: Partial<PickedMedia> = {}): PickedMedia {
  return {
    kind: 'image',
    uri: 'file:///cache/photo.jpg',
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    sizeBytes: 2_000_000,
    width: 1600,
    height: 1200,
    durationMs: null,
    ...overrides,
  };
}

export function buildCity(overrides: Partial<City> = {}): City {
  return {
    id: 1275339,
    name: 'Mumbai',
    region: 'Maharashtra',
    countryCode: 'IN',
    latitude: 19.07,
    longitude: 72.88,
    timeZone: 'Asia/Kolkata',
    ...overrides,
  };
}

/** A user other than the signed-in one. */
export function buildUser(overrides: Partial<UserSummary> = {}): UserSummary {
  return {
    id: 'user-lena',
    handle: 'lena.dp',
    displayName: 'Lena Ortiz',
    role: 'Crew',
    accountType: 'person',
    city: 'Los Angeles',
    verified: false,
    avatar: null,
    ...overrides,
  };
}

export function buildCurrentUser(overrides: Partial<UserSummary> = {}): UserSummary {
  return buildUser({
    id: CURRENT_USER_ID,
    handle: 'meher',
    displayName: 'Meher Rao',
    role: 'Artist',
    city: 'Mumbai',
    ...overrides,
  });
}

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: CURRENT_USER_ID,
    email: 'meher@example.com',
    status: 'active',
    isModerator: false,
    profile: buildCurrentUser(),
    city: buildCity(),
    ...overrides,
  };
}

export function buildConfig(): ClientConfig {
  return {
    currency: { code: 'USD', exponent: 2 },
    supportEmail: 'support@example.com',
    socketUrl: 'http://socket.test',
  };
}
