import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from './button';
import { useDialogStore, type DialogRequest } from './dialogs';
import { ListRow } from './list-row';
import { SheetFrame } from './sheet-frame';
import { Text } from './text';

/** Shows `request`, and runs the chosen callback after dismissal. */
export function DialogSheet({ request }: { request: DialogRequest }) {
  const [choice, setChoice] = useState<{ callback?: () => void } | null>(null);

  function closeSheet(callback?: () => void): void {
    setChoice((previousChoice) => previousChoice ?? { callback });
  }

  function handleDismissed(): void {
    useDialogStore.setState({ request: null });
    if (choice?.callback) choice.callback();
    else if (request.kind === 'confirmation') request.resolve(false);
  }

  return (
    <SheetFrame
      isOpen={!choice}
      title={request.title ?? 'Options'}
      onClose={() => closeSheet()}
      onDismissed={handleDismissed}
    >
      <ScrollView alwaysBounceVertical={false}>
        {request.message ? (
          <Text tone="muted" className="px-4 pb-3">
            {request.message}
          </Text>
        ) : null}
        {request.kind === 'actions' ? (
          request.actions.map((action) => (
            <ListRow
              key={action.label}
              icon={action.icon}
              title={action.label}
              subtitle={action.description}
              isDestructive={action.isDestructive}
              hasChevron={false}
              onPress={() => closeSheet(action.onPress)}
            />
          ))
        ) : (
          <View className="gap-2 px-4 pt-2">
            <Button
              label={request.confirmLabel}
              variant={request.isDestructive ? 'danger' : 'primary'}
              onPress={() => closeSheet(() => request.resolve(true))}
            />
            <Button
              label={request.cancelLabel ?? 'Cancel'}
              variant="secondary"
              onPress={() => closeSheet()}
            />
          </View>
        )}
      </ScrollView>
    </SheetFrame>
  );
}
