import type { Scene } from '../scene';

const scenes: Scene[] = [
  { name: 'settings', user: 'meher', path: '/settings' },
  { name: 'settings-offline', user: 'meher', path: '/settings', isOffline: true },
  { name: 'change-password', user: 'meher', path: '/settings/password' },
  { name: 'devices', user: 'meher', path: '/settings/devices' },
  { name: 'blocked-users', user: 'meher', path: '/settings/blocked-users' },
  { name: 'blocked-users-empty', user: 'sam.rivera', path: '/settings/blocked-users' },
  { name: 'attributions', user: 'meher', path: '/attributions' },
  { name: 'account-error', user: 'meher', path: '/feed', failingEndpoint: '/me' },
  {
    name: 'create-sheet',
    user: 'meher',
    path: '/feed',
    actions: (page) => page.getByRole('button', { name: 'Create', exact: true }).click(),
  },
];

export default scenes;
