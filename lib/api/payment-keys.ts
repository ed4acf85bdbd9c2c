import { randomUUID } from 'expo-crypto';

import { createAccountStore } from '@/lib/storage/account-store';

import { hasErrorStatus } from './api-error';

/** After this time, the same intent is a new payment rather than a retry. */
const KEY_LIFETIME_MS = 24 * 60 * 60 * 1000;

export type IdempotencyHeaders = { 'Idempotency-Key': string };

/** What a payment is for, such as an item's id, and the terms that tell it from another payment for the same. */
type PaymentIntent = { scope: string; payload: unknown };
type PaymentKey = { key: string; expiresAtMs: number };

/** The keys of the payments whose outcome is unknown, by the JSON of their intent. */
const usePaymentKeyStore = createAccountStore<Record<string, PaymentKey | undefined>>('payment-keys', {});

function serializeIntent({ scope, payload }: PaymentIntent): string {
  return JSON.stringify([scope, payload]);
}

function findPaymentKey(intent: PaymentIntent): PaymentKey | undefined {
  const paymentKey = usePaymentKeyStore.getState()[serializeIntent(intent)];
  return paymentKey && paymentKey.expiresAtMs > Date.now() ? paymentKey : undefined;
}

function storePaymentKey(intent: PaymentIntent, paymentKey: PaymentKey | undefined): void {
  usePaymentKeyStore.setState({ [serializeIntent(intent)]: paymentKey });
}

/** Whether a request for `intent` may have succeeded without its response arriving. */
export function hasUnconfirmedPayment(intent: PaymentIntent): boolean {
  return findPaymentKey(intent) !== undefined;
}

/**
 * Sends a request that takes money out of the wallet. Its `Idempotency-Key` outlives the screen and the process
 * until the server accepts or refuses the request, so a retry of `intent` after a lost response pays once.
 */
export async function sendPayment<Result>(
  intent: PaymentIntent,
  sendRequest: (headers: IdempotencyHeaders) => Promise<Result>,
): Promise<Result> {
  const key = findPaymentKey(intent)?.key ?? randomUUID();
  storePaymentKey(intent, { key, expiresAtMs: Date.now() + KEY_LIFETIME_MS });
  try {
    const result = await sendRequest({ 'Idempotency-Key': key });
    storePaymentKey(intent, undefined);
    return result;
  } catch (error) {
    // Another status, such as 429 or 500, does not tell whether an earlier attempt succeeded.
    if (hasErrorStatus(error, 409, 422)) storePaymentKey(intent, undefined);
    throw error;
  }
}
