import type { Handle } from './people';

export interface SeedPost {
  author: Handle;
  hoursAgo: number;
  caption: string;
  photos?: string[];
  isPortfolio?: boolean;
  poll?: { options: string[]; durationHours: number };
  /** Oldest first. */
  comments?: [author: Handle, text: string][];
}

function createPhotoPost(author: Handle, hoursAgo: number, photos: string[], caption: string): SeedPost {
  return { author, hoursAgo, photos, caption, isPortfolio: true };
}

const RECENT_POSTS: SeedPost[] = [
  {
    author: 'lena.dp',
    hoursAgo: 0.4,
    caption: 'Night three on the warehouse set. One lamp and a lot of haze. #bts #lighting',
    photos: [
      'sets/camera-operator-in-smoke.jpg',
      'sets/crew-in-warehouse.jpg',
      'sets/music-video-blue-haze.jpg',
      'sets/soundstage-crew.jpg',
    ],
    isPortfolio: true,
    comments: [
      ['mateo.luz', 'One lamp, and four of us to carry it up the stairs.'],
      ['kenji', 'This is the poster. I’m calling it now.'],
      ['zoe.laurent', 'What did you rate it at? The shadows are so clean.'],
      ['lena.dp', '@zoe.laurent 800, wide open, and a patient focus puller.'],
      ['meher', 'Worth every frozen toe.'],
    ],
  },
  {
    author: 'kenji',
    hoursAgo: 3,
    caption: 'The last scene of Salt Road is two people in a parked car. How would you shoot it?',
    poll: {
      options: ['One unbroken two-shot', 'Close-ups only', 'From outside, through the glass'],
      durationHours: 168,
    },
    comments: [
      ['lena.dp', 'Through the glass. Let the rain do half the acting.'],
      ['rohan.cuts', 'Your editor would like one cutaway. Just one. Please.'],
    ],
  },
  {
    author: 'farah.costume',
    hoursAgo: 5,
    caption:
      'Six weeks of hand embroidery for ninety seconds of screen time, and I would do it all again. The lehenga weighs eleven kilos, so we built a second one without the lining for the dance. Worn beautifully by @ananya.rao. #costume #bridal',
    photos: [
      'costumes/costume-red-bridal-lehenga.jpg',
      'costumes/costume-pink-silk-saree.jpg',
      'costumes/costume-white-bridal-saree.jpg',
    ],
    isPortfolio: true,
    comments: [
      ['ananya.rao', 'I did not want to give it back.'],
      ['meher', 'The border on this! Saving it for my next audition.'],
    ],
  },
  {
    author: 'northlight',
    hoursAgo: 8,
    caption:
      'Camera tests are in the can. Salt Road starts shooting this spring, with @kenji directing and @lena.dp behind the lens. #saltroad #indiefilm',
    photos: [
      'sets/clapperboard-in-desert.jpg',
      'locations/nature-red-desert.jpg',
      'locations/nature-sand-dunes.jpg',
    ],
    isPortfolio: true,
    comments: [
      ['marcus.bell', 'Congratulations! Need a weary sheriff?'],
      ['tobi', 'Bring the lenses back with less sand in them this time.'],
    ],
  },
  {
    author: 'oliver.grant',
    hoursAgo: 11,
    caption:
      'I watched 212 self-tapes this week. Three things the best ones share:\n\n1. I can hear every word.\n2. The reader is quieter than you.\n3. You made a choice in the first five seconds.\n\n#selftape #casting',
    comments: [
      ['imogen.hart', 'Printing this and taping it to the tripod.'],
      ['callum.sound', 'Number one. Thank you. Finally.'],
    ],
  },
  {
    author: 'meher',
    hoursAgo: 20,
    caption:
      'Closing solo, one take, no marks. Thank you @mateo.luz for finding me in the dark. #dance #kathak',
    photos: ['sets/dancer-on-stage.jpg'],
    isPortfolio: true,
    comments: [
      ['jade.moves', 'Those turns! Teach me.'],
      ['mateo.luz', 'Easiest follow spot of my life.'],
      ['oliver.grant', 'Do put this on your reel.'],
    ],
  },
  {
    author: 'tobi',
    hoursAgo: 26,
    caption:
      'Back from service, and out again on Friday. Fresh sensor clean, new cage, same lucky tape. #gear',
    photos: ['gear/camera-cinema-rig.jpg', 'gear/camera-sony-fx3.jpg'],
    comments: [['lena.dp', 'Hold it for me on the 14th?']],
  },
  {
    author: 'priya.talks',
    hoursAgo: 200,
    caption: 'Which department should Below the Line visit next?',
    poll: { options: ['Foley', 'Script supervision', 'Stunts', 'Catering'], durationHours: 72 },
    comments: [['arjun.mehta', 'Stunts. I know a man who falls off things.']],
  },
  {
    author: 'callum.sound',
    hoursAgo: 62,
    caption: 'Thirty seconds of room tone is the only time a film crew meditates together. #sound',
  },
];

