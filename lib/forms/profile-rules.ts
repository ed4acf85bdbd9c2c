import { z } from 'zod';

import type { AccountType, UserRole } from '@/lib/api/generated';

import { createTextSchema } from './text-rules';

export const USER_ROLES = [
  'Artist',
  'Director',
  'Crew',
  'Vendor',
  'Photographer',
  'Creator',
] as const satisfies UserRole[];

export const ROLE_OPTIONS = USER_ROLES.map((role) => ({ value: role, label: role }));

export const ACCOUNT_TYPE_OPTIONS: { value: AccountType; label: string }[] = [
  { value: 'person', label: 'Person' },
  { value: 'company', label: 'Company' },
];

export const displayNameSchema = createTextSchema({ min: 2, max: 40, requiredMessage: 'Enter your name.' });

export const handleSchema = z
  .string()
  .overwrite((handle) => handle.trim().replace(/^@+/, '').toLowerCase())
  .min(1, 'Choose a handle.')
  .regex(/^[a-z0-9_.]*$/, 'Use only letters a to z, numbers, dots and underscores.')
  .min(3, 'Use at least 3 characters.')
  .max(30, 'Use at most 30 characters.');

export const roleSchema = z.enum(USER_ROLES).nullable().pipe(z.enum(USER_ROLES, 'Choose a role.'));
