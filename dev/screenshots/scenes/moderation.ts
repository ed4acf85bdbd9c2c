import { listReportCases } from '@/lib/api/generated/sdk.gen';

import { SUSPENDED_HANDLE } from '../../seed/steps/reports';
import { createPressAction, createTabAction, scrollDown } from '../actions';
import { createListScenes, type Scene, type SceneContext } from '../scene';

async function getHistoryPath(context: SceneContext): Promise<string> {
  const { data } = await listReportCases({ client: context.getUser('dana.mod').client });
  return `/admin/users/${data.items[0]?.author?.id}`;
}

const scenes: Scene[] = [
  ...createListScenes({ name: 'reports', user: 'dana.mod', path: '/admin' }, '/admin/report-cases'),
  { name: 'reports-scrolled', user: 'dana.mod', path: '/admin', actions: (page) => scrollDown(page, 620) },
  { name: 'decision', user: 'dana.mod', path: '/admin', actions: createPressAction('Remove and suspend') },
  { name: 'verifications', user: 'dana.mod', path: '/admin?tab=verifications' },
  { name: 'transfers', user: 'dana.mod', path: '/admin?tab=transfers' },
  { name: 'audit-log', user: 'dana.mod', path: '/admin/audit-log' },
  {
    name: 'suspensions',
    user: 'dana.mod',
    path: '/admin/audit-log',
    actions: createTabAction('Suspended now'),
  },
  { name: 'user-history', user: 'dana.mod', path: getHistoryPath },
  { name: 'member-refused', user: 'meher', path: '/admin' },
  {
    name: 'report',
    user: 'meher',
    path: async (context) => `/report/user/${await context.getUserId('tobi')}`,
  },
  { name: 'verification-none', user: 'sam.rivera', path: '/verification' },
  { name: 'verification-request', user: 'sam.rivera', path: '/verification/request' },
  { name: 'verification-pending', user: 'jade.moves', path: '/verification' },
  { name: 'verification-rejected', user: 'priya.talks', path: '/verification' },
  { name: 'verification-approved', user: 'meher', path: '/verification' },
  { name: 'suspended', user: SUSPENDED_HANDLE, path: '/' },
  {
    name: 'transfer-decision',
    user: 'dana.mod',
    path: '/admin?tab=transfers',
    actions: createPressAction('Mark paid'),
  },
];

export default scenes;
