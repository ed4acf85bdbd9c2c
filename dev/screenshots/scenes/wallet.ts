import { createIdempotencyHeaders } from '@/dev/scripts/support/api-user';
import { createWithdrawal } from '@/lib/api/generated/sdk.gen';

import { createListScenes, type Scene, type SceneContext } from '../scene';

async function createWithdrawalPath(context: SceneContext): Promise<string> {
  const bankDetails = {
    accountHolder: 'Lena Fischer',
    bankName: 'Harbor Bank',
    accountNumber: '000123456789',
    routingCode: '110000000',
  };
  const { data } = await createWithdrawal({
    client: context.getUser('lena.dp').client,
    headers: createIdempotencyHeaders(),
    body: { amountMinor: 2500, bankDetails },
  });
  return `/wallet/transfers/${data.id}`;
}

const scenes: Scene[] = [
  ...createListScenes({ name: 'buyer', user: 'meher', path: '/wallet' }, '/wallet/transactions'),
  { name: 'seller', user: 'tobi', path: '/wallet' },
  { name: 'top-up', user: 'meher', path: '/wallet/top-up?amountMinor=10500' },
  { name: 'withdraw', user: 'tobi', path: '/wallet/withdraw' },
  { name: 'withdraw-empty', user: 'sam.rivera', path: '/wallet/withdraw' },
  { name: 'withdrawal', user: 'lena.dp', path: createWithdrawalPath },
];

export default scenes;
