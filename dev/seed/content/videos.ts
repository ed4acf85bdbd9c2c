import type { CreatePostRequest } from '@/lib/api/generated/types.gen';

import type { Duration } from '../../scripts/support/dev-routes';
import { type Handle, PEOPLE } from '../people';

export interface SeedVideo {
  author: Handle;
  caption: string;
  /** One clip, or the photos of a slideshow. A clip without a template is remuxed, which keeps the seed fast. */
  files: string[];
  options?: Partial<CreatePostRequest>;
  comments?: [author: Handle, text: string][];
}

/** The videos of a batch are rendered concurrently and share an age. */
export interface SeedVideoBatch {
  age: Duration;
  videos: SeedVideo[];
}

const DEMO_REEL = { isDemoReel: true, isPortfolio: true };
const COVER_AFTER_TITLE_CARD_MS = 4500;

function createActorReel(
  author: Handle,
  caption: string,
  templateId: string,
  photos: string[] = [],
  coverMs?: number,
): SeedVideo {
  const person = PEOPLE[author];
  const subtitle = 'disciplines' in person ? person.disciplines.join(' · ') : person.role;
  const titleCard = { title: person.displayName, subtitle, detail: `@${author}` };
  const portraits = 'avatar' in person ? [person.avatar] : [];
  return {
    author,
    caption,
    files: [...photos, ...portraits],
    options: { ...DEMO_REEL, templateId, titleCard, coverMs },
  };
}

export const REEL_BATCHES: SeedVideoBatch[] = [
  {
    age: { hours: 9 },
    videos: [
      {
        ...createActorReel(
          'meher',
          'A year on stage and on set. #dance #showreel',
          'showreel',
          ['sets/music-video-blue-haze.jpg', 'sets/dancer-on-stage.jpg'],
          COVER_AFTER_TITLE_CARD_MS,
        ),
        comments: [
          ['kenji', 'That opening frame. We need to talk about Salt Road.'],
          ['jade.moves', 'Teach me the spins next time you’re at the studio.'],
        ],
      },
    ],
  },
  {
    age: { hours: 3 },
    videos: [
      {
        author: 'zoe.laurent',
        caption: 'Four hours on a cold roof for ten seconds of Paris. #timelapse #nightphotography',
        files: ['video/paris-night-timelapse-portrait.mp4'],
        options: DEMO_REEL,
        comments: [['lena.dp', 'What interval did you shoot this at?']],
      },
    ],
  },
  {
    age: { hours: 26 },
    videos: [
      {
        author: 'farah.costume',
        caption: 'Every sherwani starts with chalk. Nineteen more to cut before Friday. #costume #bts',
        files: ['video/tailor-marking-fabric-portrait.mp4'],
        options: { isPortfolio: true },
        comments: [['nila.menon', 'Save the offcuts for my extras.']],
      },
      {
        author: 'lena.dp',
        caption: 'Handheld, wide open, no rehearsal. #cinematography #showreel',
        files: ['video/cameraman-on-set-landscape.mp4'],
        options: DEMO_REEL,
      },
    ],
  },
  {
    age: { days: 4 },
    videos: [
      createActorReel('ananya.rao', 'New headshots, same stubborn actor. #actor #mumbai', 'lower_third'),
      createActorReel('jade.moves', 'A year of music videos. #dance #choreography', 'showreel', [
        'sets/music-video-blue-haze.jpg',
      ]),
      {
        author: 'kenji',
        caption: 'Blocking the diner scene with @lena.dp. #directing #bts',
        files: ['video/director-and-operator-landscape.mp4'],
        options: DEMO_REEL,
      },
      {
        author: 'priya.talks',
        caption: 'A self-tape setup for under $80. #selftape #creator',
        files: ['video/creator-ring-light-landscape.mp4'],
        options: DEMO_REEL,
      },
    ],
  },
  {
    age: { days: 11 },
    videos: [
      createActorReel('arjun.mehta', 'Slate for this season. Available from March. #actor', 'slate'),
      createActorReel(
        'imogen.hart',
        'Back from the tour and reading for screen again. #actor #london',
        'lower_third',
      ),
      createActorReel('marcus.bell', 'Atlanta local hire, own wardrobe, early riser. #actor', 'lower_third'),
      {
        author: 'nila.menon',
        caption: 'The opening shot of my next short. #mumbai #shortfilm',
        files: ['video/mumbai-skyline-landscape.mp4'],
        options: DEMO_REEL,
      },
      {
        author: 'rohan.cuts',
        caption: 'Cut in one night, graded by dawn. #editing #showreel',
        files: ['sets/editor-in-edit-bay.jpg'],
        options: {
          ...DEMO_REEL,
          templateId: 'widescreen',
          titleCard: { title: 'Rohan Desai', subtitle: 'Editor' },
        },
      },
    ],
  },
];

/** Newest first. */
export const STORY_BATCHES: SeedVideoBatch[] = [
  {
    age: { minutes: 20 },
    videos: [
      {
        author: 'kenji',
        caption: 'Picture’s up.',
        files: ['video/director-and-operator-landscape.mp4'],
        options: { trim: { startMs: 0, endMs: 4000 } },
      },
      {
        author: 'lena.dp',
        caption: 'Last setup of the night.',
        files: ['sets/camera-operator-red-light.jpg'],
      },
    ],
  },
  {
    age: { hours: 2 },
    videos: [
      { author: 'kenji', caption: 'Call time 5:30. Everyone made it.', files: ['sets/soundstage-crew.jpg'] },
      { author: 'meher', caption: 'Tech rehearsal, take nine.', files: ['sets/dancer-on-stage.jpg'] },
      {
        author: 'tobi',
        caption: 'Back from service and free this weekend.',
        files: ['gear/camera-cinema-rig.jpg'],
      },
      { author: 'zoe.laurent', caption: '', files: ['video/paris-night-timelapse-portrait.mp4'] },
    ],
  },
  {
    age: { hours: 5 },
    videos: [
      {
        author: 'lena.dp',
        caption: 'Pre-light at the warehouse. #bts',
        files: ['sets/crew-in-warehouse.jpg'],
      },
      { author: 'northlight', caption: 'Crane day.', files: ['sets/period-shoot-camera-crane.jpg'] },
      { author: 'jade.moves', caption: 'Playback in five.', files: ['sets/music-video-blue-haze.jpg'] },
      {
        author: 'ananya.rao',
        caption: 'Fitting with @farah.costume',
        files: ['costumes/costume-pink-silk-saree.jpg'],
      },
    ],
  },
];
