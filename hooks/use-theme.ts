import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, use } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import {
  COLOR_PALETTES,
  TONE_TOKENS,
  type ColorScheme,
  type ThemeColors,
  type Tone,
} from '@/constants/theme';

export type ThemePreference = ColorScheme | 'system';

type ThemeState = {
  preference: ThemePreference;
  setPreference: (preference: ThemePreference) => void;
};

export const useThemeStore = create<ThemeState>()(
  persist((set) => ({ preference: 'system', setPreference: (preference) => set({ preference }) }), {
    name: 'theme',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export const ColorSchemeContext = createContext<ColorScheme>('light');

/** Returns the scheme of the enclosing subtree, which DarkTheme can override. */
export function useThemeScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

export function useThemeColors(): ThemeColors {
  return COLOR_PALETTES[useThemeScheme()];
}

export function useToneColor(tone: Tone): string {
  return useThemeColors()[TONE_TOKENS[tone]];
}
