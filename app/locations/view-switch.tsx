import { Icon, type IconName } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';

/** The floating pill that switches between the list and the map. */
export function ViewSwitch({ label, icon, onPress }: { label: string; icon: IconName; onPress: () => void }) {
  return (
    <Pressable
      aria-label={label}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-1.5 self-center rounded-full bg-primary px-5"
    >
      <Icon name={icon} size={17} tone="onPrimary" />
      <Text weight="bold" tone="onPrimary">
        {label}
      </Text>
    </Pressable>
  );
}
