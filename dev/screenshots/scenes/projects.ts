import { listOwnProjects } from '@/lib/api/generated/sdk.gen';

import { createPressAction, createTabAction, scrollDown } from '../actions';
import { createListScenes, type Scene } from '../scene';

function createProjectScene(
  name: string,
  overrides: Partial<Scene> = {},
  suffix = '',
  title = 'Low Tide',
): Scene {
  return {
    name,
    user: 'northlight',
    async path(context) {
      const { data } = await listOwnProjects({ client: context.getUser('northlight').client });
      return `/projects/${data.items.find((project) => project.title === title)!.id}${suffix}`;
    },
    ...overrides,
  };
}

const scenes: Scene[] = [
  createProjectScene('scenes'),
  createProjectScene('cast', { actions: createTabAction('Cast') }),
  createProjectScene('bookings', { actions: createTabAction('Bookings') }),
  createProjectScene('budget', { actions: createTabAction('Budget') }),
  createProjectScene('payment', { actions: createPressAction('Pay accepted') }),
  createProjectScene('no-script', {}, '', 'Salt Road'),
  createProjectScene('import', {}, '/script'),
  createProjectScene('scene-group', {}, '/scenes?locationName=WAREHOUSE'),
  createProjectScene('scene-editor', {}, '/scene-editor'),
  createProjectScene('attach-orders', {}, '/attach/order'),
  createProjectScene('gear', {}, '/gear'),
  createProjectScene('public', { user: 'meher' }),
  createProjectScene('public-scrolled', { user: 'meher', actions: (page) => scrollDown(page, 900) }),
  { name: 'editor', user: 'northlight', path: '/project-editor' },
  { name: 'credits', user: 'meher', path: '/credits' },
  { name: 'profile-credits', user: 'meher', path: '/profile', actions: (page) => scrollDown(page, 420) },
  { name: 'discover', user: 'meher', path: '/projects', actions: createTabAction('Discover') },
  ...createListScenes({ name: 'list', user: 'northlight', path: '/projects' }, '/me/projects'),
  createProjectScene('detail-loading', { loadingEndpoint: /^\/projects\/./ }),
  createProjectScene('detail-error', { failingEndpoint: /^\/projects\/./ }),
  createProjectScene('own-page', {}, '/page'),
  createProjectScene('new-call', {}, '/new-call?characterName=MARA'),
  createProjectScene('attach-calls', {}, '/attach/casting_call'),
  { name: 'credits-empty', user: 'sam.rivera', path: '/credits' },
  {
    name: 'user-credits',
    user: 'tobi',
    path: async (context) => `/credits/${await context.getUserId('meher')}`,
  },
];

export default scenes;
