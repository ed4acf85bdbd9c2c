import type { OrderKind, OrderRole, OrderStatusAction } from '@/lib/api/generated/types.gen';

import type { Duration } from '../../scripts/support/dev-routes';
import type { Handle } from '../people';

export type SeedOrderStep =
  | { type: 'act'; role: OrderRole; action: OrderStatusAction; note?: string }
  | { type: 'pay' }
  | { type: 'dispute'; role: OrderRole; reason: string; photo?: string }
  | { type: 'respond'; role: OrderRole; response: string }
  | { type: 'decide'; inFavorOf: OrderRole; note: string }
  | { type: 'review'; role: OrderRole; stars: number; text: string };

export interface SeedOrder {
  buyer: Handle;
  /** A dated order takes the first free dates from this many days after it is placed. The default is 0. */
  startsInDays?: number;
  dayCount?: number;
  note?: string;
  deliveryAddress?: string;
  steps: SeedOrderStep[];
}

interface RecentOrder extends SeedOrder {
  /** A listing's title, or the owner of the location to book. */
  target: { title: string } | { locationOwner: Handle };
  age: Duration;
}

export const ACCEPT: SeedOrderStep = { type: 'act', role: 'seller', action: 'accept' };
export const PAY: SeedOrderStep = { type: 'pay' };
export const CONFIRM: SeedOrderStep = { type: 'act', role: 'buyer', action: 'confirm_receipt' };

/** Oldest first. Together they leave an order in every status. */
export const RECENT_ORDERS: RecentOrder[] = [
  {
    buyer: 'meher',
    target: { title: 'Studio condenser microphone' },
    age: { days: 16 },
    steps: [
      ACCEPT,
      PAY,
      {
        type: 'dispute',
        role: 'buyer',
        reason: 'There is a loud hum on every take, with two different cables.',
      },
      { type: 'respond', role: 'seller', response: 'I hear it too now. The capsule needs a service, sorry.' },
      { type: 'decide', inFavorOf: 'buyer', note: 'The owner confirms the fault, so the order is refunded.' },
    ],
  },
  {
    buyer: 'meher',
    target: { title: 'Acrylic clapperboard' },
    age: { days: 12 },
    steps: [{ type: 'act', role: 'seller', action: 'dispatch' }, CONFIRM],
  },
  {
    buyer: 'northlight',
    target: { title: '4K camera drone' },
    age: { days: 7 },
    dayCount: 2,
    note: 'Aerials of the reservoir for our opening sequence.',
    steps: [
      ACCEPT,
      PAY,
      {
        type: 'dispute',
        role: 'buyer',
        reason:
          'The gimbal would not calibrate, so the horizon tilts in every shot. We lost the first morning.',
        photo: 'gear/camera-drone.jpg',
      },
      {
        type: 'respond',
        role: 'seller',
        response: 'It calibrated at pickup, and it came back with a bent guard.',
      },
    ],
  },
  {
    buyer: 'lena.dp',
    target: { title: 'Sony FX3 body' },
    age: { days: 4 },
    startsInDays: 8,
    steps: [
      { type: 'act', role: 'seller', action: 'decline', note: 'It is in for a sensor clean that week.' },
    ],
  },
  {
    buyer: 'meher',
    target: { title: 'Red bridal lehenga' },
    age: { days: 4 },
    startsInDays: 9,
    steps: [{ type: 'act', role: 'buyer', action: 'cancel', note: 'The shoot has moved to spring.' }],
  },
  {
    buyer: 'meher',
    target: { title: 'On-camera shotgun microphone' },
    age: { days: 2 },
    deliveryAddress: '1450 Echo Park Ave, Apt 6, Los Angeles, CA 90026',
    steps: [
      { type: 'act', role: 'seller', action: 'dispatch', note: 'Sent by courier, tracking 4417 2290 08.' },
    ],
  },
  {
    buyer: 'northlight',
    target: { locationOwner: 'walt' },
    age: { days: 2 },
    startsInDays: 4,
    dayCount: 2,
    note: 'Two dialogue scenes, no rigging on the walls.',
    steps: [ACCEPT, PAY],
  },
  {
    buyer: 'lena.dp',
    target: { title: 'Sony FX3 body' },
    age: { days: 2 },
    dayCount: 2,
    steps: [ACCEPT, PAY, CONFIRM],
  },
  {
    buyer: 'northlight',
    target: { title: 'Cinema camera kit' },
    age: { days: 1 },
    dayCount: 3,
    note: 'Our first AC will collect it at 7.',
    steps: [ACCEPT, PAY],
  },
  {
    buyer: 'meher',
    target: { title: 'LED softbox pair' },
    age: { days: 1 },
    startsInDays: 20,
    dayCount: 3,
    note: 'For a weekend of self-tapes.',
    steps: [ACCEPT, PAY],
  },
  {
    buyer: 'kenji',
    target: { title: 'On-camera shotgun microphone' },
    age: { days: 1 },
    steps: [
      {
        type: 'dispute',
        role: 'buyer',
        reason: 'The box had no shock mount or windscreen, unlike the photos.',
      },
    ],
  },
  {
    buyer: 'meher',
    target: { title: 'Headshot session' },
    age: { hours: 9 },
    note: 'Two looks, one commercial and one theatrical.',
    steps: [ACCEPT],
  },
  {
    buyer: 'lena.dp',
    target: { title: 'Acrylic clapperboard' },
    age: { hours: 9 },
    deliveryAddress: '820 S Grand Ave, Unit 1204, Los Angeles, CA 90017',
    steps: [],
  },
  {
    buyer: 'lena.dp',
    target: { locationOwner: 'walt' },
    age: { hours: 9 },
    startsInDays: 15,
    note: 'A coffee commercial in natural light. We would wrap by five.',
    steps: [],
  },
  {
    buyer: 'northlight',
    target: { title: '1950s picture car' },
    age: { hours: 3 },
    startsInDays: 14,
    dayCount: 2,
    note: 'Parked in two street scenes. Nobody drives it.',
    steps: [],
  },
  {
    buyer: 'kenji',
    target: { title: 'Cinema camera kit' },
    age: { hours: 3 },
    startsInDays: 16,
    dayCount: 2,
    note: 'My first short. Could you show me the follow focus at pickup?',
    steps: [],
  },
];

