import { setStringAsync } from 'expo-clipboard';
import { View } from 'react-native';

import { showErrorToast } from '@/components/error-toast';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';

type CopyableRowProps = { label: string; value: string; copiedText?: string };

export function CopyableRow({ label, value, copiedText = value }: CopyableRowProps) {
  async function copyText(): Promise<void> {
    await setStringAsync(copiedText);
    showToast(`${label} copied.`);
  }

  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="secondary" tone="muted">
          {label}
        </Text>
        <Text weight="semibold" selectable>
          {value}
        </Text>
      </View>
      <IconButton
        icon="copy-outline"
        accessibilityLabel={`Copy ${label.toLowerCase()}`}
        onPress={() => void copyText().catch(showErrorToast)}
      />
    </View>
  );
}
