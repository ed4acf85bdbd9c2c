import type { Page } from '@playwright/test';

import { listOwnProjects } from '@/lib/api/generated/sdk.gen';

import { createListScenes, type Scene, scrollDown } from '../scene';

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

function openSegment(name: string): Pick<Scene, 'actions'> {
  return { actions: (page) => page.getByRole('tab', { name }).click() };
}

function pressButton(name: string): Pick<Scene, 'actions'> {
  return { actions: (page: Page) => page.getByRole('button', { name }).click() };
}

const scenes: Scene[] = [
  createProjectScene('scenes'),
  createProjectScene('cast', openSegment('Cast')),
  createProjectScene('bookings', openSegment('Bookings')),
  createProjectScene('budget', openSegment('Budget')),
  createProjectScene('payment', pressButton('Pay accepted')),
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
  { name: 'profile-credits', user: 'meher', path: '/profile' },
  { name: 'discover', user: 'meher', path: '/projects', ...openSegment('Discover') },
  ...createListScenes({ name: 'list', user: 'northlight', path: '/projects' }, '/me/projects'),
];

export default scenes;
