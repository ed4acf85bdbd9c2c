import { createListScenes, type Scene, scrollDown } from '../scene';

const feed: Scene = { name: 'feed', user: 'meher', path: '/feed' };

const scenes: Scene[] = [
  ...createListScenes(feed, '/feed'),
  { ...feed, name: 'poll', actions: (page) => scrollDown(page, 620) },
  { ...feed, name: 'scrolled', actions: (page) => scrollDown(page, 1250) },
  { ...feed, name: 'text-post', actions: (page) => scrollDown(page, 2100) },
  { ...feed, name: 'post-menu', actions: (page) => page.getByLabel('Post options').first().click() },
  { name: 'new-user', user: 'sam.rivera', path: '/feed' },
];

export default scenes;
