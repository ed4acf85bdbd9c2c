import type { ErrorMessages } from './types';

export const postsErrorMessages: ErrorMessages = {
  poll_closed: 'This poll has closed.',
  already_voted: "You've already voted in this poll.",
  not_group_member: 'Join this group to post in it.',
  not_portfolio_eligible: 'Only photos and videos outside private groups can go on your profile.',
};
