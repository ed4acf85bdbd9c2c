import { listGroups } from '@/lib/api/generated/sdk.gen';

import { createTabAction } from '../actions';
import { createListScenes, type Scene } from '../scene';

function getGroupPath(name: string, suffix = ''): Scene['path'] {
  return async (context) => {
    const { data } = await listGroups({ client: context.getUser('meher').client, query: { query: name } });
    return `/groups/${data.items[0]?.id}${suffix}`;
  };
}

const scenes: Scene[] = [
  ...createListScenes({ name: 'list', user: 'meher', path: '/groups' }, '/groups'),
  {
    name: 'discover',
    user: 'meher',
    path: '/groups',
    actions: createTabAction('Discover'),
  },
  { name: 'detail-member', user: 'meher', path: getGroupPath('LA Indie') },
  { name: 'detail-owner', user: 'meher', path: getGroupPath('Self-Tape') },
  { name: 'detail-locked', user: 'tobi', path: getGroupPath('Self-Tape') },
  { name: 'members', user: 'meher', path: getGroupPath('Self-Tape', '/members') },
  { name: 'requests', user: 'meher', path: getGroupPath('Self-Tape', '/requests') },
  { name: 'create', user: 'meher', path: '/groups/new' },
  { name: 'edit', user: 'meher', path: getGroupPath('Self-Tape', '/edit') },
];

export default scenes;