const PORTFOLIO_POSTS: SeedPost[] = [
  createPhotoPost(
    'imogen.hart',
    14,
    ['sets/period-shoot-camera-crane.jpg'],
    'Two hundred extras, one crane and a corset I have come to respect. #perioddrama #bts',
  ),
  createPhotoPost(
    'rohan.cuts',
    30,
    ['sets/editing-suite.jpg', 'sets/editor-in-edit-bay.jpg'],
    'Picture lock at 3 am. Version 14, which is version 2 with a shorter ending. #editing',
  ),
  createPhotoPost(
    'zoe.laurent',
    34,
    ['sets/fashion-shoot-in-studio.jpg', 'sets/photographers-reviewing-shots.jpg'],
    'The frame between the frames is usually the one I keep. #bts #stills',
  ),
  createPhotoPost(
    'nila.menon',
    41,
    ['locations/nature-backwater-houseboat.jpg'],
    'Day 212 on the backwaters. The boat is finished. The film is not. #documentary',
  ),
  createPhotoPost(
    'walt',
    47,
    ['locations/loft-tall-windows.jpg', 'locations/loft-brick-lounge.jpg'],
    'The loft gets this light from two until five. I only take credit for the windows. #locations',
  ),
  createPhotoPost(
    'jade.moves',
    52,
    ['sets/music-video-blue-haze.jpg'],
    'Fourteen hours, one chorus, no regrets. #musicvideo #dance',
  ),
  createPhotoPost(
    'mateo.luz',
    58,
    ['gear/lighting-stage-beams.jpg', 'gear/lighting-truss-rig.jpg'],
    'They asked for “something subtle”. #lighting',
  ),
  createPhotoPost(
    'sofia.makeup',
    70,
    ['costumes/makeup-vanity-mirror.jpg', 'costumes/makeup-hair-styling.jpg'],
    '4:30 call. The quietest, best hour on any set. #makeup #bts',
  ),
  createPhotoPost(
    'meher',
    76,
    ['locations/street-neon-cinema-front.jpg'],
    'Our little film has a queue outside it. #premiere #indiefilm',
  ),
  createPhotoPost(
    'monsoon.studios',
    84,
    ['locations/studio-green-screen.jpg'],
    'Stage 2 has a fresh coat of green and a new grid. #studio',
  ),
  createPhotoPost(
    'arjun.mehta',
    95,
    ['costumes/costume-pinstripe-suit.jpg'],
    'Playing a man who has never once been told no. Suit by @farah.costume. #costume',
  ),
  createPhotoPost(
    'priya.talks',
    110,
    ['sets/podcast-recording.jpg'],
    'New episode: a focus puller on the worst four seconds of her career. #podcast',
  ),
  createPhotoPost(
    'kenji',
    130,
    ['costumes/prop-typewriter.jpg'],
    'Draft nine. The family is still arguing, but now it’s about the right thing. #screenwriting #saltroad',
  ),
  createPhotoPost(
    'meher',
    150,
    ['portraits/woman-dark-hair-sunlight.jpg'],
    'New headshots by @zoe.laurent, who made me forget the camera. #headshots',
  ),
  createPhotoPost(
    'ananya.rao',
    170,
    ['costumes/costume-pink-silk-saree.jpg'],
    'Look test for the new series. #costume',
  ),
  createPhotoPost(
    'lena.dp',
    190,
    ['locations/nature-mountain-lake.jpg'],
    'We waited two days for these four minutes. #cinematography',
  ),
  createPhotoPost(
    'callum.sound',
    215,
    ['locations/studio-music-recording.jpg', 'sets/sound-engineer-at-console.jpg'],
    'Scoring week. Six guitars, and the cue ended up on piano. #sound',
  ),
  createPhotoPost(
    'meher',
    240,
    ['sets/crew-on-film-set.jpg', 'sets/soundstage-crew.jpg'],
    'That’s a wrap on feature number two. I’ll miss this crew. #bts',
  ),
  createPhotoPost(
    'marcus.bell',
    270,
    ['gear/sound-vintage-microphone.jpg'],
    'Today I was a detective, a dad and a talking truck. #voiceover',
  ),
  createPhotoPost(
    'northlight',
    300,
    ['locations/theatre-vaulted-cinema.jpg'],
    'A full house for our shorts night. Thank you for staying through the credits. #indiefilm',
  ),
  createPhotoPost(
    'meher',
    340,
    ['locations/theatre-auditorium.jpg'],
    'Half an hour before the doors open. #theatre',
  ),
  createPhotoPost(
    'lena.dp',
    380,
    ['locations/nature-autumn-forest.jpg'],
    'No lights, no haze machine. Just October. #cinematography',
  ),
  createPhotoPost(
    'kenji',
    430,
    ['locations/street-red-tram.jpg', 'locations/street-whitewashed-lane.jpg'],
    'Scouting for a film I haven’t written yet. #locations',
  ),
  createPhotoPost(
    'meher',
    500,
    ['locations/nature-sea-cliffs.jpg'],
    'The very cold night shoot, seen the morning after. #onlocation',
  ),
  createPhotoPost(
    'meher',
    620,
    ['costumes/prop-vintage-car.jpg'],
    'My co-star for the week. Never missed a mark, stalled on every close-up. #perioddrama',
  ),
];

export const POSTS: SeedPost[] = [...RECENT_POSTS, ...PORTFOLIO_POSTS];
