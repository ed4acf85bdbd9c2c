import { createListScenes, type Scene } from '../scene';

const scenes: Scene[] = [
  ...createListScenes({ name: 'inbox', user: 'meher', path: '/notifications' }, '/notifications'),
  { name: 'preferences', user: 'meher', path: '/settings/notifications' },
];

export default scenes;
