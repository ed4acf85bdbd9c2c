import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import type { ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

import { COLOR_PALETTES, toKebabCase, type ColorScheme, type ThemeColors } from '@/constants/theme';
import { ColorSchemeContext, useThemeStore } from '@/hooks/use-theme';

function toRgbChannels(hexColor: string): string {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16)).join(' ');
}

function createColorVariables(colors: ThemeColors): ReturnType<typeof vars> {
  const entries = Object.entries(colors).map(([token, hexColor]) => [
    `--color-${toKebabCase(token)}`,
    toRgbChannels(hexColor),
  ]);
  return vars(Object.fromEntries(entries));
}

const COLOR_VARIABLES = {
  light: createColorVariables(COLOR_PALETTES.light),
  dark: createColorVariables(COLOR_PALETTES.dark),
};

type ThemeScopeProps = { scheme: ColorScheme; className?: string; children: ReactNode };

/** A view whose subtree uses `scheme`, both for colour classes and for useThemeColors. */
export function ThemeScope({ scheme, className, children }: ThemeScopeProps) {
  return (
    <ColorSchemeContext value={scheme}>
      <View style={COLOR_VARIABLES[scheme]} className={className}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}

export function ThemeProvider({ children }: { children: ReactNode }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const preference = useThemeStore((state) => state.preference);
  const scheme = preference === 'system' ? systemScheme : preference;
  return (
    <ThemeScope scheme={scheme} className="flex-1">
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1 bg-background">{children}</View>
    </ThemeScope>
  );
}

/** Light status bar content while the screen has focus; a stack keeps covered screens mounted. */
export function LightStatusBar() {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}

/** Makes a whole screen dark, whatever the user's preference. */
export function DarkTheme({ children }: { children: ReactNode }) {
  return (
    <ThemeScope scheme="dark" className="flex-1">
      <LightStatusBar />
      <View className="flex-1 bg-background">{children}</View>
    </ThemeScope>
  );
}
