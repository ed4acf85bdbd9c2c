import type { ErrorMessages } from './types';

export const marketErrorMessages: ErrorMessages = {
  amount_too_large: "That's over the limit for one order. Pick fewer days.",
  dates_in_past: 'Those dates have passed. Pick later ones.',
  dates_unavailable: "Those dates aren't available. Pick different ones.",
  item_changed: 'The owner edited this while you were reviewing it. Check the new version.',
  own_item: "You can't order from yourself.",
  sold_out: 'This has sold out.',
};
