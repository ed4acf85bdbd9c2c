import type { Scene } from '../scene';

const scenes: Scene[] = [
  { name: 'welcome', path: '/welcome' },
  { name: 'sign-up', path: '/sign-up' },
  { name: 'sign-in', path: '/sign-in' },
];

export default scenes;
