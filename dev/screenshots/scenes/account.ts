import { scrollDown } from '../actions';
import type { Scene } from '../scene';

const path = '/settings/delete-account';

const scenes: Scene[] = [
  { name: 'settings-rows', user: 'meher', path: '/settings', actions: (page) => scrollDown(page, 900) },
  { name: 'delete', user: 'meher', path },
  { name: 'delete-scrolled', user: 'meher', path, actions: (page) => scrollDown(page, 900) },
  { name: 'delete-error', user: 'meher', path, failingEndpoint: '/me/outstanding-funds' },
];

export default scenes;
