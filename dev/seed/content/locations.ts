import type { LocationAmenity, LocationStyle } from '@/lib/api/generated';

import type { Handle } from '../people';

export type SeedLocation = {
  owner: Handle;
  title: string;
  description: string;
  style: LocationStyle;
  /** The invented address, its neighbourhood, latitude and longitude. */
  place: [string, string, number, number];
  dailyRate: number;
  crewCapacity: number;
  /** Separated by commas. */
  tags: string;
  amenities: LocationAmenity[];
  houseRules?: string;
  /** Names in locations/, or paths, without the extension. Separated by spaces. */
  photos: string;
  /** Days from today. */
  blockedDays?: number[];
  isPending?: boolean;
  rejectionNote?: string;
};

const HOME_RULES = 'Floor protection under all stands.\nNo smoke or open flame.\nWrap by 10 pm.';
const STAGE_RULES =
  'Bring your certificate of liability.\nWater-based haze only.\nLeave the floor as you found it.';
const OUTDOOR_RULES = 'Vehicles stay on the track.\nNo fires.\nTake all rubbish with you.';

/** Newest first. */
export const LOCATIONS: SeedLocation[] = [
  {
    owner: 'walt',
    title: 'Brick loft with north light',
    description:
      'A 3,200 sq ft loft in a 1924 toy factory. Steel windows give soft light all day, and the furniture can stay or go. The freight lift opens straight into the space.',
    style: 'industrial',
    place: ['418 Molino Street, Unit 5, Los Angeles, CA 90013', 'Arts District', 34.0418, -118.2333],
    dailyRate: 850,
    crewCapacity: 25,
    tags: 'loft, exposed brick, tall windows, apartment',
    amenities: ['parking', 'three_phase_power', 'green_room', 'wifi', 'natural_light', 'restrooms'],
    houseRules: HOME_RULES,
    photos: 'loft-brick-lounge loft-tall-windows loft-double-height loft-industrial',
    blockedDays: [9, 10, 19],
  },
  {
    owner: 'kenji',
    title: 'Modern villa under the oaks',
    description:
      'Glass, cedar and concrete on half an acre. The living room opens to the lawn, and the pool catches the sunset.',
    style: 'residential',
    place: ['2741 Laurel Pass, Los Angeles, CA 90046', 'Hollywood Hills', 34.1192, -118.3791],
    dailyRate: 2400,
    crewCapacity: 30,
    tags: 'villa, pool, modern, garden',
    amenities: ['parking', 'wifi', 'air_conditioning', 'natural_light', 'makeup_room', 'night_shoots'],
    houseRules: HOME_RULES,
    photos: 'villa-exterior-dusk villa-living-room villa-white-with-pool',
    blockedDays: [5, 6],
  },
  {
    owner: 'walt',
    title: 'Working warehouse with loading dock',
    description:
      '18,000 sq ft of concrete floor and racking, with 28 ft ceilings. Drive vehicles in through two roller doors. No neighbours after six.',
    style: 'industrial',
    place: ['3620 East 26th Street, Vernon, CA 90058', 'Vernon', 34.0098, -118.2043],
    dailyRate: 1200,
    crewCapacity: 80,
    tags: 'warehouse, concrete, high ceilings, drive-in',
    amenities: ['parking', 'three_phase_power', 'loading_dock', 'night_shoots', 'blackout', 'restrooms'],
    houseRules: STAGE_RULES,
    photos: 'warehouse-floor warehouse-storage-hall sets/crew-in-warehouse',
  },
  {
    owner: 'walt',
    title: 'Farmhouse kitchen and garden',
    description:
      'A sunlit kitchen with a marble island and French doors to the patio and herb garden. Popular for food, family and lifestyle shoots.',
    style: 'residential',
    place: ['1285 North Hill Avenue, Pasadena, CA 91104', 'Bungalow Heaven', 34.1671, -118.1215],
    dailyRate: 950,
    crewCapacity: 15,
    tags: 'kitchen, garden, farmhouse, family home',
    amenities: ['parking', 'wifi', 'natural_light', 'catering_area', 'air_conditioning'],
    houseRules: HOME_RULES,
    photos: 'farmhouse-kitchen farmhouse-patio farmhouse-living-room',
    blockedDays: [9],
  },
  {
    owner: 'northlight',
    title: 'Green screen soundstage',
    description:
      'A pre-lit 40 ft green screen and a white cyclorama on one silent stage, with a grid, a client lounge and two dressing rooms.',
    style: 'studio',
    place: ['2210 West Empire Avenue, Burbank, CA 91504', 'Media District', 34.1905, -118.3362],
    dailyRate: 1500,
    crewCapacity: 45,
    tags: 'soundstage, green screen, cyclorama',
    amenities: [
      'parking',
      'three_phase_power',
      'green_room',
      'makeup_room',
      'soundproofing',
      'blackout',
      'step_free_access',
      'air_conditioning',
    ],
    houseRules: STAGE_RULES,
    photos: 'studio-green-screen studio-white-cyclorama sets/soundstage-crew',
  },
  {
    owner: 'walt',
    title: '1927 picture palace',
    description:
      'Nine hundred red velvet seats under a vaulted ceiling, a working projection booth and a neon marquee on the street.',
    style: 'indoor',
    place: ['842 South Broadway, Los Angeles, CA 90014', 'Historic Core', 34.0427, -118.2556],
    dailyRate: 3200,
    crewCapacity: 100,
    tags: 'cinema, theatre, period, neon, stage',
    amenities: [
      'three_phase_power',
      'green_room',
      'makeup_room',
      'blackout',
      'night_shoots',
      'restrooms',
      'loading_dock',
    ],
    houseRules: STAGE_RULES,
    photos: 'theatre-vaulted-cinema theatre-red-seats theatre-auditorium street-neon-cinema-front',
  },
  {
    owner: 'lena.dp',
    title: 'Private bluff over the Pacific',
    description:
      'Four acres of cliff top with a path to the beach. Nothing built is in frame for 270 degrees, and golden hour lasts.',
    style: 'nature',
    place: ['29150 Cliffside Drive, Malibu, CA 90265', 'Point Dume', 34.0055, -118.8021],
    dailyRate: 1800,
    crewCapacity: 40,
    tags: 'cliffs, ocean, beach, sunset',
    amenities: ['parking', 'natural_light', 'restrooms'],
    houseRules: OUTDOOR_RULES,
    photos: 'nature-sea-cliffs nature-sand-dunes sets/videographer-with-gimbal',
  },
  {
    owner: 'tobi',
    title: 'Daylight photo studio',
    description:
      'A white cyclorama, coloured seamless and a wall of west-facing windows. Stands and softboxes are included.',
    style: 'studio',
    place: ['5835 Washington Boulevard, Culver City, CA 90232', 'Hayden Tract', 34.0318, -118.3759],
    dailyRate: 420,
    crewCapacity: 12,
    tags: 'cyclorama, fashion, portrait',
    amenities: ['wifi', 'makeup_room', 'natural_light', 'air_conditioning', 'step_free_access'],
    houseRules: STAGE_RULES,
    photos: 'studio-white-cyclorama studio-pink-softboxes sets/fashion-shoot-in-studio',
  },
  {
    owner: 'mateo.luz',
    title: 'Canyon cabin in the woods',
    description:
      'A hand-built timber cabin with a wood stove, at the end of a dirt road among oak trees. It passes for the mountains.',
    style: 'residential',
    place: ['1130 Old Topanga Canyon Road, Topanga, CA 90290', 'Topanga Canyon', 34.1032, -118.6213],
    dailyRate: 640,
    crewCapacity: 12,
    tags: 'cabin, forest, rustic, fireplace',
    amenities: ['parking', 'night_shoots', 'natural_light'],
    houseRules: HOME_RULES,
    photos: 'cabin-exterior cabin-stove cabin-bedroom nature-autumn-forest',
  },
  {
    owner: 'jade.moves',
    title: 'Palm court and pool deck',
    description:
      'The courtyard of a 1960s motel: a long pool, tall palms and festoon lights. Made for music videos.',
    style: 'outdoor',
    place: ['1720 Ocean Park Boulevard, Santa Monica, CA 90405', 'Ocean Park', 34.0131, -118.4657],
    dailyRate: 1100,
    crewCapacity: 35,
    tags: 'pool, motel, palms, sunset, retro',
    amenities: ['parking', 'restrooms', 'catering_area', 'night_shoots', 'natural_light'],
    houseRules: HOME_RULES,
    photos: 'resort-pool-dusk resort-palms-evening resort-pool-deck',
  },
  {
    owner: 'walt',
    title: 'Red rock desert ranch',
    description:
      'Two hundred acres of rock, dunes and dirt road, with a level base camp for trucks. Drones and picture cars are welcome.',
    style: 'nature',
    place: ['10700 Escondido Canyon Road, Agua Dulce, CA 91390', 'Vasquez Rocks', 34.4872, -118.3189],
    dailyRate: 780,
    crewCapacity: 120,
    tags: 'desert, dunes, ranch, western, road',
    amenities: ['parking', 'night_shoots', 'natural_light'],
    houseRules: OUTDOOR_RULES,
    photos: 'nature-red-desert nature-sand-dunes sets/clapperboard-in-desert',
  },
  {
    owner: 'northlight',
    title: 'Backlot streets with a tram',
    description:
      'Three blocks of facades: a whitewashed lane, a high street with a working tram, and a neon corner for wet-downs.',
    style: 'outdoor',
    place: ['1050 Air Way, Glendale, CA 91201', 'Grand Central', 34.1612, -118.2843],
    dailyRate: 2800,
    crewCapacity: 150,
    tags: 'street, alley, neon, period',
    amenities: [
      'parking',
      'three_phase_power',
      'night_shoots',
      'catering_area',
      'restrooms',
      'step_free_access',
    ],
    houseRules: STAGE_RULES,
    photos: 'street-whitewashed-lane street-red-tram street-neon-cinema-front',
  },
  {
    owner: 'monsoon.studios',
    title: 'Shooting floor in Andheri',
    description: 'A 6,000 sq ft air-conditioned floor with a chroma wall, catwalks and two vanity rooms.',
    style: 'studio',
    place: ['Plot 14, Veera Desai Road, Andheri West, Mumbai 400053', 'Andheri West', 19.1364, 72.8345],
    dailyRate: 520,
    crewCapacity: 70,
    tags: 'soundstage, green screen, dance',
    amenities: [
      'three_phase_power',
      'air_conditioning',
      'makeup_room',
      'soundproofing',
      'night_shoots',
      'catering_area',
    ],
    houseRules: STAGE_RULES,
    photos: 'studio-pink-softboxes studio-green-screen sets/crew-on-film-set',
  },
  {
    owner: 'farah.costume',
    title: 'Garment mill in Lower Parel',
    description:
      'Rows of sewing machines under a sawtooth roof, and a bare storage hall next door. Workers can appear as background.',
    style: 'industrial',
    place: ['Gala 22, Senapati Bapat Marg, Lower Parel, Mumbai 400013', 'Lower Parel', 18.9986, 72.8271],
    dailyRate: 380,
    crewCapacity: 50,
    tags: 'factory, mill, warehouse',
    amenities: ['three_phase_power', 'loading_dock', 'night_shoots', 'restrooms'],
    houseRules: STAGE_RULES,
    photos: 'warehouse-garment-factory warehouse-storage-hall warehouse-floor',
  },
  {
    owner: 'arjun.mehta',
    title: 'Sea-facing bungalow in Juhu',
    description: 'A white bungalow with a pool, coconut palms and its own gate to the beach.',
    style: 'residential',
    place: ['7 Juhu Tara Road, Juhu, Mumbai 400049', 'Juhu', 19.0951, 72.8282],
    dailyRate: 900,
    crewCapacity: 40,
    tags: 'villa, pool, beach, palms',
    amenities: ['parking', 'air_conditioning', 'makeup_room', 'natural_light', 'catering_area'],
    houseRules: HOME_RULES,
    photos: 'villa-white-with-pool resort-palms-evening villa-living-room',
  },
  {
    owner: 'oliver.grant',
    title: 'Victorian playhouse',
    description: 'A 400-seat auditorium with a gilded circle, a fly floor and peeling dressing rooms.',
    style: 'indoor',
    place: ['61 Hoxton Street, London N1 6NH', 'Hoxton', 51.5302, -0.0801],
    dailyRate: 1900,
    crewCapacity: 60,
    tags: 'theatre, period, stage, backstage',
    amenities: ['three_phase_power', 'green_room', 'makeup_room', 'blackout', 'restrooms'],
    houseRules: STAGE_RULES,
    photos: 'theatre-auditorium theatre-red-seats sets/dancer-on-stage',
  },
  {
    owner: 'callum.sound',
    title: 'Analogue recording studio',
    description:
      'A wood-lined live room and a control room with a 1978 console that works. An engineer is on hand.',
    style: 'studio',
    place: ['Arch 9, Bonny Street, London NW1 9PG', 'Camden', 51.5412, -0.1391],
    dailyRate: 560,
    crewCapacity: 14,
    tags: 'music, recording, vintage',
    amenities: ['soundproofing', 'blackout', 'wifi', 'air_conditioning', 'night_shoots'],
    houseRules: STAGE_RULES,
    photos: 'studio-music-recording sets/sound-engineer-at-console sets/podcast-recording',
  },
  {
    owner: 'imogen.hart',
    title: 'Double-height canal loft',
    description: 'A converted print works with a mezzanine bedroom and tall windows over the canal.',
    style: 'residential',
    place: ['Unit 3, 24 White Post Lane, London E9 5EN', 'Hackney Wick', 51.5428, -0.0231],
    dailyRate: 740,
    crewCapacity: 18,
    tags: 'loft, apartment, mezzanine',
    amenities: ['wifi', 'natural_light', 'restrooms'],
    houseRules: HOME_RULES,
    photos: 'loft-double-height loft-industrial loft-tall-windows',
  },
  {
    owner: 'walt',
    title: 'Mountain lake with a jetty',
    description: 'A still, private lake ringed by pines, with a jetty and a rowing boat.',
    style: 'nature',
    place: ['28200 North Shore Road, Lake Arrowhead, CA 92352', 'North Shore', 34.2681, -117.1772],
    dailyRate: 1350,
    crewCapacity: 45,
    tags: 'lake, forest, mountain',
    amenities: ['parking', 'natural_light', 'restrooms'],
    houseRules: OUTDOOR_RULES,
    photos: 'nature-mountain-lake nature-autumn-forest cabin-exterior',
    isPending: true,
  },
  {
    owner: 'walt',
    title: 'Steel-frame mezzanine office',
    description: 'An open-plan office above the factory floor, with original ironwork.',
    style: 'indoor',
    place: ['1340 East 6th Street, Los Angeles, CA 90021', 'Arts District', 34.0379, -118.2361],
    dailyRate: 480,
    crewCapacity: 16,
    tags: 'office, loft',
    amenities: ['wifi', 'natural_light', 'restrooms'],
    photos: 'loft-industrial loft-double-height loft-tall-windows',
    rejectionNote: 'These photos show your brick loft. Please add photos of the office itself.',
  },
];
