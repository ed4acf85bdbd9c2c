import type { ReactNode } from 'react';

import { ItemQueryView } from '@/components/catalog/catalog-detail';
import type { CastingCall } from '@/lib/api/generated';

import { CALL_NOT_FOUND_TITLE } from './casting-labels';
import { useCastingCallQuery } from './casting-queries';

type CastingCallViewProps = {
  castingCallId: string;
  header?: 'back' | 'close';
  /** Renders the whole screen. */
  children: (call: CastingCall, refetchCall: () => Promise<unknown>) => ReactNode;
};

/** Loads a call for a screen, and shows the loading, error and not-found screens until it has one. */
export function CastingCallView({ castingCallId, header, children }: CastingCallViewProps) {
  const callQuery = useCastingCallQuery(castingCallId);
  return (
    <ItemQueryView query={callQuery} header={header} notFoundTitle={CALL_NOT_FOUND_TITLE}>
      {(call) => children(call, callQuery.refetch)}
    </ItemQueryView>
  );
}
