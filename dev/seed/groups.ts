import type { GroupVisibility } from '@/lib/api/generated/types.gen';

import type { Handle } from './people';

export interface SeedGroup {
  name: string;
  description: string;
  visibility: GroupVisibility;
  owner: Handle;
  /** The name of a seed photo. */
  cover: string;
  members: Handle[];
  /** Users whose request to join is still open. */
  requesters?: Handle[];
  posts: { author: Handle; hoursAgo: number; caption: string; photo?: string }[];
}

export const GROUPS: SeedGroup[] = [
  {
    name: 'LA Indie Filmmakers',
    description:
      'Crew calls, favours and war stories from low-budget sets around Los Angeles. Say what you pay.',
    visibility: 'public',
    owner: 'northlight',
    cover: 'sets/crew-on-film-set.jpg',
    members: [
      'meher',
      'kenji',
      'lena.dp',
      'tobi',
      'walt',
      'mateo.luz',
      'jade.moves',
      'dana.mod',
      'marcus.bell',
    ],
    posts: [
      {
        author: 'walt',
        hoursAgo: 98,
        caption: 'Permits downtown are taking six working days this month, not three. File early.',
      },
      {
        author: 'northlight',
        hoursAgo: 52,
        caption: 'Rough-cut night is back on the last Thursday. Bring ten minutes and a thick skin.',
        photo: 'locations/theatre-red-seats.jpg',
      },
      {
        author: 'mateo.luz',
        hoursAgo: 20,
        caption: 'My truck is free this weekend after a cancellation. Half rate for a short from this group.',
        photo: 'gear/lighting-truss-rig.jpg',
      },
    ],
  },
  {
    name: 'Self-Tape Club',
    description:
      'A small circle of actors who read for each other and give honest notes. What is shared here stays here.',
    visibility: 'private',
    owner: 'meher',
    cover: 'sets/creator-with-ring-light.jpg',
    members: ['jade.moves', 'imogen.hart', 'ananya.rao', 'oliver.grant'],
    requesters: ['marcus.bell', 'arjun.mehta'],
    posts: [
      {
        author: 'oliver.grant',
        hoursAgo: 75,
        caption:
          'From the other side of the desk: send one take. If you send three, I assume you couldn’t choose.',
      },
      {
        author: 'imogen.hart',
        hoursAgo: 30,
        caption: 'Anyone free to read at 7 pm London time? Two pages, and you get to be the villain.',
      },
    ],
  },
  {
    name: 'Camera & Lighting',
    description: 'Lighting plans, lens tests and how-did-they-do-that. Show the setup as well as the frame.',
    visibility: 'public',
    owner: 'lena.dp',
    cover: 'sets/camera-operator-red-light.jpg',
    members: ['tobi', 'mateo.luz', 'kenji', 'zoe.laurent', 'nila.menon', 'monsoon.studios', 'rohan.cuts'],
    posts: [
      {
        author: 'lena.dp',
        hoursAgo: 120,
        caption:
          'One lamp behind, haze, and nothing on the face. Sometimes that is the whole plan. #lighting',
        photo: 'sets/camera-operator-in-smoke.jpg',
      },
      {
        author: 'tobi',
        hoursAgo: 44,
        caption: 'Lens test day on Sunday at my garage. Bring a body and a face to point it at.',
        photo: 'gear/lens-prime-in-hand.jpg',
      },
    ],
  },
  {
    name: 'Mumbai Film Crew',
    description: 'Dates, day rates and last-minute calls for crew and cast from Andheri to Film City.',
    visibility: 'public',
    owner: 'monsoon.studios',
    cover: 'sets/soundstage-crew.jpg',
    members: ['ananya.rao', 'arjun.mehta', 'farah.costume', 'rohan.cuts', 'nila.menon', 'meher'],
    posts: [
      {
        author: 'farah.costume',
        hoursAgo: 66,
        caption: 'Clearing two rails of 1990s shirts on Saturday. Student films get first pick.',
        photo: 'costumes/costume-wardrobe-rail.jpg',
      },
    ],
  },
  {
    name: 'The Cutting Room',
    description: 'Editors, colourists and sound people. Workflows, rescues and the note that made no sense.',
    visibility: 'public',
    owner: 'rohan.cuts',
    cover: 'sets/editing-suite.jpg',
    members: ['callum.sound', 'priya.talks', 'kenji', 'nila.menon'],
    posts: [
      {
        author: 'callum.sound',
        hoursAgo: 85,
        caption: 'Thirty seconds of room tone. That is all we ask. Thirty seconds.',
        photo: 'sets/sound-engineer-at-console.jpg',
      },
    ],
  },
  {
    name: 'Producers’ Table',
    description:
      'Budgets, contracts and festival strategy, with real numbers. For people who have produced at least one film.',
    visibility: 'private',
    owner: 'nila.menon',
    cover: 'locations/theatre-vaulted-cinema.jpg',
    members: ['northlight', 'dana.mod', 'monsoon.studios'],
    requesters: ['priya.talks'],
    posts: [
      {
        author: 'northlight',
        hoursAgo: 58,
        caption: 'We are carrying 12% contingency on Salt Road because of the desert days. Too cautious?',
      },
    ],
  },
];
