import type { ErrorMessages } from './types';

export const castingErrorMessages: ErrorMessages = {
  verification_required: 'Get verified to post casting calls.',
  deadline_passed: 'The deadline has passed.',
  casting_call_closed: 'This casting call is closed.',
  own_casting_call: 'This is your own casting call.',
  demo_reel_required: 'Add a demo reel to apply.',
  already_applied: 'There is already an application for this call.',
  application_decided: 'This application has already been decided.',
};
