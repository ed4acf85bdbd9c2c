import type { AdRequest, PromotionTerms } from '@/lib/api/generated';

import type { Handle } from '../people';

export interface SeedAd extends Omit<AdRequest, 'imageKey' | 'startDate' | 'endDate'> {
  image: string;
  /** Days from today. */
  startDay: number;
  endDay?: number;
  isPaused?: boolean;
}

export interface SeedPromotion {
  author: Handle;
  caption: string;
  image: string;
  ageDays: number;
  terms: PromotionTerms;
}

export const ADS: SeedAd[] = [
  {
    advertiser: 'Harbour Shorts Festival',
    headline: 'Your short, on a 40-foot screen',
    description: 'Submissions are open for films under 20 minutes. First-time directors enter free.',
    actionLabel: 'Submit your film',
    url: 'https://harbourshorts.example/submit',
    image: 'locations/theatre-auditorium.jpg',
    startDay: -10,
    endDay: 45,
  },
  {
    advertiser: 'Cutwell',
    headline: 'Notes on the frame, not in your inbox',
    description: 'Share a cut, collect timecoded comments and lock picture a week sooner.',
    actionLabel: 'Try it free',
    url: 'https://cutwell.example',
    image: 'sets/editing-suite.jpg',
    startDay: -10,
  },
  {
    advertiser: 'Key Light School',
    headline: 'Light a night exterior in one weekend',
    description: 'Twelve places, two working gaffers and a truck full of lamps.',
    actionLabel: 'See dates',
    url: 'https://keylight.example/workshops',
    image: 'gear/lighting-stage-beams.jpg',
    roles: ['Crew', 'Director', 'Photographer'],
    startDay: -10,
    endDay: 20,
  },
  {
    advertiser: 'Roomtone Audio',
    headline: 'Booth time from sunrise to midnight',
    actionLabel: 'Book a session',
    url: 'https://roomtone.example',
    image: 'locations/studio-music-recording.jpg',
    startDay: -10,
    isPaused: true,
  },
  {
    advertiser: 'Highline Aerials',
    headline: 'Licensed drone crews in 30 cities',
    actionLabel: 'Get a quote',
    url: 'https://highline.example',
    image: 'gear/camera-drone.jpg',
    startDay: 7,
    endDay: 37,
  },
];

export const PROMOTIONS: SeedPromotion[] = [
  {
    author: 'tobi',
    caption:
      'Weekend rate on every light in the shop: collect on Friday, return on Monday, pay for one day. #lighting',
    image: 'gear/lighting-truss-rig.jpg',
    ageDays: 8,
    terms: { budgetMinor: 1500, days: 5 },
  },
  {
    author: 'tobi',
    caption: 'New on the shelf: a full-frame body with two batteries, cards and a cage. #camera',
    image: 'gear/camera-sony-fx3.jpg',
    ageDays: 5,
    terms: { budgetMinor: 200, days: 10 },
  },
  {
    author: 'zoe.laurent',
    caption: 'Headshot days in Los Angeles next month. Two looks, ten retouched frames, no rush. #headshots',
    image: 'sets/fashion-shoot-in-studio.jpg',
    ageDays: 4,
    terms: { budgetMinor: 2500, days: 30 },
  },
  {
    author: 'callum.sound',
    caption: 'I have room for two more short films in the mix suite this season. Send me your cut. #sound',
    image: 'sets/sound-engineer-at-console.jpg',
    ageDays: 3,
    terms: { budgetMinor: 2000, days: 30 },
  },
  {
    author: 'walt',
    caption: 'The loft gets this light from three until sunset. Weekdays are open next month. #locations',
    image: 'locations/loft-industrial.jpg',
    ageDays: 2,
    terms: { budgetMinor: 3000, days: 21, roles: ['Director', 'Photographer', 'Creator', 'Crew'] },
  },
];
