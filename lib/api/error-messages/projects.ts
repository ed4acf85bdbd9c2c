import type { ErrorMessages } from './types';

export const projectsErrorMessages: ErrorMessages = {
  no_scenes: 'We found no scenes in this script. Start each one with a heading such as INT. KITCHEN - DAY.',
  scanned_pdf:
    'This PDF is a scan, so it has no text to read. Export it from your screenwriting app instead.',
  encrypted_pdf: 'This PDF needs a password. Export it again without one.',
  screenplay_encoding_invalid: "We can't read this text file. Save it as UTF-8, or paste the script.",
  screenplay_unreadable: 'This file is damaged. Export it again, or paste the script.',
  screenplay_type_unsupported:
    "We can't read this kind of file. Use Fountain, plain text, Final Draft or PDF.",
  screenplay_too_large: 'This script is over 10 MB. Export it without images, or paste the text.',
  too_many_scenes: 'A project holds up to 2,000 scenes. Split the script into episodes.',
  breakdown_edited: 'This breakdown has corrections that a new script would replace.',
  attached_to_other_project: 'This belongs to another of your projects. Remove it there first.',
  no_accepted_orders: 'No booking is waiting for payment now.',
  credit_role_changed: 'The role has just been reworded. Check it, then confirm.',
};
