import { useIsFocused } from '@react-navigation/native';
import { clsx } from 'clsx';
import { createContext, use, useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { RefreshControl, ScrollView, View, type ScrollViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useThemeColors } from '@/hooks/use-theme';

import { ModalLayer } from './modal-layer';
import { ScreenHeader, type HeaderKind, type ScreenHeaderProps } from './screen-header';

const CONTENT_BOTTOM_PADDING = 24;
const FOCUSED_FIELD_MARGIN = 40;

/** The navigator provides true around screens that are laid out above the tab bar. */
export const HasTabBarContext = createContext(false);

const FooterHeightContext = createContext(0);

/** Returns the part of the bottom safe area that no tab bar covers. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(HasTabBarContext) ? 0 : bottom;
}

/** Returns the bottom padding for scrolling content inside a Screen. */
export function useContentBottomPadding(): number {
  const bottomInset = useBottomInset();
  return CONTENT_BOTTOM_PADDING + (use(FooterHeightContext) > 0 ? 0 : bottomInset);
}

type ScreenProps = Omit<ScreenHeaderProps, 'kind'> & {
  /** `large` is for tab roots and `close` for modal screens. `none` draws under the status bar. */
  header?: HeaderKind | 'none';
  /** An ActionBar, which stays at the bottom and rises with the keyboard. */
  footer?: ReactNode;
  /** Shrinks the body above the keyboard, for a conversation. FormBody does not need it. */
  resizesForKeyboard?: boolean;
  children: ReactNode;
};

export function Screen({
  header = 'back',
  footer,
  resizesForKeyboard = false,
  children,
  ...headerProps
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View className="flex-1 bg-background" style={{ paddingLeft: insets.left, paddingRight: insets.right }}>
      <KeyboardAvoidingView
        behavior="padding"
        enabled={resizesForKeyboard}
        keyboardVerticalOffset={-bottomInset}
        style={{ flex: 1 }}
      >
        {header !== 'none' && (
          <View style={{ paddingTop: insets.top }}>
            <ScreenHeader kind={header} {...headerProps} />
          </View>
        )}
        <FooterHeightContext value={footer ? footerHeight : 0}>
          <View className="flex-1">{children}</View>
        </FooterHeightContext>
        {footer ? (
          <KeyboardStickyView enabled={!resizesForKeyboard} offset={{ opened: bottomInset }}>
            <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>{footer}</View>
          </KeyboardStickyView>
        ) : null}
      </KeyboardAvoidingView>
      {header === 'close' && <FocusedModalLayer />}
    </View>
  );
}

/** Hosts dialogs and toasts in a screen that is presented modally. */
function FocusedModalLayer() {
  return useIsFocused() ? <ModalLayer /> : null;
}

/** The bar of a Screen's footer. Children form a row of one height: give a Button `className="flex-1"`. */
export function ActionBar({ children, className }: { children: ReactNode; className?: string }) {
  const paddingBottom = useBottomInset() + 12;
  return (
    <View className="border-t border-border bg-surface px-4 pt-3" style={{ paddingBottom }}>
      <View className={clsx('flex-row gap-2', className)}>{children}</View>
    </View>
  );
}

type BodyProps = {
  /** Replaces the default content layout: a 16 pt gutter and a gap between children. */
  className?: string;
  children: ReactNode;
};

type ScrollBodyProps = BodyProps &
  Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle' | 'keyboardDismissMode' | 'testID'> & {
    /** Enables pull to refresh. The spinner shows until the returned promise settles. */
    onRefresh?: () => Promise<unknown>;
    ref?: Ref<ComponentRef<typeof ScrollView>>;
  };

export function ScrollBody({
  className = 'gap-3 px-4 pt-1',
  onRefresh,
  children,
  ...props
}: ScrollBodyProps) {
  const colors = useThemeColors();
  const paddingBottom = useContentBottomPadding();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom }}
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={handleRefresh}
            tintColor={colors.textMuted}
            colors={[colors.primary]}
            progressBackgroundColor={colors.surface}
          />
        )
      }
      {...props}
    >
      <View className={clsx('grow', className)}>{children}</View>
    </ScrollView>
  );
}

/** A scrolling body that keeps the focused field above the keyboard and the footer. */
export function FormBody({ className = 'gap-4 px-4 pt-2', children }: BodyProps) {
  const paddingBottom = useContentBottomPadding();
  return (
    <KeyboardAwareScrollView
      bottomOffset={use(FooterHeightContext) + FOCUSED_FIELD_MARGIN}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom }}
    >
      <View className={clsx('grow', className)}>{children}</View>
    </KeyboardAwareScrollView>
  );
}
