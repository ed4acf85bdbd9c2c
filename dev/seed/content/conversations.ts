import type { Duration } from '../../scripts/support/dev-routes';
import type { Handle } from '../people';

/** A text, a seed photo, a listing by its title, or the latest post of an author. */
export type SeedMessage = string | { photo: string } | { listing: string } | { postBy: Handle };

export interface SeedConversation {
  members: [Handle, Handle];
  /** The age of the last message. */
  age: Duration;
  /** Each message starts with the index of its sender in `members`. */
  messages: [0 | 1, SeedMessage][];
  /** The messages after the last reply have not been read. */
  isUnread?: boolean;
}

export const CONVERSATIONS: SeedConversation[] = [
  {
    members: ['meher', 'northlight'],
    age: { minutes: 12 },
    isUnread: true,
    messages: [
      [1, 'Hi Meher, we watched your reel this morning. The Kathak sequence stopped the room.'],
      [0, 'That makes my week, thank you!'],
      [1, { photo: 'sets/dancer-on-stage.jpg' }],
      [1, 'This is the feel for the opening. Could you come in on Thursday at 11?'],
    ],
  },
  {
    members: ['meher', 'tobi'],
    age: { minutes: 50 },
    messages: [
      [0, { listing: 'LED softbox pair' }],
      [0, 'Are these free from the 9th to the 11th?'],
      [1, 'They are. Stands and sandbags come with them.'],
      [1, 'Pickup any time after eight.'],
      [0, 'Perfect, sending the request now.'],
    ],
  },
  {
    members: ['meher', 'lena.dp'],
    age: { hours: 3 },
    isUnread: true,
    messages: [
      [0, { postBy: 'kenji' }],
      [0, 'Did you light this? It has you all over it.'],
      [1, 'Guilty. One lamp and a lot of haze. Coffee after your self-tape?'],
    ],
  },
  {
    members: ['kenji', 'tobi'],
    age: { hours: 5 },
    isUnread: true,
    messages: [
      [0, { listing: 'Cinema camera kit' }],
      [0, 'Does the kit come with a follow focus? Two night shoots next month.'],
    ],
  },
  {
    members: ['northlight', 'walt'],
    age: { hours: 9 },
    isUnread: true,
    messages: [
      [0, 'Is there three-phase power on site, or should we bring a generator?'],
      [1, '100 amps by the loading door. Room for two trucks as well.'],
      [0, 'Great. Can we scout on Friday morning?'],
    ],
  },
  {
    members: ['meher', 'kenji'],
    age: { days: 1, hours: 2 },
    messages: [
      [1, 'Picture is locked. Your last scene made the cut untouched.'],
      [1, { photo: 'sets/editing-suite.jpg' }],
      [0, "I can't wait to see it. Tell me when ADR is and I'll be there."],
    ],
  },
  {
    members: ['meher', 'jade.moves'],
    age: { days: 2 },
    messages: [
      [0, 'Is the studio still ours on Sunday?'],
      [1, 'Ten till two. Bring the ghungroos.'],
    ],
  },
  {
    members: ['lena.dp', 'kenji'],
    age: { days: 2, hours: 6 },
    messages: [
      [1, 'Shot list is done. 31 setups, two days. Be honest.'],
      [0, 'Cut six and you have a deal.'],
    ],
  },
  {
    members: ['meher', 'farah.costume'],
    age: { days: 4 },
    messages: [
      [1, { listing: 'Red bridal lehenga' }],
      [1, 'This is the one I mentioned. It moves beautifully on camera.'],
      [0, "Gorgeous. I'll show the designer tomorrow."],
    ],
  },
  {
    members: ['meher', 'zoe.laurent'],
    age: { days: 6 },
    messages: [
      [0, 'Do you have any headshot slots while you are in town?'],
      [1, 'One left, on the 18th at golden hour. Want it?'],
    ],
  },
];
