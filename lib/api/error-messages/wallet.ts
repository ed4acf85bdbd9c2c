import type { ErrorMessages } from './types';

export const walletErrorMessages: ErrorMessages = {
  insufficient_balance: "That's more than your available balance.",
  too_many_pending_transfers: 'You have too many pending transfers. Wait for one to finish first.',
  top_up_not_pending: 'This top-up is no longer pending.',
};
