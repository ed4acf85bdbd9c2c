import { clsx } from 'clsx';
import { Image, type ImageSource } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './icon';

const FADE_DURATION_MS = 180;

export type PhotoSource = {
  key: string;
  url?: string | null;
  cardUrl?: string | null;
  thumbnailUrl?: string | null;
  /** A base64 ThumbHash. */
  placeholder?: string | null;
  width?: number | null;
  height?: number | null;
};

export type PhotoVariant = 'thumbnail' | 'card' | 'display';

/** In order of preference. A picked file has only `url`, and a stored copy of `Media` can lack `cardUrl`. */
const VARIANT_CANDIDATES: Record<PhotoVariant, PhotoVariant[]> = {
  thumbnail: ['thumbnail', 'display'],
  card: ['card', 'display', 'thumbnail'],
  display: ['display', 'thumbnail'],
};

/** Signed URLs change over time, so the cache key is the media key and the variant actually used. */
export function getImageSource(photo: PhotoSource, variant: PhotoVariant): ImageSource | null {
  const urls = { thumbnail: photo.thumbnailUrl, card: photo.cardUrl, display: photo.url };
  for (const candidate of VARIANT_CANDIDATES[variant]) {
    const uri = urls[candidate];
    if (uri) return { uri, cacheKey: `${photo.key}:${candidate}` };
  }
  return null;
}

function getPlaceholderSource(photo: PhotoSource, variant: PhotoVariant | undefined): ImageSource | null {
  if (variant) return getImageSource(photo, variant);
  return photo.placeholder ? { thumbhash: photo.placeholder } : null;
}

/** Returns width divided by height, limited to the range from `minRatio` to `maxRatio`. */
export function getAspectRatio(photo: PhotoSource, minRatio = 4 / 5, maxRatio = 1.91): number {
  const ratio = photo.width && photo.height ? photo.width / photo.height : 1;
  return Math.min(Math.max(ratio, minRatio), maxRatio);
}

type PhotoProps = {
  photo: PhotoSource | null | undefined;
  /**
   * Use `card` at about the screen's width, and `display` only in a full-screen viewer. Use `thumbnail` for
   * anything smaller, and for a video, whose `url` is not an image.
   */
  variant?: PhotoVariant;
  /** A smaller variant that is already cached, to show instead of the ThumbHash until `variant` loads. */
  placeholderVariant?: PhotoVariant;
  /** Reserves the height. Omit it when `className` sets the size. */
  aspectRatio?: number;
  contentFit?: 'cover' | 'contain';
  /** Omit it for a photo that adjacent text already describes. */
  accessibilityLabel?: string;
  /** Shown when there is no image, or when loading fails and there is no placeholder. */
  fallbackIcon?: IconName;
  className?: string;
  /** Drawn over the image. */
  children?: ReactNode;
};

export function Photo({
  photo,
  variant = 'thumbnail',
  placeholderVariant,
  aspectRatio,
  contentFit = 'cover',
  accessibilityLabel,
  fallbackIcon = 'image-outline',
  className,
  children,
}: PhotoProps) {
  const [failedUri, setFailedUri] = useState<string>();
  const source = photo ? getImageSource(photo, variant) : null;
  const isUnavailable = !photo?.placeholder && (!source || source.uri === failedUri);
  return (
    <View
      style={aspectRatio ? { aspectRatio } : undefined}
      className={clsx('overflow-hidden', contentFit === 'cover' && 'bg-surface-muted', className)}
    >
      {isUnavailable && (
        <View className="absolute inset-0 items-center justify-center">
          <Icon name={fallbackIcon} size={24} tone="muted" />
        </View>
      )}
      {photo && (
        <Image
          source={source}
          recyclingKey={photo.key}
          placeholder={getPlaceholderSource(photo, placeholderVariant)}
          contentFit={contentFit}
          placeholderContentFit={contentFit}
          transition={FADE_DURATION_MS}
          cachePolicy="memory-disk"
          accessible={accessibilityLabel !== undefined}
          accessibilityLabel={accessibilityLabel ?? ''}
          onError={() => setFailedUri(source?.uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}
