import type { ApplicantStage, CastingCallRequest } from '@/lib/api/generated/types.gen';

import { CITY_IDS } from '../../scripts/support/registration';
import type { Handle } from '../people';

export interface SeedApplication {
  applicant: Handle;
  note?: string;
  /** The name of a seed clip. */
  selfTape?: string;
  outcome?: Exclude<ApplicantStage, 'new'> | 'viewed' | 'withdrawn';
  privateNote?: string;
}

export interface SeedCastingCall {
  creator: Handle;
  ageDays: number;
  /** Days from today. */
  deadlineDays: number;
  shootDays?: [start: number, end: number];
  fields: Omit<CastingCallRequest, 'deadline'>;
  applications?: SeedApplication[];
  invitees?: Handle[];
  isClosed?: boolean;
}

/** Oldest first. */
export const CASTING_CALLS: SeedCastingCall[] = [
  {
    creator: 'kenji',
    ageDays: 24,
    deadlineDays: -12,
    shootDays: [-6, -5],
    fields: {
      title: 'Lead: the night-shift nurse',
      roleNeeded: 'Actor',
      productionType: 'short_film',
      cityId: CITY_IDS.losAngeles,
      description:
        'Twelve minutes, one corridor, almost no dialogue. She has to tell a family, and keeps finding other things to do first.',
      ageMin: 24,
      ageMax: 32,
      pay: { amountMinor: 25000, unit: 'day' },
    },
    applications: [
      {
        applicant: 'meher',
        note: 'My mother worked nights for twenty years. I know that walk.',
        outcome: 'hired',
      },
      { applicant: 'imogen.hart', outcome: 'rejected' },
    ],
    isClosed: true,
  },
  {
    creator: 'oliver.grant',
    ageDays: 12,
    deadlineDays: 5,
    shootDays: [26, 27],
    fields: {
      title: 'Coffee commercial: the early commuter',
      roleNeeded: 'Actor',
      productionType: 'commercial',
      cityId: CITY_IDS.london,
      description:
        'Thirty seconds for broadcast. Natural, dry, and funny without trying. Send a tape of yourself missing a train.',
      skills: ['Improv'],
      ageMin: 22,
      ageMax: 35,
      pay: { amountMinor: 90000, unit: 'flat' },
    },
    applications: [
      { applicant: 'meher', note: 'In London that whole month.', outcome: 'rejected' },
      { applicant: 'arjun.mehta', outcome: 'shortlisted' },
      { applicant: 'marcus.bell' },
    ],
  },
  {
    creator: 'monsoon.studios',
    ageDays: 9,
    deadlineDays: 14,
    shootDays: [35, 48],
    fields: {
      title: 'Supporting: the older sister',
      roleNeeded: 'Actor',
      productionType: 'series',
      cityId: CITY_IDS.mumbai,
      description:
        'Six episodes about a family that runs a failing cinema. She keeps the books and most of the secrets. Hindi and English.',
      ageMin: 24,
      ageMax: 35,
      pay: { amountMinor: 22000, unit: 'day' },
    },
    applications: [
      {
        applicant: 'meher',
        note: 'Fluent in Hindi, and I have a place to stay in Bandra.',
        outcome: 'viewed',
      },
      { applicant: 'ananya.rao', outcome: 'shortlisted' },
    ],
  },
  {
    creator: 'lena.dp',
    ageDays: 8,
    deadlineDays: 6,
    shootDays: [16, 16],
    fields: {
      title: 'Faces for a 16mm camera test',
      roleNeeded: 'Model',
      productionType: 'photo_shoot',
      cityId: CITY_IDS.losAngeles,
      description:
        'Half a day, three film stocks, one window. Unpaid, but you keep the graded scans and lunch is on me.',
      ageMin: 18,
      ageMax: 60,
    },
    applications: [{ applicant: 'meher', outcome: 'withdrawn' }, { applicant: 'jade.moves' }],
  },
  {
    creator: 'northlight',
    ageDays: 7,
    deadlineDays: 12,
    shootDays: [30, 33],
    fields: {
      title: 'Ensemble: the wedding party',
      roleNeeded: 'Actors and dancers',
      productionType: 'feature_film',
      cityId: CITY_IDS.losAngeles,
      description:
        'Salt Road opens on a desert wedding that runs for three days. We need eight guests who can hold a close-up, carry a line and dance badly or well on request. Travel and lodging are covered.',
      ageMin: 18,
      ageMax: 45,
      pay: { amountMinor: 28000, unit: 'day' },
    },
    applications: [
      {
        applicant: 'jade.moves',
        note: 'I can teach the floor a routine in twenty minutes.',
        outcome: 'shortlisted',
        privateNote: 'Great energy. Could choreograph the second night.',
      },
      {
        applicant: 'ananya.rao',
        note: 'I have danced at more weddings than I can count, and I am in Los Angeles all spring.',
      },
      {
        applicant: 'imogen.hart',
        note: 'Happy to be the cousin nobody invited. Any accent you like.',
        outcome: 'hired',
        privateNote: 'The toast scene.',
      },
      {
        applicant: 'marcus.bell',
        note: 'Father of the bride, the officiant or the uncle at the bar.',
        outcome: 'shortlisted',
      },
      {
        applicant: 'priya.talks',
        note: 'First acting tape, after six years behind a microphone.',
        selfTape: 'video/creator-ring-light-landscape.mp4',
      },
      { applicant: 'arjun.mehta', note: 'If anyone has to fall off a table, I do my own falls.' },
      {
        applicant: 'nila.menon',
        note: 'I usually direct, and would love a week on the other side.',
        outcome: 'viewed',
      },
      { applicant: 'zoe.laurent', note: 'I could play the wedding photographer, with a real camera.' },
      { applicant: 'rohan.cuts', outcome: 'rejected' },
      { applicant: 'kenji', note: 'I owe you a cameo.', outcome: 'rejected' },
      { applicant: 'lena.dp' },
    ],
  },
  {
    creator: 'northlight',
    ageDays: 6,
    deadlineDays: 3,
    shootDays: [30, 54],
    fields: {
      title: 'Lead: dancer returning home',
      roleNeeded: 'Actor and dancer',
      productionType: 'feature_film',
      cityId: CITY_IDS.losAngeles,
      description:
        'Asha left the salt flats at seventeen and comes back at twenty-six with an injury she has told no one about. She is in almost every scene of Salt Road, and dances in three.\n\nFor a self-tape, give us one minute of movement and then tell us about a place you left.',
      skills: ['Dance'],
      ageMin: 22,
      ageMax: 30,
      pay: { amountMinor: 35000, unit: 'day' },
    },
    applications: [
      {
        applicant: 'meher',
        note: 'Fourteen years of Kathak and one torn ligament. I would love to read for Asha.',
        outcome: 'shortlisted',
        privateNote: 'First choice so far. Read her with Marcus.',
      },
      { applicant: 'ananya.rao', note: 'Trained in Bharatanatyam since I was six.' },
      { applicant: 'jade.moves' },
    ],
  },
  {
    creator: 'kenji',
    ageDays: 5,
    deadlineDays: 9,
    shootDays: [18, 19],
    fields: {
      title: 'Gaffer for two night shoots',
      roleNeeded: 'Gaffer',
      productionType: 'music_video',
      cityId: CITY_IDS.losAngeles,
      description:
        'A diner and its car park, dusk to dawn. Mostly practicals, and one moving light gag on the chorus. We have the kit and two electricians.',
      skills: ['Lighting'],
      pay: { amountMinor: 50000, unit: 'flat' },
    },
    applications: [{ applicant: 'lena.dp', note: 'I can light it if Mateo is busy.' }],
    invitees: ['mateo.luz'],
  },
  {
    creator: 'oliver.grant',
    ageDays: 4,
    deadlineDays: 21,
    shootDays: [60, 95],
    fields: {
      title: 'Series regular: a young barrister',
      roleNeeded: 'Actor',
      productionType: 'series',
      cityId: CITY_IDS.london,
      description:
        'Period legal drama, 1920s. One of the first women at the bar: quick, proud and usually right.',
      skills: ['Accents'],
      ageMin: 24,
      ageMax: 32,
      pay: { amountMinor: 60000, unit: 'day' },
    },
    applications: [{ applicant: 'imogen.hart', note: 'I already own the collar.', outcome: 'viewed' }],
  },
  {
    creator: 'monsoon.studios',
    ageDays: 3,
    deadlineDays: 2,
    shootDays: [10, 11],
    fields: {
      title: 'Twelve dancers for a rain sequence',
      roleNeeded: 'Dancer',
      productionType: 'music_video',
      cityId: CITY_IDS.mumbai,
      description:
        'One rehearsal and two days under rain towers on Stage 2. Classical or contemporary training. Costumes and hot chai provided.',
      skills: ['Dance'],
      ageMin: 18,
      ageMax: 28,
      pay: { amountMinor: 12000, unit: 'day' },
    },
    applications: [{ applicant: 'ananya.rao' }],
  },
  {
    creator: 'northlight',
    ageDays: 2,
    deadlineDays: 20,
    fields: {
      title: 'Supporting: the brother who stayed',
      roleNeeded: 'Actor',
      productionType: 'feature_film',
      cityId: CITY_IDS.losAngeles,
      description: 'He runs the family salt works and has not forgiven her.',
      ageMin: 28,
      ageMax: 38,
      isDraft: true,
    },
  },
  {
    creator: 'kenji',
    ageDays: 2,
    deadlineDays: 10,
    shootDays: [22, 22],
    fields: {
      title: 'Narrator for a short documentary',
      roleNeeded: 'Voice artist',
      productionType: 'documentary',
      cityId: CITY_IDS.losAngeles,
      description:
        'Eight minutes of narration from the letters of a 1940s projectionist. Warm and unhurried. One session in Silver Lake.',
      skills: ['Voice-over'],
      ageMin: 20,
      ageMax: 45,
      pay: { amountMinor: 8500, unit: 'hour' },
    },
    applications: [
      { applicant: 'meher', note: 'I can send a sample from my home booth tonight.' },
      { applicant: 'marcus.bell' },
    ],
  },
  {
    creator: 'northlight',
    ageDays: 1,
    deadlineDays: 7,
    shootDays: [15, 16],
    fields: {
      title: 'Two fighters for a rooftop scene',
      roleNeeded: 'Actor with fight training',
      productionType: 'short_film',
      cityId: CITY_IDS.losAngeles,
      description:
        'Two old friends, one briefcase and ninety seconds without a cut. A stunt coordinator rehearses you for a paid day first.',
      skills: ['Stage combat'],
      ageMin: 21,
      ageMax: 35,
      pay: { amountMinor: 40000, unit: 'day' },
    },
    invitees: ['meher'],
  },
  {
    creator: 'lena.dp',
    ageDays: 0,
    deadlineDays: 18,
    shootDays: [25, 26],
    fields: {
      title: 'Dancer for a one-take short',
      roleNeeded: 'Dancer',
      productionType: 'short_film',
      cityId: CITY_IDS.losAngeles,
      description: 'Four minutes on Steadicam through an empty theatre. Any style, as long as it travels.',
      skills: ['Dance'],
      ageMin: 18,
      ageMax: 30,
      pay: { amountMinor: 30000, unit: 'flat' },
    },
  },
];
