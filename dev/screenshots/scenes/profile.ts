import type { Handle } from '../../seed/people';
import { type Scene, type SceneContext, scrollDown } from '../scene';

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
    actions: (page) => page.getByRole('button', { name: 'Menu' }).click(),
  },
  { name: 'own-empty', user: 'sam.rivera', path: '/profile' },
  { name: 'own-loading', user: 'meher', path: '/profile', loadingEndpoint: PROFILE_ENDPOINT },
  { name: 'own-error', user: 'meher', path: '/profile', failingEndpoint: PROFILE_ENDPOINT },
  { name: 'other', user: 'meher', path: getProfilePath('lena.dp') },
  {
    name: 'other-posts',
    user: 'meher',
    path: getProfilePath('northlight'),
    actions: (page) => page.getByRole('tab', { name: 'Posts' }).click(),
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
];

export default scenes;
