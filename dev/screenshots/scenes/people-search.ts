import { createListScenes, type Scene } from '../scene';

const searchScene = { user: 'meher', path: '/search' } as const;

const scenes: Scene[] = [
  ...createListScenes({ ...searchScene, name: 'people' }, '/users'),
  {
    ...searchScene,
    name: 'filters',
    actions: (page) => page.getByRole('button', { name: 'Filters' }).click(),
  },
  {
    ...searchScene,
    name: 'results',
    async actions(page) {
      await page.getByRole('searchbox').fill('dance');
      await page.getByRole('button', { name: 'Artist', exact: true }).click();
    },
  },
];

export default scenes;
