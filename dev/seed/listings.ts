import type { ListingCategory, ListingCondition, ListingRequest } from '@/lib/api/generated/types.gen';

import type { Handle } from './people';

const BURBANK = 5331835;
const GLENDALE = 5352423;
const PASADENA = 5381396;

type Terms = Omit<ListingRequest, 'title' | 'description' | 'category' | 'cityId' | 'photoKeys'>;

export interface SeedListing {
  seller: Handle;
  title: string;
  description: string;
  category: ListingCategory;
  terms: Terms;
  photos: string[];
  /** Defaults to the seller's city. */
  cityId?: number;
  /** Days from today. */
  blockedDays?: number[];
  /** Defaults to live. */
  status?: 'pending_review' | 'archived';
  rejectionNote?: string;
}

function createRental(ratePerDayMinor: number, condition: ListingCondition = 'good'): Terms {
  return { mode: 'rent', ratePerDayMinor, condition };
}

function createSale(priceMinor: number, condition: ListingCondition, quantity = 1): Terms {
  return { mode: 'sale', priceMinor, condition, quantity, offersPickup: true, offersDelivery: true };
}

function createDailyService(ratePerDayMinor: number): Terms {
  return { mode: 'service', ratePerDayMinor };
}

function createRemoteService(priceMinor: number, deliveryDays: number): Terms {
  return { mode: 'service', priceMinor, deliveryDays, isRemote: true };
}

