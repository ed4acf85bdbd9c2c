import { createTopUp, createWithdrawal, decideTransfer } from '@/lib/api/generated/sdk.gen';

import { createIdempotencyHeaders } from '../../scripts/support/api-user';
import type { Duration } from '../../scripts/support/dev-routes';
import { mapConcurrently, type SeedContext } from '../context';
import { type Handle, PEOPLE } from '../people';

interface SeedWithdrawal {
  handle: Handle;
  amountMinor: number;
  age: Duration;
  /** Without it, the withdrawal stays pending. */
  decision?: { isConfirmed: boolean; note?: string };
}

/** Older than any seeded order. */
const OPENING_AGE = { days: 85 };

const OPENING_BALANCES: [Handle, number][] = [
  ['meher', 42000],
  ['northlight', 650000],
  ['tobi', 90000],
  ['walt', 60000],
  ['lena.dp', 120000],
];

/** Oldest first. */
const WITHDRAWALS: SeedWithdrawal[] = [
  { handle: 'tobi', amountMinor: 50000, age: { days: 18 }, decision: { isConfirmed: true } },
  {
    handle: 'lena.dp',
    amountMinor: 20000,
    age: { days: 9 },
    decision: { isConfirmed: false, note: 'The bank says that the account number is incomplete.' },
  },
  { handle: 'walt', amountMinor: 45000, age: { days: 1 } },
  { handle: 'tobi', amountMinor: 25000, age: { hours: 5 } },
];

export async function topUpWallet(context: SeedContext, handle: Handle, amountMinor: number): Promise<void> {
  const { client } = context.getUser(handle);
  await createTopUp({ client, headers: createIdempotencyHeaders(), body: { amountMinor } });
}

async function withdraw(
  context: SeedContext,
  { handle, amountMinor, decision }: SeedWithdrawal,
): Promise<void> {
  const bankDetails = {
    accountHolder: PEOPLE[handle].displayName,
    bankName: 'Example Bank',
    accountNumber: '000123456789',
    routingCode: '110000000',
  };
  const { data: withdrawal } = await createWithdrawal({
    client: context.getUser(handle).client,
    headers: createIdempotencyHeaders(),
    body: { amountMinor, bankDetails },
  });
  if (!decision) return;

  await decideTransfer({
    client: context.getUser('dana.mod').client,
    headers: createIdempotencyHeaders(),
    path: { transferId: withdrawal.id },
    body: decision,
  });
}

/** Creates top-ups and withdrawals. */
export async function seedWallet(context: SeedContext): Promise<void> {
  await context.setTimeAgo(OPENING_AGE);
  await mapConcurrently(OPENING_BALANCES, ([handle, amountMinor]) =>
    topUpWallet(context, handle, amountMinor),
  );
  for (const withdrawal of WITHDRAWALS) {
    await context.setTimeAgo(withdrawal.age);
    await withdraw(context, withdrawal);
  }
}
