import type { CastingCallRequest, ProjectRequest } from '@/lib/api/generated/types.gen';

import type { Handle } from '../people';
import { ACCEPT, CONFIRM, PAY, type SeedOrderStep } from './orders';

interface SeedProjectCall extends Pick<
  CastingCallRequest,
  'title' | 'roleNeeded' | 'skills' | 'ageMin' | 'ageMax'
> {
  dayRateMinor: number;
  daysToDeadline: number;
  characterName?: string;
  hire?: Handle;
}

export interface SeedProject {
  owner: Handle;
  details: Pick<ProjectRequest, 'title' | 'logline' | 'productionType' | 'visibility'>;
  cover: string;
  screenplay?: string;
  /** The first and last shoot day, counted from today. */
  shootDays?: [number, number];
  targetMinor?: number;
  /** An order that ends with CONFIRM is for today and earns a credit. The others are for the first shoot day. */
  orders?: { title: string; locationName?: string; steps: SeedOrderStep[] }[];
  calls?: SeedProjectCall[];
  posts?: { caption: string; photo: string }[];
  /** The credits of these users are confirmed by both sides. The rest stay offers. */
  confirmedHandles?: Handle[];
}

const LOW_TIDE = `Title: Low Tide

INT. WAREHOUSE - NIGHT

Boat parts under plastic sheets. MARA counts them by torchlight.

MARA
Forty years, and it fits on nine shelves.

DEV (O.S.)
Ten. He hid one behind the winch.

EXT. CLIFF PATH - DAY

Mara carries a tide table, soft with age. Every date is circled but one.

MARA (V.O.)
He never missed a low tide. So where was he on the ninth?

INT. KITCHEN - DAY

AUNT INES peels an orange in one long ribbon.

INES
Sell the boat, keep the stories.

MARA
And if the stories are wrong?

INES
Then they will last longer.

INT. WAREHOUSE - NIGHT

Behind the winch: a half-built dinghy. Her name is pencilled on the bow.

DEV
He came here on the ninth. Every year.

MARA
That's my birthday.

EXT. BEACH - DAWN

They drag the dinghy over wet sand. The sea is a long way out.

DEV
It will leak.

MARA
Then we row fast.
`;

const LAST_SHOWING = `Title: The Last Showing

INT. CINEMA - NIGHT

One customer, NOOR, in nine hundred seats. The screen goes white.

OTIS (O.S.)
That's all there is. The last reel never came back.

NOOR
I have waited thirty years for that reel.

EXT. STREET - NIGHT

OTIS locks the doors under the dying neon. Noor has not moved.

OTIS
I could tell you how it ends.

NOOR
Don't. I wrote it.

INT. LOFT APARTMENT - DAWN

Film cans to the ceiling. Noor pulls one from the bottom and holds it out.

NOOR
I was never sure about the ending.

INT. CINEMA - DAY

Two customers. The projector starts.

OTIS
Are you sure now?
`;

export const PROJECTS: SeedProject[] = [
  {
    owner: 'northlight',
    details: {
      title: 'Salt Road',
      logline: 'A courier crosses the desert with a parcel that keeps ringing.',
      productionType: 'feature_film',
      visibility: 'private',
    },
    cover: 'sets/clapperboard-in-desert.jpg',
  },
  {
    owner: 'kenji',
    details: {
      title: 'The Last Showing',
      logline: "On a cinema's closing night, its only customer knows why the final reel is missing.",
      productionType: 'short_film',
      visibility: 'public',
    },
    cover: 'locations/street-neon-cinema-front.jpg',
    screenplay: LAST_SHOWING,
    shootDays: [44, 45],
    targetMinor: 600000,
    orders: [
      { title: 'Sound design and mix', steps: [ACCEPT, PAY, CONFIRM] },
      { title: '1927 picture palace', locationName: 'CINEMA', steps: [ACCEPT, PAY] },
      { title: 'Gaffer with a lighting van', steps: [] },
    ],
    calls: [
      {
        title: 'Noor in The Last Showing',
        roleNeeded: 'Noor',
        ageMin: 22,
        ageMax: 30,
        dayRateMinor: 30000,
        daysToDeadline: 10,
        characterName: 'NOOR',
        hire: 'meher',
      },
      {
        title: 'Otis in The Last Showing',
        roleNeeded: 'Otis',
        ageMin: 55,
        ageMax: 70,
        dayRateMinor: 28000,
        daysToDeadline: 12,
        characterName: 'OTIS',
      },
    ],
    posts: [
      {
        caption: 'Found our cinema. Nine hundred seats, one actor.',
        photo: 'locations/theatre-red-seats.jpg',
      },
    ],
    confirmedHandles: ['callum.sound'],
  },
  {
    owner: 'northlight',
    details: {
      title: 'Low Tide',
      logline:
        "Clearing out her father's boatyard, a woman learns where he went on the one day he never fished.",
      productionType: 'short_film',
      visibility: 'public',
    },
    cover: 'sets/crew-in-warehouse.jpg',
    screenplay: LOW_TIDE,
    shootDays: [36, 38],
    targetMinor: 750000,
    orders: [
      { title: 'Edit and colour grade', steps: [ACCEPT, PAY, CONFIRM] },
      { title: 'Farmhouse kitchen and garden', locationName: 'KITCHEN', steps: [] },
      { title: 'Cinema camera kit', steps: [ACCEPT] },
      { title: 'Private bluff over the Pacific', locationName: 'CLIFF PATH', steps: [ACCEPT] },
    ],
    calls: [
      {
        title: 'Mara in Low Tide',
        roleNeeded: 'Mara',
        ageMin: 24,
        ageMax: 32,
        dayRateMinor: 35000,
        daysToDeadline: 6,
        characterName: 'MARA',
        hire: 'meher',
      },
      {
        title: 'Dev in Low Tide',
        roleNeeded: 'Dev',
        ageMin: 26,
        ageMax: 36,
        skills: ['Stage combat'],
        dayRateMinor: 32000,
        daysToDeadline: 9,
        characterName: 'DEV',
      },
      {
        title: 'Boom operator for three days',
        roleNeeded: 'Boom operator',
        skills: ['Sound'],
        dayRateMinor: 42000,
        daysToDeadline: 16,
      },
    ],
    posts: [
      { caption: 'Scouting the cliff path for Low Tide.', photo: 'locations/nature-sea-cliffs.jpg' },
      { caption: 'Camera tests for the warehouse nights.', photo: 'sets/videographer-with-gimbal.jpg' },
    ],
    confirmedHandles: ['meher', 'rohan.cuts'],
  },
];
