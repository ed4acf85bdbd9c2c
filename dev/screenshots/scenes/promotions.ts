import { listPromotions, listUserPosts } from '@/lib/api/generated/sdk.gen';

import { createPressAction, scrollDown, scrollToText } from '../actions';
import { createListScenes, type Scene, type SceneContext } from '../scene';

async function getPromotePath(context: SceneContext): Promise<string> {
  const path = { userId: await context.getUserId('tobi') };
  const { data } = await listUserPosts({ client: context.getUser('tobi').client, path });
  return `/posts/${data.items[0]!.id}/promote`;
}

async function getPromotionPath(context: SceneContext, index: number): Promise<string> {
  const { data } = await listPromotions({ client: context.getUser('tobi').client });
  return `/promotions/${data.items[index]!.id}`;
}

const scenes: Scene[] = [
  ...createListScenes({ name: 'list', user: 'tobi', path: '/promotions' }, '/promotions'),
  { name: 'post-picker', user: 'tobi', path: '/promotions/new' },
  { name: 'promote', user: 'tobi', path: getPromotePath },
  { name: 'promote-estimate', user: 'tobi', path: getPromotePath, actions: (page) => scrollDown(page, 900) },
  { name: 'running', user: 'tobi', path: (context) => getPromotionPath(context, 0) },
  { name: 'ended', user: 'tobi', path: (context) => getPromotionPath(context, 1) },
  {
    name: 'promoted-post',
    user: 'northlight',
    path: '/feed',
    actions: (page) => scrollToText(page, 'Promoted'),
  },
  { name: 'ad-card', user: 'meher', path: '/feed', actions: (page) => scrollToText(page, 'Ad') },
  { name: 'ad-queue', user: 'dana.mod', path: '/admin?tab=ads' },
  { name: 'ad-editor', user: 'dana.mod', path: '/admin/ads/new' },
  { name: 'ad-queue-empty', user: 'dana.mod', path: '/admin?tab=ads', emptyEndpoint: '/admin/ads' },
  { name: 'ad-editor-saved', user: 'dana.mod', path: '/admin?tab=ads', actions: createPressAction(/^Edit$/) },
];

export default scenes;
