import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import { OfflineBanner } from '@/components/offline-banner';
import { showActionSheet } from '@/components/ui/dialogs';
import { playHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';

import { type TabDefinition, TABS } from './tab-definitions';

const CREATE_BUTTON_INDEX = 2;

type TabButtonProps = { tab: TabDefinition; isSelected: boolean; onPress: () => void };

function TabButton({ tab, isSelected, onPress }: TabButtonProps) {
  const tone = isSelected ? 'primary' : 'muted';
  return (
    <Pressable
      role="tab"
      aria-label={tab.label}
      aria-selected={isSelected}
      onPress={onPress}
      className="min-h-[54px] flex-1 items-center justify-center gap-0.5"
    >
      <Icon name={isSelected ? tab.selectedIcon : tab.icon} size={24} tone={tone} />
      <Text variant="small" weight="semibold" tone={tone} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {tab.label}
      </Text>
    </Pressable>
  );
}

function CreateButton() {
  const navigation = useAppNavigation();

  function showCreateSheet(): void {
    playHaptic();
    showActionSheet({
      title: 'Create',
      actions: [
        {
          label: 'Post',
          description: 'Photos, a video, an update or a poll',
          icon: 'images-outline',
          onPress: () => navigation.navigate('PostComposer'),
        },
        {
          label: 'Reel',
          description: 'Up to 90 seconds, with a title card',
          icon: 'film-outline',
          onPress: () => navigation.navigate('ReelComposer'),
        },
        {
          label: 'Story',
          description: 'A moment from set, gone in 24 hours',
          icon: 'aperture-outline',
          onPress: () => navigation.navigate('StoryComposer'),
        },
      ],
    });
  }

  return (
    <Pressable aria-label="Create" onPress={showCreateSheet} className="flex-1 items-center justify-center">
      <View className="h-[38px] w-[52px] items-center justify-center rounded-button bg-accent">
        <Icon name="add" size={26} tone="onAccent" />
      </View>
    </Pressable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  function handleTabPress(tabIndex: number, tabName: string): void {
    // On the selected tab, this event pops its stack or scrolls its list to the top.
    navigation.emit({ type: 'tabPress', target: state.routes[tabIndex]?.key, canPreventDefault: true });
    if (tabIndex !== state.index) navigation.navigate(tabName);
  }

  const tabButtons = TABS.map((tab, index) => (
    <TabButton
      key={tab.name}
      tab={tab}
      isSelected={index === state.index}
      onPress={() => handleTabPress(index, tab.name)}
    />
  ));

  return (
    <View className="border-t border-border bg-surface" style={{ paddingBottom: insets.bottom }}>
      <OfflineBanner />
      <View role="tablist" className="flex-row px-1">
        {tabButtons.slice(0, CREATE_BUTTON_INDEX)}
        <CreateButton />
        {tabButtons.slice(CREATE_BUTTON_INDEX)}
      </View>
    </View>
  );
}
