import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';

import { type Decision, DecisionSheet } from './decision-sheet';

/** A button for each decision. Each asks for a note first, and every query refetches afterwards. */
export function DecisionButtons({ decisions }: { decisions: readonly Decision[] }) {
  // The decision itself is kept, so that a list that recycles this row cannot redirect it to another case.
  const [openDecision, setOpenDecision] = useState<Decision | null>(null);
  return (
    <View className="flex-row flex-wrap gap-2">
      {decisions.map((decision) => (
        <Button
          key={decision.label}
          label={decision.label}
          variant={decision.variant ?? 'secondary'}
          size="medium"
          onPress={() => setOpenDecision(decision)}
          className="grow basis-[40%]"
        />
      ))}
      {openDecision && <DecisionSheet decision={openDecision} onDismissed={() => setOpenDecision(null)} />}
    </View>
  );
}
