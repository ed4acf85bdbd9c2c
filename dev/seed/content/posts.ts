import type { Duration } from '../../scripts/support/dev-routes';
import type { Handle } from '../people';

export interface SeedPost {
  author: Handle;
  age: Duration;
  caption: string;
  tags: string[];
  photos?: string[];
  pollOptions?: string[];
  comments?: [author: Handle, text: string][];
}

export const POSTS: SeedPost[] = [
  {
    author: 'lena.dp',
    age: { hours: 2 },
    caption: 'Day 12. One practical, a lot of haze and an operator who never blinked.',
    tags: ['bts', 'cinematography'],
    photos: ['sets/camera-operator-in-smoke.jpg', 'sets/camera-operator-red-light.jpg'],
    comments: [
      ['mateo.luz', 'That edge light though. What did you have outside the door?'],
      ['lena.dp', 'One M18 through a bedsheet. Don’t tell anyone.'],
      ['meher', 'I can still taste that haze.'],
    ],
  },
  {
    author: 'northlight',
    age: { hours: 4 },
    caption: 'First slate of the Salt Road camera tests. Casting opens this week.',
    tags: ['saltroad', 'indiefilm'],
    photos: [
      'sets/clapperboard-in-desert.jpg',
      'locations/nature-red-desert.jpg',
      'locations/nature-sand-dunes.jpg',
    ],
    comments: [
      ['marcus.bell', 'Dusting off my boots.'],
      ['kenji', 'The light out there does half my job.'],
    ],
  },
  {
    author: 'kenji',
    age: { hours: 7 },
    caption:
      'Settle an argument from the tech scout. A quiet family drama, almost all interiors. Which frame?',
    tags: ['directing'],
    pollOptions: ['1.33', '1.85', '2.39'],
    comments: [
      ['lena.dp', 'You know what I voted for.'],
      ['rohan.cuts', 'Whichever hides the boom.'],
    ],
  },
  {
    author: 'meher',
    age: { hours: 11 },
    caption: 'Six weeks of rehearsal for ninety seconds of screen time. I would do it again tomorrow.',
    tags: ['dance', 'onset'],
    photos: ['sets/dancer-on-stage.jpg'],
    comments: [
      ['ananya.rao', 'Those spins! So proud of you.'],
      ['jade.moves', 'Teach me the footwork, please.'],
      ['kenji', 'Take four is the one.'],
    ],
  },
  {
    author: 'tobi',
    age: { hours: 16 },
    caption: 'Back from service with a clean sensor and new pads. Free from Thursday.',
    tags: ['gear', 'rental'],
    photos: ['gear/camera-cinema-rig.jpg', 'gear/lens-sigma-24mm.jpg'],
    comments: [
      ['lena.dp', 'Hold it for me next week?'],
      ['tobi', 'Send the dates and it’s yours.'],
    ],
  },
  {
    author: 'ananya.rao',
    age: { hours: 22 },
    caption: 'Night shoot, blue haze, forty dancers and one working fan. Mumbai, I love you.',
    tags: ['dance', 'musicvideo'],
    photos: ['sets/music-video-blue-haze.jpg'],
    comments: [['meher', 'Front and centre, as you should be.']],
  },
  {
    author: 'callum.sound',
    age: { hours: 28 },
    caption:
      'A gentle reminder that room tone is thirty seconds of silence, and that your stomach is part of the room.',
    tags: ['sound'],
    comments: [
      ['imogen.hart', 'I said I was sorry.'],
      ['priya.talks', 'Come and say this on the podcast.'],
    ],
  },
  {
    author: 'walt',
    age: { hours: 35 },
    caption: 'The loft at ten past four. It does this every afternoon from October to March.',
    tags: ['locations'],
    photos: ['locations/loft-tall-windows.jpg', 'locations/loft-brick-lounge.jpg'],
    comments: [['lena.dp', 'Walt, I’m writing a scene just to shoot here.']],
  },
  {
    author: 'farah.costume',
    age: { hours: 44 },
    caption:
      'Final fitting. Three weeks of hand embroidery, and the script says she runs through the rain in it.',
    tags: ['costume', 'wardrobe'],
    photos: ['costumes/costume-red-bridal-lehenga.jpg', 'costumes/costume-fitting-on-dress-form.jpg'],
    comments: [
      ['sofia.makeup', 'Please tell me there’s a double.'],
      ['farah.costume', 'There are two. I didn’t sleep.'],
    ],
  },
  {
    author: 'rohan.cuts',
    age: { hours: 53 },
    caption: 'Picture lock. 61 hours of rushes, 94 minutes of film.',
    tags: ['editing', 'postproduction'],
    photos: ['sets/editor-in-edit-bay.jpg'],
    comments: [['nila.menon', 'And you kept my heron shot. Thank you.']],
  },
  {
    author: 'oliver.grant',
    age: { hours: 62 },
    caption:
      'Self-tape advice nobody asked for: a plain wall, a window, and a reader who is quieter than you. That’s the whole list.',
    tags: ['casting', 'selftape'],
    comments: [
      ['arjun.mehta', 'Forwarding this to my reader (my mother).'],
      ['meher', 'Saving this.'],
    ],
  },
  {
    author: 'priya.talks',
    age: { hours: 70 },
    caption: 'Who should I have on Below the Line next?',
    tags: ['podcast'],
    pollOptions: ['A focus puller', 'A Foley artist', 'A script supervisor', 'A stunt double'],
    comments: [['mateo.luz', 'Gaffers have the best stories.']],
  },
  {
    author: 'zoe.laurent',
    age: { days: 3 },
    caption: 'Between takes, when nobody is performing, is when I get the picture.',
    tags: ['unitstills', 'bts'],
    photos: ['sets/period-shoot-camera-crane.jpg', 'sets/crew-on-film-set.jpg'],
    comments: [['imogen.hart', 'I didn’t even see you there.']],
  },
  {
    author: 'mateo.luz',
    age: { days: 4 },
    caption: 'Pre-light done with eleven minutes to spare. Best crew in town.',
    tags: ['lighting'],
    photos: ['gear/lighting-truss-rig.jpg', 'gear/lighting-stage-beams.jpg'],
    comments: [['northlight', 'Booking you again already.']],
  },
  {
    author: 'nila.menon',
    age: { days: 5 },
    caption: 'Our production office for the last month. The commute is hard to beat.',
    tags: ['documentary'],
    photos: ['locations/nature-backwater-houseboat.jpg'],
    comments: [['callum.sound', 'Need a sound recordist? Asking for me.']],
  },
  {
    author: 'meher',
    age: { days: 6 },
    caption: 'New headshots, by a window, with no retouching. This is what walks into the room.',
    tags: ['headshots'],
    photos: ['portraits/woman-dark-hair-sunlight.jpg'],
    comments: [['oliver.grant', 'This is how to do it.']],
  },
  {
    author: 'monsoon.studios',
    age: { days: 7 },
    caption: 'Stage 2 has a fresh coat of green and a new grid. Come and make a mess of it.',
    tags: ['studio', 'vfx'],
    photos: ['locations/studio-green-screen.jpg', 'sets/soundstage-crew.jpg'],
  },
  {
    author: 'sofia.makeup',
    age: { days: 8 },
    caption: '4:30 am call. My favourite hour, before anyone has to be anyone.',
    tags: ['makeup', 'onset'],
    photos: ['costumes/makeup-vanity-mirror.jpg', 'costumes/makeup-hair-styling.jpg'],
    comments: [['marcus.bell', 'The calmest chair on any set.']],
  },
  {
    author: 'kenji',
    age: { days: 9 },
    caption: 'Blocking the warehouse scene. Fourteen marks, one take, no cuts.',
    tags: ['directing', 'bts'],
    photos: ['sets/crew-in-warehouse.jpg'],
    comments: [['lena.dp', 'My back remembers.']],
  },
  {
    author: 'jade.moves',
    age: { days: 10 },
    caption: 'Stills from the neon set. Choreographed on Tuesday, shot on Wednesday.',
    tags: ['dance', 'musicvideo'],
    photos: ['portraits/woman-neon-studio.jpg', 'locations/studio-pink-softboxes.jpg'],
    comments: [['ananya.rao', 'Obsessed.']],
  },
  {
    author: 'imogen.hart',
    age: { days: 12 },
    caption: 'Closing night. Twelve weeks, nine towns, one very tired wig.',
    tags: ['theatre'],
    photos: ['locations/theatre-auditorium.jpg'],
    comments: [['oliver.grant', 'Saw it in Bath. You were wonderful.']],
  },
  {
    author: 'meher',
    age: { days: 14 },
    caption: 'A lookbook day for a friend’s first collection. I got to keep the saree.',
    tags: ['fashion', 'bts'],
    photos: ['sets/fashion-shoot-in-studio.jpg', 'costumes/costume-pink-silk-saree.jpg'],
    comments: [['farah.costume', 'That drape is perfect.']],
  },
  {
    author: 'arjun.mehta',
    age: { days: 17 },
    caption: 'Saw my own name on a cinema front for the first time. Stood across the road for an hour.',
    tags: ['premiere'],
    photos: ['locations/street-neon-cinema-front.jpg'],
    comments: [['rohan.cuts', 'The first of many.']],
  },
  {
    author: 'lena.dp',
    age: { days: 20 },
    caption: 'Lens tests for a short. The oldest one in the case won again.',
    tags: ['cinematography'],
    photos: ['gear/lens-prime-in-hand.jpg', 'gear/camera-on-tripod.jpg'],
    comments: [['tobi', 'It always does.']],
  },
  {
    author: 'marcus.bell',
    age: { days: 23 },
    caption: 'Four hours in the booth as a talking truck. My kids have never respected me more.',
    tags: ['voiceover'],
    photos: ['gear/sound-condenser-microphone.jpg'],
  },
  {
    author: 'meher',
    age: { days: 29 },
    caption: 'My first feature played to a full house last night. Still shaking.',
    tags: ['premiere', 'indiefilm'],
    photos: ['locations/theatre-red-seats.jpg'],
    comments: [['northlight', 'We were in row F. Let’s talk.']],
  },
  {
    author: 'northlight',
    age: { days: 35 },
    caption: 'That’s a wrap on Low Tide. Nineteen days, and the sea behaved for three of them.',
    tags: ['wrap', 'indiefilm'],
    photos: ['locations/nature-sea-cliffs.jpg', 'sets/videographer-with-gimbal.jpg'],
    comments: [['kenji', 'The three best days of my life.']],
  },
  {
    author: 'meher',
    age: { days: 46 },
    caption: 'First day on a real sound stage. I arrived two hours early.',
    tags: ['onset'],
    photos: ['sets/soundstage-crew.jpg'],
  },
];
