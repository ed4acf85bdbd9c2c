import { useState } from 'react';
import { Text, View, type ViewStyle } from 'react-native';

import { FONT_FAMILIES } from '@/constants/theme';
import type { TitleCardLine, TitleCardStyle } from '@/lib/api/generated';

import type { Draft } from '../draft';

/** The card is laid out on a frame with this shorter side and then scaled, so that small previews match large ones. */
const UNIT_LENGTH = 360;
const UNBOUNDED_WIDTH = 4000;
const LINE_FONT_FAMILIES = { '600': FONT_FAMILIES.semibold, '800': FONT_FAMILIES.extrabold };

export type FrameSize = { width: number; height: number };

type CardLineProps = { line: TitleCardLine; text: string; maxWidth: number };

/** Like the renderer, it measures the text at full size and scales it down about the middle of its line. */
function CardLine({ line, text, maxWidth }: CardLineProps) {
  const [textWidth, setTextWidth] = useState(0);
  const lineHeight = line.lineHeight * UNIT_LENGTH;
  const scale = textWidth > maxWidth ? maxWidth / textWidth : 1;
  return (
    <View style={{ width: textWidth * scale, height: lineHeight }}>
      <View
        className="absolute flex-row"
        style={{ width: UNBOUNDED_WIDTH, transformOrigin: 'left', transform: [{ scale }] }}
      >
        <Text
          allowFontScaling={false}
          onLayout={({ nativeEvent }) => setTextWidth(nativeEvent.layout.width)}
          style={{
            color: line.color,
            fontFamily: LINE_FONT_FAMILIES[line.fontWeight],
            fontSize: line.fontSize * UNIT_LENGTH,
            lineHeight,
            includeFontPadding: false,
          }}
        >
          {line.isUppercase ? text.toUpperCase() : text}
        </Text>
      </View>
    </View>
  );
}

function getAccentStyle({ accent }: TitleCardStyle, edge: 'left' | 'top'): ViewStyle | undefined {
  if (accent?.edge !== edge) return undefined;
  const thickness = accent.thickness * UNIT_LENGTH;
  return {
    backgroundColor: accent.color,
    ...(edge === 'left' ? { width: thickness } : { height: thickness }),
  };
}

type TitleCardProps = { style: TitleCardStyle; text: Draft['titleCard']; frame: FrameSize };

/** Draws a template's title card over a frame, from the same data as the server's renderer. */
export function TitleCard({ style, text, frame }: TitleCardProps) {
  const lines = style.lines
    .map((line) => ({ line, text: text[line.field].trim().replace(/\s+/g, ' ') }))
    .filter((line) => line.text !== '');
  if (lines.length === 0) return null;

  const scale = Math.min(frame.width, frame.height) / UNIT_LENGTH;
  const width = frame.width / scale;
  const height = frame.height / scale;
  const alignItems = style.alignment === 'left' ? 'flex-start' : 'center';
  const accentWidth = style.accent?.edge === 'left' ? style.accent.thickness : 0;
  const maxTextWidth = style.maxWidth * width - (accentWidth + 2 * style.paddingX) * UNIT_LENGTH;

  return (
    <View
      className="pointer-events-none absolute left-0 top-0"
      style={{
        width,
        height,
        backgroundColor: style.scrimColor,
        transformOrigin: 'left top',
        transform: [{ scale }],
      }}
    >
      <View
        className="flex-1 justify-center"
        style={{ alignItems, top: (style.centerY - 0.5) * height, paddingLeft: style.marginX * UNIT_LENGTH }}
      >
        <View style={{ backgroundColor: style.backgroundColor }}>
          <View style={getAccentStyle(style, 'top')} />
          <View className="flex-row">
            <View style={getAccentStyle(style, 'left')} />
            <View
              style={{
                alignItems,
                paddingHorizontal: style.paddingX * UNIT_LENGTH,
                paddingVertical: style.paddingY * UNIT_LENGTH,
              }}
            >
              {lines.map((line) => (
                <CardLine key={line.line.field} {...line} maxWidth={maxTextWidth} />
              ))}
            </View>
          </View>
        </View>
      </View>
    </View>
  );
}
