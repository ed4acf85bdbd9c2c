import path from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { ROOT_DIRECTORY } from '../scripts/support/paths';
import { SEED_STEP_NAMES } from '../seed/run-seed';

export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

const THEMES = ['light', 'dark'] as const;
const PHONE_HEIGHTS = { '360': 740, '390': 844, '430': 932 };

export type Theme = (typeof THEMES)[number];

export interface ScreenshotOptions {
  /** A scene is captured when "area/name" contains one of these, or when there are none. */
  filters: string[];
  themes: readonly Theme[];
  viewport: { width: number; height: number };
  scale: number;
  textScale: number;
  hasLongText: boolean;
  seedSteps: readonly string[];
  shouldReseed: boolean;
}

const flagsSchema = z.object({
  theme: z.enum(THEMES).optional(),
  width: z.enum(['360', '390', '430']).default('390'),
  scale: z.coerce.number().min(1).max(3).default(1),
  'text-scale': z.coerce.number().min(1).max(2).default(1),
  'long-text': z.boolean().default(false),
  steps: z
    .string()
    .transform((names) => names.split(','))
    .pipe(z.array(z.enum(SEED_STEP_NAMES)))
    .default(SEED_STEP_NAMES),
  reseed: z.boolean().default(false),
});

export function parseOptions(): ScreenshotOptions {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      theme: { type: 'string' },
      width: { type: 'string' },
      scale: { type: 'string' },
      'text-scale': { type: 'string' },
      'long-text': { type: 'boolean' },
      steps: { type: 'string' },
      reseed: { type: 'boolean' },
    },
  });
  const { data: flags, error } = flagsSchema.safeParse(values);
  if (error) throw new Error(z.prettifyError(error));
  return {
    filters: positionals,
    themes: flags.theme ? [flags.theme] : THEMES,
    viewport: { width: Number(flags.width), height: PHONE_HEIGHTS[flags.width] },
    scale: flags.scale,
    textScale: flags['text-scale'],
    hasLongText: flags['long-text'],
    seedSteps: flags.steps,
    shouldReseed: flags.reseed,
  };
}

/** Returns the file name suffix that identifies a run's settings, such as "dark-360" or "dark-360-x1.4-long". */
export function getVariantName(
  theme: Theme,
  { viewport, textScale, hasLongText }: ScreenshotOptions,
): string {
  return [theme, viewport.width, textScale > 1 && `x${textScale}`, hasLongText && 'long']
    .filter(Boolean)
    .join('-');
}
