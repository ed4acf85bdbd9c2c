import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { applyOpacity } from '@/constants/theme';
import { useThemeColors } from '@/hooks/use-theme';

type PhotoScrimProps = {
  edge: 'top' | 'bottom';
  /** Sets the height. */
  className?: string;
};

/** Darkens one edge of a photo or video, so that text over it keeps its contrast. */
export function PhotoScrim({ edge, className = 'h-1/2' }: PhotoScrimProps) {
  const { scrim } = useThemeColors();
  const clear = applyOpacity(scrim, 0);
  return (
    <View
      className={clsx(
        'pointer-events-none absolute left-0 right-0',
        edge === 'top' ? 'top-0' : 'bottom-0',
        className,
      )}
    >
      <LinearGradient
        colors={
          edge === 'top'
            ? [applyOpacity(scrim, 0.6), clear]
            : [clear, applyOpacity(scrim, 0.6), applyOpacity(scrim, 0.85)]
        }
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
