import { scrollDown } from '../actions';
import { createListScenes, type Scene } from '../scene';

const feed: Scene = { name: 'feed', user: 'meher', path: '/feed' };

const scenes: Scene[] = [
  ...createListScenes(feed, '/feed'),
  { ...feed, name: 'scrolled', actions: (page) => scrollDown(page, 1250) },
  { ...feed, name: 'post-menu', actions: (page) => page.getByLabel('Post options').first().click() },
  {
    name: 'first-follow',
    user: 'sam.rivera',
    path: '/feed',
    async actions(page) {
      await page
        .getByRole('button', { name: /^Follow / })
        .first()
        .click();
      await page.getByText('Show my feed').waitFor();
    },
  },
];

export default scenes;