/** Newest first. */
export const LISTINGS: SeedListing[] = [
  {
    seller: 'tobi',
    title: 'Cinema camera kit',
    description:
      'Super 35 body with a 24-70 zoom, matte box, follow focus, 7-inch monitor, four V-mount batteries and two 1 TB cards. Tested and charged before every pickup.',
    category: 'cameras',
    terms: createRental(24000),
    photos: ['gear/camera-cinema-rig.jpg', 'gear/camera-on-tripod.jpg', 'sets/camera-operator-in-smoke.jpg'],
    cityId: BURBANK,
    blockedDays: [3, 4, 11],
  },
  {
    seller: 'lena.dp',
    title: '50 mm prime lens',
    description: 'f/1.4, E mount. Clean glass and a smooth focus ring. Comes with both caps and a hood.',
    category: 'lenses',
    terms: createSale(42000, 'good', 2),
    photos: ['gear/lens-prime-in-hand.jpg', 'gear/lens-sigma-24mm.jpg'],
    cityId: GLENDALE,
  },
  {
    seller: 'tobi',
    title: 'LED softbox pair',
    description:
      'Two bi-colour 150 W panels with softboxes, grids, stands and sandbags. Fits in a hatchback.',
    category: 'lighting',
    terms: createRental(2000),
    photos: ['gear/lighting-softbox-and-tripod.jpg', 'locations/studio-pink-softboxes.jpg'],
    cityId: PASADENA,
    blockedDays: [6],
  },
  {
    seller: 'rohan.cuts',
    title: 'Edit and colour grade',
    description:
      'A film editor for your short or music video of up to 10 minutes: assembly, fine cut and grade, with two rounds of notes.',
    category: 'services',
    terms: createRemoteService(60000, 10),
    photos: ['sets/editor-in-edit-bay.jpg', 'sets/editing-suite.jpg'],
  },
  {
    seller: 'farah.costume',
    title: 'Red bridal lehenga',
    description:
      'Hand-embroidered silk with dupatta and jewellery. Fits 32 to 36, and I alter it for your actor.',
    category: 'costumes',
    terms: createRental(8500),
    photos: ['costumes/costume-red-bridal-lehenga.jpg', 'costumes/costume-fitting-on-dress-form.jpg'],
  },
  {
    seller: 'walt',
    title: '1950s picture car',
    description: 'Runs and drives. I bring it to set and stay with it for up to ten hours.',
    category: 'props',
    terms: createRental(45000),
    photos: ['costumes/prop-vintage-car.jpg'],
    blockedDays: [5, 12, 19],
  },
  {
    seller: 'callum.sound',
    title: 'Studio condenser microphone',
    description:
      'Large diaphragm, with shock mount, pop filter and a 5 m cable. Good for ADR and voice-over.',
    category: 'sound',
    terms: createRental(3500),
    photos: ['gear/sound-condenser-microphone.jpg'],
  },
  {
    seller: 'sofia.makeup',
    title: 'Hair and makeup on set',
    description: 'Ten hours for up to four actors, kit included. Natural, period and light effects work.',
    category: 'makeup',
    terms: createDailyService(48000),
    photos: ['costumes/makeup-hair-styling.jpg', 'costumes/makeup-vanity-mirror.jpg'],
  },
  {
    seller: 'tobi',
    title: 'Sony FX3 body',
    description: 'Full-frame body with the top handle, a cage, three batteries and a 160 GB card.',
    category: 'cameras',
    terms: createRental(11000),
    photos: ['gear/camera-sony-fx3.jpg'],
  },
  {
    seller: 'mateo.luz',
    title: 'Gaffer with a lighting van',
    description: 'A ten-hour day with my one-ton grip and lighting package. Los Angeles County.',
    category: 'services',
    terms: createDailyService(75000),
    photos: ['sets/crew-in-warehouse.jpg', 'gear/lighting-truss-rig.jpg'],
  },
  {
    seller: 'tobi',
    title: 'Acrylic clapperboard',
    description: 'Dry-erase slate with colour sticks and a marker.',
    category: 'props',
    terms: createSale(3500, 'new', 12),
    photos: ['gear/accessory-clapperboard.jpg', 'sets/clapperboard-in-desert.jpg'],
  },
  {
    seller: 'lena.dp',
    title: 'Sigma 24 mm f/1.4',
    description: 'A fast wide prime for night exteriors and tight rooms. Includes a variable ND filter.',
    category: 'lenses',
    terms: createRental(3000),
    photos: ['gear/lens-sigma-24mm.jpg'],
  },
  {
    seller: 'farah.costume',
    title: 'Period wardrobe rail',
    description: 'Thirty pieces from the 1960s and 70s for background artists, steamed and labelled by size.',
    category: 'costumes',
    terms: createRental(14000),
    photos: ['costumes/costume-wardrobe-rail.jpg', 'costumes/costume-garments-on-rails.jpg'],
  },
  {
    seller: 'callum.sound',
    title: 'Sound design and mix',
    description: 'Dialogue edit, effects and a stereo mix for a film of up to 15 minutes, with stems.',
    category: 'services',
    terms: createRemoteService(45000, 14),
    photos: ['sets/sound-engineer-at-console.jpg', 'locations/studio-music-recording.jpg'],
  },
  {
    seller: 'tobi',
    title: '4K camera drone',
    description:
      'Three batteries, ND filters and a landing pad. Bring your remote pilot certificate to the pickup.',
    category: 'cameras',
    terms: createRental(9500),
    photos: ['gear/camera-drone.jpg'],
    cityId: BURBANK,
  },
  {
    seller: 'walt',
    title: 'Manual typewriter',
    description: 'A working 1940s machine with a fresh ribbon. Some wear on the space bar.',
    category: 'props',
    terms: createSale(16000, 'used'),
    photos: ['costumes/prop-typewriter.jpg', 'costumes/prop-antique-keyboard.jpg'],
  },
  {
    seller: 'mateo.luz',
    title: 'Moving-head beam lights',
    description: 'Four heads with a controller and a hazer, for music videos and stage scenes.',
    category: 'lighting',
    terms: createRental(18000),
    photos: ['gear/lighting-stage-beams.jpg', 'sets/music-video-blue-haze.jpg'],
  },
  {
    seller: 'sofia.makeup',
    title: 'False lash kit',
    description: 'Twenty sealed pairs in five styles, with latex-free glue and an applicator.',
    category: 'makeup',
    terms: createSale(4800, 'new', 6),
    photos: ['costumes/makeup-false-eyelashes.jpg'],
  },
  {
    seller: 'priya.talks',
    title: 'Broadcast microphone',
    description: 'Used for one podcast season in a smoke-free room. With boom arm and original box.',
    category: 'sound',
    terms: createSale(24000, 'good'),
    photos: ['gear/sound-broadcast-microphone.jpg', 'sets/podcast-recording.jpg'],
  },
  {
    seller: 'zoe.laurent',
    title: '35 mm film SLR',
    description: 'Serviced last spring, with new light seals and an accurate meter. 50 mm lens included.',
    category: 'cameras',
    terms: createSale(21000, 'used'),
    photos: ['gear/camera-film-slr-in-hand.jpg'],
  },
  {
    seller: 'oliver.grant',
    title: 'Pinstripe three-piece suit',
    description: 'Wool, 40 regular. Worn for six shooting days and dry-cleaned.',
    category: 'costumes',
    terms: createSale(18000, 'good'),
    photos: ['costumes/costume-pinstripe-suit.jpg'],
  },
  {
    seller: 'monsoon.studios',
    title: 'Green screen studio with crew',
    description: 'A pre-lit 12 m cyclorama with an operator and a live key preview, for eight hours.',
    category: 'services',
    terms: createDailyService(52000),
    photos: ['locations/studio-green-screen.jpg', 'sets/soundstage-crew.jpg'],
  },
  {
    seller: 'tobi',
    title: 'On-camera shotgun microphone',
    description: 'With a shock mount, a windshield and both cables.',
    category: 'sound',
    terms: createSale(10000, 'new', 5),
    photos: ['gear/sound-on-camera-microphone.jpg'],
  },
  {
    seller: 'monsoon.studios',
    title: 'Silent power generator',
    description: '7 kW inverter with distribution box and 30 m of cable. Fuel is extra.',
    category: 'lighting',
    terms: createRental(7000),
    photos: ['gear/lighting-power-generator.jpg'],
  },
  {
    seller: 'sofia.makeup',
    title: 'Lit makeup station',
    description: 'A folding mirror with dimmable bulbs, a table and a tall chair.',
    category: 'makeup',
    terms: createRental(4000),
    photos: ['costumes/makeup-vanity-mirror.jpg'],
  },
  {
    seller: 'zoe.laurent',
    title: 'Headshot session',
    description: 'Two looks in my studio, with eight retouched photos for your casting profile.',
    category: 'services',
    terms: { mode: 'service', priceMinor: 22000, deliveryDays: 5 },
    photos: ['sets/fashion-shoot-in-studio.jpg', 'sets/photographers-reviewing-shots.jpg'],
  },
  {
    seller: 'meher',
    title: 'Phone gimbal',
    description:
      'I shot a year of self-tapes and reels on it. Folds flat, and the battery still lasts all day.',
    category: 'cameras',
    terms: createSale(6500, 'used'),
    photos: ['gear/camera-phone-gimbal.jpg'],
  },
  {
    seller: 'tobi',
    title: 'Lighting truss with par cans',
    description: 'Six metres of truss with eight LED pars, stands and safety cables.',
    category: 'lighting',
    terms: createRental(12000),
    photos: ['gear/lighting-truss-rig.jpg'],
    status: 'pending_review',
  },
  {
    seller: 'farah.costume',
    title: 'Pink silk saree',
    description: 'Kanjivaram silk with a matching blouse. It drapes well under hard light.',
    category: 'costumes',
    terms: createRental(4500, 'new'),
    photos: ['costumes/costume-pink-silk-saree.jpg', 'costumes/costume-white-bridal-saree.jpg'],
    status: 'pending_review',
  },
  {
    seller: 'tobi',
    title: 'Vintage stage microphone',
    description: 'Chrome body, looks great on camera.',
    category: 'props',
    terms: createSale(9000, 'used'),
    photos: ['gear/sound-vintage-microphone.jpg'],
    rejectionNote: 'Please say whether it works, and add a photo of the connector.',
  },
  {
    seller: 'tobi',
    title: 'Handheld camcorder',
    description: 'For found-footage scenes. Two batteries and a charger.',
    category: 'cameras',
    terms: createRental(2500, 'used'),
    photos: ['gear/camera-sony-handycam.jpg'],
    status: 'archived',
  },
];
