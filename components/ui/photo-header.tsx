import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PhotoScrim } from './photo-scrim';
import { BackButton } from './screen-header';
import { Text } from './text';
import { LightStatusBar } from './theme-provider';

export const PHOTO_HEADER_HEIGHT = 56;

type PhotoHeaderProps = {
  title: string;
  isOverPhoto: boolean;
  /** The buttons at the right. */
  children: ReactNode;
};

/** Floats over the photo at the top of a screen, and becomes a solid bar with `title` below it. */
export function PhotoHeader({ title, isOverPhoto, children }: PhotoHeaderProps) {
  const { top } = useSafeAreaInsets();
  return (
    <View
      pointerEvents={isOverPhoto ? 'box-none' : 'auto'}
      className={clsx('absolute inset-x-0 top-0', !isOverPhoto && 'border-b border-border bg-surface')}
    >
      {isOverPhoto && <LightStatusBar />}
      {isOverPhoto && <PhotoScrim edge="top" className="h-full" />}
      <View
        pointerEvents="box-none"
        style={{ height: PHOTO_HEADER_HEIGHT, marginTop: top }}
        className="flex-row items-center gap-2 px-4"
      >
        <BackButton variant="outlined" />
        <Text variant="cardTitle" numberOfLines={1} aria-hidden className="pointer-events-none flex-1">
          {isOverPhoto ? '' : title}
        </Text>
        {children}
      </View>
    </View>
  );
}
