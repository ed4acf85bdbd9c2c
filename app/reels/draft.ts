import { z } from 'zod';

import { clampValue } from '@/components/video/use-time-slider';
import type { CreatePostRequest, PostKind, TrimRange, UserSummary } from '@/lib/api/generated';
import { createTextSchema } from '@/lib/forms/text-rules';
import { MAX_CAPTION_LENGTH } from '@/lib/posts/post-rules';
import type { PickedMedia } from '@/lib/services';

type KindRules = { noun: string; maxDurationMs: number; maxDurationLabel: string; maxPhotoCount: number };

export const KIND_RULES: Record<PostKind, KindRules> = {
  reel: { noun: 'reel', maxDurationMs: 90_000, maxDurationLabel: '90 seconds', maxPhotoCount: 10 },
  post: { noun: 'video', maxDurationMs: 300_000, maxDurationLabel: '5 minutes', maxPhotoCount: 0 },
  story: { noun: 'story', maxDurationMs: 15_000, maxDurationLabel: '15 seconds', maxPhotoCount: 1 },
};

export const TITLE_CARD_MAX_LENGTHS = { title: 40, subtitle: 60, detail: 60 };
export const MAX_TAG_COUNT = 20;
const MAX_TAG_LENGTH = 50;

export const draftSchema = z.object({
  /** One video, or photos. */
  files: z.custom<PickedMedia[]>(),
  /** Null for photos, and for a video whose duration the device could not read. */
  trim: z.custom<TrimRange | null>(),
  isMuted: z.boolean(),
  coverMs: z.number(),
  templateId: z.string().nullable(),
  titleCard: z.object({
    title: createTextSchema({ max: TITLE_CARD_MAX_LENGTHS.title }),
    subtitle: createTextSchema({ max: TITLE_CARD_MAX_LENGTHS.subtitle }),
    detail: createTextSchema({ max: TITLE_CARD_MAX_LENGTHS.detail }),
  }),
  caption: createTextSchema({ max: MAX_CAPTION_LENGTH }),
  tags: z
    .array(z.string())
    .refine(
      (tags) => tags.every((tag) => [...tag].length <= MAX_TAG_LENGTH),
      `Use at most ${MAX_TAG_LENGTH} characters for a tag.`,
    ),
  isPortfolio: z.boolean(),
  isDemoReel: z.boolean(),
});

export type Draft = z.infer<typeof draftSchema>;

/** What the composer was opened for. */
export type Destination = {
  kind: PostKind;
  groupId?: string;
  /** Another screen asked for a demo reel, and publishing returns to it. */
  isDemoReelRequest?: boolean;
};

export function createEmptyDraft(user: UserSummary, { isDemoReelRequest = false }: Destination): Draft {
  return {
    files: [],
    trim: null,
    isMuted: false,
    coverMs: 0,
    templateId: null,
    titleCard: {
      title: user.displayName,
      subtitle: `${user.role} · ${user.city}`,
      detail: `@${user.handle}`,
    },
    caption: '',
    tags: [],
    isPortfolio: isDemoReelRequest,
    isDemoReel: isDemoReelRequest,
  };
}

export function getDraftVideo({ files }: Pick<Draft, 'files'>): PickedMedia | undefined {
  return files.find((file) => file.kind === 'video');
}

export function getRangeDurationMs({ startMs, endMs }: TrimRange): number {
  return endMs - startMs;
}

export function isOverDurationLimit({ trim }: Draft, kind: PostKind): boolean {
  return trim !== null && getRangeDurationMs(trim) > KIND_RULES[kind].maxDurationMs;
}

/** A cover that was chosen before the trim changed moves to the nearest kept frame. */
export function getCoverMs({ coverMs, trim }: Draft): number {
  return trim ? clampValue(coverMs, trim.startMs, trim.endMs) : coverMs;
}

export function buildPostRequest(
  draft: Draft,
  { kind, groupId }: Destination,
  mediaKeys: string[],
): CreatePostRequest {
  const { caption, tags, trim, isMuted, templateId, titleCard, isPortfolio, isDemoReel } = draft;
  const request = { kind, groupId, mediaKeys, caption, trim, isMuted };
  if (kind === 'story') return request;
  return { ...request, tags, coverMs: getCoverMs(draft), templateId, titleCard, isPortfolio, isDemoReel };
}
