import { useNavigation, type NavigationProp, type ParamListBase } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton, type IconButtonVariant } from './icon-button';
import { Text } from './text';

/** Returns a function that goes back, or opens the stack's first route when a deep link left no history. */
export function useGoBack(): () => void {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  return () => {
    if (navigation.canGoBack()) {
      navigation.goBack();
      return;
    }
    const [firstRouteName] = navigation.getState().routeNames;
    if (firstRouteName) navigation.reset({ index: 0, routes: [{ name: firstRouteName }] });
  };
}

type BackButtonProps = {
  kind?: 'back' | 'close';
  variant?: IconButtonVariant;
  /** Replaces the navigation, for example to return to the previous step of a form. */
  onPress?: () => void;
};

export function BackButton({ kind = 'back', variant = 'plain', onPress }: BackButtonProps) {
  const goBack = useGoBack();
  return (
    <IconButton
      icon={kind === 'back' ? 'chevron-back' : 'close'}
      accessibilityLabel={kind === 'back' ? 'Back' : 'Close'}
      variant={variant}
      onPress={onPress ?? goBack}
    />
  );
}

const TITLE_VARIANTS = { large: 'screenTitle', back: 'header', close: 'cardTitle' } as const;

// Both sides of a centered title need the same minWidth, since Yoga uses it as the flex basis and grows from there.
const CENTERED_SIDE_CLASS_NAME = 'min-w-11 grow basis-0';

export type HeaderKind = keyof typeof TITLE_VARIANTS;

export type ScreenHeaderProps = {
  kind: HeaderKind;
  title?: ReactNode;
  subtitle?: string;
  actions?: ReactNode;
  onBack?: () => void;
};

export function ScreenHeader({ kind, title, subtitle, actions, onBack }: ScreenHeaderProps) {
  const isCentered = kind === 'close';
  const centeredTitleClassName = clsx('pl-3.5', actions ? 'max-w-[50%]' : 'max-w-[80%]');
  return (
    <View className="pb-1">
      <View className={clsx('min-h-14 flex-row items-center pr-4', kind === 'large' ? 'pl-4' : 'pl-0.5')}>
        {kind !== 'large' && (
          <View className={clsx(isCentered && CENTERED_SIDE_CLASS_NAME)}>
            <BackButton kind={kind} onPress={onBack} />
          </View>
        )}
        <View className={isCentered ? centeredTitleClassName : 'flex-1'}>
          {typeof title === 'string' ? (
            <Text variant={TITLE_VARIANTS[kind]} role="heading" numberOfLines={1}>
              {title}
            </Text>
          ) : (
            title
          )}
        </View>
        <View
          className={clsx(
            'flex-row items-center justify-end gap-2',
            isCentered ? CENTERED_SIDE_CLASS_NAME : 'pl-2',
          )}
        >
          {actions}
        </View>
      </View>
      {subtitle ? (
        <Text variant="label" weight="regular" tone="muted" numberOfLines={2} className="px-4 pb-1">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}
