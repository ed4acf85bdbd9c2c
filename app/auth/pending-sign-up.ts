import { create } from 'zustand';

/** Confirming an email sends the password again. It stays in memory, out of navigation state and links. */
export const usePendingSignUpStore = create(() => ({ password: '' }));
