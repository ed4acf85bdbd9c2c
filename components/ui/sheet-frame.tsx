import { useEffect, useEffectEvent, useMemo, useState, type ReactNode } from 'react';
import {
  Animated,
  Easing,
  Keyboard,
  Modal,
  PanResponder,
  Platform,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useThemeScheme } from '@/hooks/use-theme';

import { IconButton } from './icon-button';
import { Text } from './text';
import { ThemeScope } from './theme-provider';
import { useReducedMotion } from './use-reduced-motion';

const ANIMATION_DURATION_MS = 240;
const DISMISS_DRAG_DISTANCE = 80;
// Only iOS reports Modal dismissal; the timeout also covers a Modal that was never presented.
const DISMISSAL_TIMEOUT_MS = Platform.OS === 'ios' ? 300 : 0;

export type SheetFrameProps = {
  isOpen: boolean;
  /** Called for the close button, the backdrop, a downward drag and Android's back button. */
  onClose: () => void;
  /** Called once the sheet has left the screen, when iOS can present another modal or a picker. */
  onDismissed?: () => void;
  title?: string;
  /** Takes the full height, for a list whose length changes. */
  isFullHeight?: boolean;
  /** Drawn over the whole window, inside the Modal. */
  overlay?: ReactNode;
  children: ReactNode;
};

/** The animated Modal behind Sheet and the dialogs. */
export function SheetFrame(props: SheetFrameProps) {
  const [isMounted, setIsMounted] = useState(props.isOpen);
  if (props.isOpen && !isMounted) setIsMounted(true);

  function handleDismissed(): void {
    setIsMounted(false);
    props.onDismissed?.();
  }

  return isMounted ? <SheetModal {...props} onDismissed={handleDismissed} /> : null;
}

function SheetModal({
  isOpen,
  onClose,
  onDismissed,
  title,
  isFullHeight,
  overlay,
  children,
}: SheetFrameProps) {
  const scheme = useThemeScheme();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));
  const [dragOffset] = useState(() => new Animated.Value(0));
  const [hasExited, setHasExited] = useState(false);
  if (isOpen && hasExited) setHasExited(false);

  useEffect(() => {
    if (!isOpen) Keyboard.dismiss();
  }, [isOpen]);

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: isOpen ? 1 : 0,
      duration: isMotionReduced ? 0 : ANIMATION_DURATION_MS,
      easing: isOpen ? Easing.out(Easing.cubic) : Easing.in(Easing.quad),
      useNativeDriver: true,
    });
    animation.start(({ finished }) => {
      if (finished && !isOpen) setHasExited(true);
    });
    return () => animation.stop();
  }, [isOpen, isMotionReduced, progress]);

  const handleDismissalTimeout = useEffectEvent(() => onDismissed?.());
  useEffect(() => {
    if (!hasExited) return undefined;
    const timer = setTimeout(() => handleDismissalTimeout(), DISMISSAL_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [hasExited]);

  const panResponder = useMemo(() => {
    const resetDrag = (): void =>
      Animated.timing(dragOffset, {
        toValue: 0,
        duration: ANIMATION_DURATION_MS,
        useNativeDriver: true,
      }).start();
    return PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (_event, { dy }) => dragOffset.setValue(Math.max(dy, 0)),
      onPanResponderRelease: (_event, { dy }) => {
        if (dy > DISMISS_DRAG_DISTANCE) onClose();
        resetDrag();
      },
      onPanResponderTerminate: resetDrag,
    });
  }, [dragOffset, onClose]);

  const translateY = useMemo(
    () =>
      Animated.add(progress.interpolate({ inputRange: [0, 1], outputRange: [windowHeight, 0] }), dragOffset),
    [progress, dragOffset, windowHeight],
  );

  return (
    <Modal
      visible={!hasExited}
      transparent
      animationType="none"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      onDismiss={onDismissed}
    >
      <ThemeScope scheme={scheme} className="flex-1">
        <Animated.View style={[StyleSheet.absoluteFill, { opacity: progress }]}>
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            className="flex-1 bg-scrim/60"
          />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.container, { marginTop: insets.top + 16 }]}
        >
          <Animated.View
            style={[
              styles.panel,
              {
                flexGrow: isFullHeight ? 1 : 0,
                pointerEvents: isOpen ? 'auto' : 'none',
                transform: [{ translateY }],
              },
            ]}
          >
            <View
              onAccessibilityEscape={onClose}
              className="shrink grow rounded-t-sheet border border-b-0 border-border bg-surface"
              style={{ paddingBottom: insets.bottom + 12 }}
            >
              <View {...panResponder.panHandlers}>
                <View className="mt-2 h-1 w-9 self-center rounded-full bg-text-muted/30" />
                <View className="flex-row items-center gap-2 pb-1 pl-4 pr-1.5">
                  <View className="flex-1 py-2">
                    {title ? (
                      <Text variant="header" role="heading">
                        {title}
                      </Text>
                    ) : null}
                  </View>
                  <IconButton
                    icon="close"
                    accessibilityLabel="Close"
                    variant="plain"
                    tone="muted"
                    onPress={onClose}
                  />
                </View>
              </View>
              {children}
            </View>
          </Animated.View>
        </KeyboardAvoidingView>
        {overlay}
      </ThemeScope>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: { flexShrink: 1, width: '100%', maxWidth: 600, alignSelf: 'center' },
});
