import { z } from 'zod';

import type { CreatePostRequest, NewPoll } from '@/lib/api/generated';
import { countCharacters, normalizeText } from '@/lib/format/text';
import { createTextSchema } from '@/lib/forms/text-rules';
import { createPhotosSchema } from '@/lib/media/photo-items';
import { MAX_CAPTION_LENGTH } from '@/lib/posts/post-rules';

export const MAX_PHOTO_COUNT = 10;
export const MIN_POLL_OPTION_COUNT = 2;
export const MAX_POLL_OPTION_COUNT = 4;
const MAX_POLL_OPTION_LENGTH = 60;

const pollSchema = z
  .custom<NewPoll>()
  .transform((poll) => ({ ...poll, options: poll.options.map(normalizeText).filter((text) => text !== '') }))
  .refine(({ options }) => options.length >= MIN_POLL_OPTION_COUNT, 'Give people at least two options.')
  .refine(
    ({ options }) => options.every((text) => countCharacters(text) <= MAX_POLL_OPTION_LENGTH),
    `Keep each option to ${MAX_POLL_OPTION_LENGTH} characters.`,
  )
  .refine(
    ({ options }) => new Set(options.map((text) => text.toLowerCase())).size === options.length,
    'Make each option different.',
  );

export const postSchema = z
  .object({
    caption: createTextSchema({ max: MAX_CAPTION_LENGTH }),
    mediaKeys: createPhotosSchema({ max: MAX_PHOTO_COUNT }),
    poll: pollSchema.nullable(),
    groupId: z.string().nullable(),
    isPortfolio: z.boolean(),
  })
  .superRefine(({ caption, mediaKeys, poll }, context) => {
    if (caption !== '' || mediaKeys.length > 0) return;
    const message = poll ? 'Ask a question.' : 'Write something or add a photo.';
    context.addIssue({ code: 'custom', path: ['caption'], message });
  })
  .transform((values) => ({ ...values, kind: 'post' }) satisfies CreatePostRequest);
