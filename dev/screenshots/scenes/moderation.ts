import type { Page } from '@playwright/test';

import { listReportCases } from '@/lib/api/generated/sdk.gen';

import { SUSPENDED_HANDLE } from '../../seed/steps/reports';
import { createListScenes, type Scene, type SceneContext, scrollDown } from '../scene';

function pressButton(name: string): (page: Page) => Promise<void> {
  return (page) => page.getByRole('button', { name, exact: true }).first().click();
}

async function getHistoryPath(context: SceneContext): Promise<string> {
  const { data } = await listReportCases({ client: context.getUser('dana.mod').client });
  return `/admin/users/${data.items[0]?.author?.id}`;
}

const scenes: Scene[] = [
  ...createListScenes({ name: 'reports', user: 'dana.mod', path: '/admin' }, '/admin/report-cases'),
  { name: 'reports-scrolled', user: 'dana.mod', path: '/admin', actions: (page) => scrollDown(page, 620) },
  { name: 'decision', user: 'dana.mod', path: '/admin', actions: pressButton('Remove and suspend') },
  { name: 'verifications', user: 'dana.mod', path: '/admin?tab=verifications' },
  { name: 'transfers', user: 'dana.mod', path: '/admin?tab=transfers' },
  { name: 'audit-log', user: 'dana.mod', path: '/admin/audit-log' },
  {
    name: 'suspensions',
    user: 'dana.mod',
    path: '/admin/audit-log',
    actions: (page) => page.getByRole('tab', { name: 'Suspended now' }).click(),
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
];

export default scenes;
