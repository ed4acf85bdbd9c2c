import { listUserPosts } from '@/lib/api/generated/sdk.gen';

import { chooseFiles } from '../../scripts/support/browser';
import type { Handle } from '../../seed/people';
import { pressButton, scrollDown } from '../actions';
import type { Scene, SceneContext } from '../scene';

/** Returns the path of `author`'s post whose caption starts with `captionStart`. */
function findPostPath(author: Handle, captionStart: string, suffix = ''): Scene['path'] {
  return async (context: SceneContext) => {
    const { data } = await listUserPosts({
      client: context.getUser(author).client,
      path: { userId: await context.getUserId(author) },
    });
    return `/posts/${data.items.find((post) => post.caption.startsWith(captionStart))!.id}${suffix}`;
  };
}

const detail: Scene = { name: 'detail', user: 'meher', path: findPostPath('lena.dp', 'Night three') };
const composer: Scene = { name: 'composer', user: 'meher', path: '/create/post' };

const scenes: Scene[] = [
  detail,
  { ...detail, name: 'detail-loading', loadingEndpoint: /^\/posts\// },
  {
    ...detail,
    name: 'comments',
    async actions(page) {
      await page.getByLabel('Add a comment').pressSequentially('Look at this @ken');
      await page.getByLabel(/^Mention Kenji/).waitFor();
      await scrollDown(page, 500);
    },
  },
  { ...detail, name: 'poll-results', path: findPostPath('priya.talks', 'Which department') },
  {
    ...detail,
    name: 'own-menu',
    path: findPostPath('meher', 'Closing solo'),
    actions: (page) => page.getByLabel('Post options').last().click(),
  },
  { ...detail, name: 'not-found', path: '/posts/00000000-0000-7000-8000-000000000000' },
  { ...detail, name: 'likers', path: findPostPath('lena.dp', 'Night three', '/likes') },
  { ...detail, name: 'caption-editor', path: findPostPath('meher', 'Closing solo', '/edit') },
  { ...detail, name: 'tag', path: '/tags/costume' },
  composer,
  { ...composer, name: 'composer-offline', isOffline: true },
  {
    ...composer,
    name: 'composer-photos',
    async actions(page, context) {
      const names = ['sets/dancer-on-stage.jpg', 'sets/soundstage-crew.jpg'];
      const paths = await Promise.all(names.map((name) => context.getMediaPath(name)));
      await page.getByLabel('Caption').fill('Tech rehearsal, day two. #dance');
      await pressButton(page, /^Photos$/);
      await chooseFiles(page, paths, () => pressButton(page, 'Choose from library'));
      await page.getByText('Cover').waitFor();
    },
  },
  {
    ...composer,
    name: 'composer-poll',
    async actions(page) {
      await pressButton(page, /^Poll$/);
      await page.getByLabel('Question').fill('Which monologue for Friday?');
      await page.getByLabel('Option 1').fill('Nina, The Seagull');
      await pressButton(page, /^Post$/);
    },
  },
];

export default scenes;
