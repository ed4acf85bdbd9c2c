import type { BankTransfer, Wallet, WalletTxn } from '@/lib/api/generated';

import { CURRENT_USER_ID } from '../support/builders';

export const BANK_DETAILS = {
  accountHolder: 'Meher Kapoor',
  bankName: 'Harbor Bank',
  accountNumber: '12345678',
  routingCode: '',
};

export function buildWallet(overrides: Partial<Wallet> = {}): Wallet {
  return {
    currency: 'USD',
    balanceMinor: 20000,
    availableMinor: 20000,
    heldFunds: [],
    incomingMinor: 0,
    pendingTransfers: [],
    lastBankDetails: null,
    ...overrides,
  };
}

/** A pending top-up of 105.00. */
export function buildTransfer(overrides: Partial<BankTransfer> = {}): BankTransfer {
  return {
    id: 'transfer-1',
    kind: 'top_up',
    userId: CURRENT_USER_ID,
    amountMinor: 10500,
    currency: 'USD',
    status: 'pending',
    reference: 'K7M2P9QX4A',
    instructions: 'Setfolk Ltd, account 12345678',
    returnTo: null,
    bankDetails: null,
    decisionNote: '',
    createdAt: '2027-01-04T12:00:00Z',
    resolvedAt: null,
    ...overrides,
  };
}

export function buildTxn(overrides: Partial<WalletTxn> = {}): WalletTxn {
  return {
    id: 'txn-1',
    type: 'payment',
    amountMinor: -6300,
    currency: 'USD',
    title: 'LED softbox pair',
    subjectType: 'order',
    subjectId: 'order-1',
    orderId: 'order-1',
    createdAt: '2026-05-12T12:00:00Z',
    ...overrides,
  };
}
