import type { Handle } from '../../seed/people';
import { createPressAction, createTabAction, scrollDown } from '../actions';
import type { Scene, SceneContext } from '../scene';

const PROFILE_ENDPOINT = /^\/users\/[^/]+$/;

function getProfilePath(handle: Handle, suffix = ''): Scene['path'] {
  return async (context: SceneContext) => `/users/${await context.getUserId(handle)}${suffix}`;
}

const scenes: Scene[] = [
  { name: 'own', user: 'meher', path: '/profile' },
  {
    name: 'own-menu',
    user: 'dana.mod',
    path: '/profile',
    actions: createPressAction('Menu'),
  },
  { name: 'own-empty', user: 'sam.rivera', path: '/profile' },
  { name: 'own-loading', user: 'meher', path: '/profile', loadingEndpoint: PROFILE_ENDPOINT },
  { name: 'own-error', user: 'meher', path: '/profile', failingEndpoint: PROFILE_ENDPOINT },
  { name: 'other', user: 'meher', path: getProfilePath('lena.dp') },
  {
    name: 'other-posts',
    user: 'meher',
    path: getProfilePath('northlight'),
    actions: createTabAction('Posts'),
  },
  { name: 'other-incoming-request', user: 'meher', path: getProfilePath('oliver.grant') },
  { name: 'other-vendor', user: 'sam.rivera', path: getProfilePath('tobi') },
  { name: 'not-found', user: 'meher', path: '/handles/nobody' },
  { name: 'edit', user: 'meher', path: '/profile/edit' },
  { name: 'edit-scrolled', user: 'meher', path: '/profile/edit', actions: (page) => scrollDown(page, 2000) },
  { name: 'demo-reel', user: 'meher', path: '/profile/demo-reel' },
  { name: 'followers', user: 'meher', path: getProfilePath('lena.dp', '/people') },
  { name: 'connections', user: 'meher', path: '/connections' },
  { name: 'connections-empty', user: 'sam.rivera', path: '/connections' },
  { name: 'connection-requests', user: 'meher', path: '/connections/requests' },
  { name: 'other-reviews', user: 'meher', path: getProfilePath('tobi'), actions: createTabAction('Reviews') },
  {
    name: 'other-menu',
    user: 'meher',
    path: getProfilePath('tobi'),
    actions: createPressAction('Profile options'),
  },
  { name: 'demo-reel-empty', user: 'sam.rivera', path: '/profile/demo-reel' },
];

export default scenes;
