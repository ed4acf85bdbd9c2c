import Ionicons from '@expo/vector-icons/Ionicons';

import type { Tone } from '@/constants/theme';
import { useToneColor } from '@/hooks/use-theme';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: number; tone?: Tone };

/** A decorative glyph. The enclosing control or adjacent text carries the accessible name. */
export function Icon({ name, size = 20, tone = 'default' }: IconProps) {
  return <Ionicons name={name} size={size} color={useToneColor(tone)} aria-hidden />;
}