/** The buyers of the completed orders that give items their ratings. */
export const PAST_BUYERS: Handle[] = [
  'northlight',
  'arjun.mehta',
  'lena.dp',
  'marcus.bell',
  'imogen.hart',
  'jade.moves',
  'meher',
];

export const BUYER_REVIEWS: Record<OrderKind, { stars: number; text: string }[]> = {
  sale: [
    { stars: 5, text: 'Exactly as described and packed with care.' },
    { stars: 5, text: 'Ordered on Monday, on set by Wednesday.' },
    { stars: 4, text: 'Good value. Pickup took a couple of messages to arrange.' },
  ],
  rental: [
    { stars: 5, text: 'Spotless and ready to go. Pickup took five minutes.' },
    { stars: 5, text: 'Saved our shoot day when another rental fell through.' },
    { stars: 4, text: 'Everything was there and looked great on camera. A little wear on the case.' },
    { stars: 5, text: 'Relaxed about a late return when we ran over. I will rent again.' },
    { stars: 4, text: 'Did the job at a fair rate. Bring a second person to carry it.' },
  ],
  booking: [
    { stars: 5, text: 'The light is even better than in the photos. Easy load-in and plenty of power.' },
    { stars: 5, text: 'A host who understands crews. We got three looks out of one day.' },
    { stars: 4, text: 'Beautiful on camera. Some traffic noise after four, so shoot dialogue early.' },
    { stars: 5, text: 'Room for the whole crew, and parking right outside.' },
    { stars: 4, text: 'Just what the scene needed. Plan extra time for the drive.' },
  ],
  service: [
    { stars: 5, text: 'Understood the brief at once and made it better.' },
    { stars: 5, text: 'Calm, quick and on time. Already booked again.' },
    { stars: 4, text: 'Lovely work. It took one more round of notes than we planned.' },
  ],
};

export const SELLER_REVIEW = { stars: 5, text: 'Clear messages and right on time. Welcome back whenever.' };
