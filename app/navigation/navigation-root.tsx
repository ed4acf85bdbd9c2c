import {
  DefaultTheme,
  type InitialState,
  type LinkingOptions,
  NavigationContainer,
  type ParamListBase,
} from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';

import { useThemeColors, useThemeScheme } from '@/hooks/use-theme';

import { handleUnhandledAction, navigationRef } from './navigation-ref';

type NavigationRootProps = {
  linking: LinkingOptions<ParamListBase>;
  initialState?: InitialState;
  children: ReactNode;
};

export function NavigationRoot({ linking, initialState, children }: NavigationRootProps) {
  const isDark = useThemeScheme() === 'dark';
  const { background, surface, text, border, primary, danger } = useThemeColors();
  const theme = useMemo(
    () => ({
      dark: isDark,
      fonts: DefaultTheme.fonts,
      colors: { background, card: surface, text, border, primary, notification: danger },
    }),
    [isDark, background, surface, text, border, primary, danger],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      initialState={initialState}
      onUnhandledAction={handleUnhandledAction}
    >
      {children}
    </NavigationContainer>
  );
}
