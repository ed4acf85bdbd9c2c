import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';
import { ThemeScope } from './theme-provider';

// Keeps the header's back button and actions reachable.
const HEADER_CLEARANCE = 60;
const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 6000;

const TONE_ICONS = {
  success: 'checkmark-circle',
  danger: 'alert-circle',
  info: 'information-circle',
} as const;

export type ToastOptions = {
  tone?: keyof typeof TONE_ICONS;
  action?: { label: string; onPress: () => void };
};

type ToastContent = ToastOptions & { message: string };

let visibleToast: ToastContent | null = null;

function presentToast(content: ToastContent): void {
  visibleToast = content;
  Toast.show({
    props: content,
    visibilityTime: content.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    onHide: () => {
      visibleToast = null;
    },
  });
}

/** Reports the result of an action. The default tone is `success`. */
export function showToast(message: string, options: ToastOptions = {}): void {
  AccessibilityInfo.announceForAccessibility(message);
  presentToast({ message, ...options });
}

function ToastCard({ message, tone = 'success', action }: ToastContent) {
  function handleActionPress(): void {
    Toast.hide();
    action?.onPress();
  }

  return (
    <ThemeScope scheme="dark" className="w-full max-w-[480px] px-4">
      <View
        role="alert"
        className="min-h-[52px] flex-row items-center gap-2.5 rounded-card border border-border bg-surface-muted px-4"
      >
        <Icon name={TONE_ICONS[tone]} tone={tone} size={22} />
        <Text variant="label" weight="medium" className="flex-1 py-3">
          {message}
        </Text>
        {action && (
          <Button
            label={action.label}
            variant="ghost"
            size="small"
            onPress={handleActionPress}
            className="-mr-3"
          />
        )}
      </View>
    </ThemeScope>
  );
}

const TOAST_CONFIG: ToastConfig = {
  message: ({ props, isVisible }) => (isVisible ? <ToastCard {...props} /> : null),
};

/** The most recently mounted host shows toasts, and passes a visible one to the previous host on unmount. */
export function ToastHost() {
  const { top } = useSafeAreaInsets();
  useEffect(
    () => () => {
      if (visibleToast) presentToast(visibleToast);
    },
    [],
  );
  return <Toast type="message" config={TOAST_CONFIG} topOffset={top + HEADER_CLEARANCE} />;
}
