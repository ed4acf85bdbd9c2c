import type { Page } from '@playwright/test';

import type { BankTransfer } from '@/lib/api/generated';
import { getWallet } from '@/lib/api/generated/sdk.gen';

import { createListScenes, type Scene, type SceneContext } from '../scene';

async function getWithdrawalPath(context: SceneContext): Promise<string> {
  const { data } = await getWallet({ client: context.getUser('tobi').client });
  return `/wallet/transfers/${data.pendingTransfers[0]!.id}`;
}

/** The development server confirms a top-up at once, so a pending withdrawal is rewritten into one. */
async function showAsPendingTopUp(page: Page): Promise<void> {
  const changes: Partial<BankTransfer> = {
    kind: 'top_up',
    bankDetails: null,
    instructions: 'Setfolk Ltd\nExample Bank\nAccount 12345678\nRouting 000000000',
  };
  await page.route('**/wallet/transfers/*', async (route) => {
    if (route.request().isNavigationRequest()) return route.fallback();
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...changes } });
  });
  await page.reload();
  await page.getByText('Bank details').waitFor();
}

const scenes: Scene[] = [
  ...createListScenes({ name: 'buyer', user: 'meher', path: '/wallet' }, '/wallet/transactions'),
  { name: 'seller', user: 'tobi', path: '/wallet' },
  { name: 'top-up', user: 'meher', path: '/wallet/top-up?amountMinor=10500' },
  { name: 'top-up-pending', user: 'tobi', path: getWithdrawalPath, actions: showAsPendingTopUp },
  { name: 'withdraw', user: 'tobi', path: '/wallet/withdraw' },
  { name: 'withdraw-empty', user: 'sam.rivera', path: '/wallet/withdraw' },
  { name: 'withdrawal', user: 'tobi', path: getWithdrawalPath },
];

export default scenes;
