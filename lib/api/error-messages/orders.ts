import type { ErrorMessages } from './types';

export const ordersErrorMessages: ErrorMessages = {
  already_requested: "You've already sent this request. You'll find it in Orders.",
  already_reviewed: "You've already reviewed this order.",
  order_action_unavailable: "This order has changed, so that's no longer possible.",
  price_changed: "The price has changed, and you haven't been charged. Check the new total.",
};
