import { createAccountStore } from './account-store';

const useDraftStore = createAccountStore<Record<string, object | undefined>>('drafts', {});

export function loadDraft<Draft extends object>(draftKey: string): Partial<Draft> | undefined {
  return useDraftStore.getState()[draftKey];
}

export function saveDraft(draftKey: string, draft: object): void {
  useDraftStore.setState({ [draftKey]: draft });
}

export function deleteDraft(draftKey: string): void {
  useDraftStore.setState({ [draftKey]: undefined });
}
