import { listCastingCalls } from '@/lib/api/generated/sdk.gen';
import type { CastingCall } from '@/lib/api/generated/types.gen';

import { createPressAction, pressButton, scrollDown } from '../actions';
import { createListScenes, type Scene, type SceneContext } from '../scene';

async function findCall(context: SceneContext, query: string): Promise<CastingCall> {
  const { data } = await listCastingCalls({ client: context.getUser('meher').client, query: { query } });
  return data.items[0]!;
}

function createCallPath(query: string, suffix = ''): Scene['path'] {
  return async (context) => `/casting-calls/${(await findCall(context, query)).id}${suffix}`;
}

const browse = { user: 'meher', path: '/auditions' } as const;
const editor = { user: 'northlight', path: '/casting-editor' } as const;
const talent = { user: 'northlight', path: '/talent' } as const;
const applicants = { user: 'northlight', path: createCallPath('Ensemble', '/applicants') } as const;

const scenes: Scene[] = [
  ...createListScenes({ name: 'browse', ...browse }, '/casting-calls'),
  { name: 'fits-me', ...browse, actions: createPressAction('Fits me') },
  { name: 'filters', ...browse, actions: createPressAction('Filters') },
  { name: 'applied', user: 'meher', path: '/auditions?tab=applications' },
  { name: 'own-calls', user: 'northlight', path: '/auditions?tab=calls' },
  { name: 'detail', user: 'meher', path: createCallPath('Two fighters') },
  { name: 'detail-own', user: 'northlight', path: createCallPath('Lead: dancer') },
  { name: 'apply', user: 'meher', path: createCallPath('Two fighters', '/apply') },
  { name: 'apply-without-reel', user: 'sam.rivera', path: createCallPath('Two fighters', '/apply') },
  {
    name: 'application-status',
    user: 'meher',
    path: async (context) => `/applications/${(await findCall(context, 'Lead: dancer')).ownApplication!.id}`,
  },
  { name: 'editor', ...editor },
  { name: 'editor-unverified', ...editor, user: 'sam.rivera' },
  {
    name: 'editor-errors',
    ...editor,
    async actions(page) {
      await page.getByRole('radio', { name: 'Per day' }).click();
      await pressButton(page, 'Publish');
      await scrollDown(page, 900);
    },
  },
  ...createListScenes({ name: 'applicants', ...applicants }, /\/applicants$/),
  { name: 'applicants-selection', ...applicants, actions: createPressAction('Select', 'Select all') },
  { name: 'review', ...applicants, actions: createPressAction('Jade Okafor', 'Pause video') },
  {
    name: 'review-self-tape',
    ...applicants,
    actions: createPressAction('New, ', 'Priya Shah', 'Pause video'),
  },
  { name: 'review-note', ...applicants, actions: createPressAction('Jade Okafor', 'Edit private note') },
  { name: 'talent', ...talent },
  { name: 'talent-invitation', ...talent, actions: createPressAction('Invite Meher Kapoor') },
];

export default scenes;
