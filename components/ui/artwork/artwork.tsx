import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { applyOpacity } from '@/constants/theme';
import { useThemeColors, useThemeScheme } from '@/hooks/use-theme';

import {
  ErrorDrawing,
  FeedDrawing,
  MessagesDrawing,
  NotificationsDrawing,
  OfflineDrawing,
  PeopleDrawing,
  SearchDrawing,
} from './social-drawings';
import {
  CastingDrawing,
  LocationDrawing,
  MarketDrawing,
  ProjectDrawing,
  WalletDrawing,
} from './work-drawings';

const DRAWINGS = {
  feed: FeedDrawing,
  search: SearchDrawing,
  messages: MessagesDrawing,
  notifications: NotificationsDrawing,
  people: PeopleDrawing,
  market: MarketDrawing,
  location: LocationDrawing,
  casting: CastingDrawing,
  wallet: WalletDrawing,
  project: ProjectDrawing,
  offline: OfflineDrawing,
  error: ErrorDrawing,
};

export type ArtworkName = keyof typeof DRAWINGS;

export function Artwork({ name, width = 180 }: { name: ArtworkName; width?: number }) {
  const colors = useThemeColors();
  // Lines stay dark in both schemes, because they are drawn over gold.
  const palette =
    useThemeScheme() === 'dark'
      ? {
          line: colors.onAccent,
          paper: colors.text,
          tint: colors.primary,
          disc: applyOpacity(colors.info, 0.45),
        }
      : { line: colors.primary, paper: colors.surface, tint: colors.border, disc: colors.surfaceMuted };
  const Drawing = DRAWINGS[name];
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.8} viewBox="0 0 160 128">
        <Circle cx={80} cy={64} r={62} fill={palette.disc} />
        <Path
          d="M146 14q1 7 8 8-7 1-8 8-1-7-8-8 7-1 8-8zM12 92q.7 4.3 5 5-4.3.7-5 5-.7-4.3-5-5 4.3-.7 5-5z"
          fill={colors.accent}
        />
        <Circle cx={17} cy={28} r={2.5} fill={palette.tint} />
        <Circle cx={147} cy={98} r={2} fill={palette.tint} />
        <G
          stroke={palette.line}
          fill={palette.paper}
          strokeWidth={2.4}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Drawing {...palette} accent={colors.accent} />
        </G>
      </Svg>
    </View>
  );
}
