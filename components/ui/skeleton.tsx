import { clsx } from 'clsx';
import { useEffect, useState, type ReactNode } from 'react';
import { Animated, View } from 'react-native';

import { Card } from './card';
import { useReducedMotion } from './use-reduced-motion';

const PULSE_DURATION_MS = 800;

const SHAPE_CLASSES = { line: 'rounded-md', block: 'rounded-card', circle: 'rounded-full', square: '' };

type SkeletonProps = { shape?: keyof typeof SHAPE_CLASSES; aspectRatio?: number; className?: string };

/** One grey shape, sized by `className` or `aspectRatio`. Put shapes inside a SkeletonGroup. */
export function Skeleton({ shape = 'line', aspectRatio, className }: SkeletonProps) {
  return (
    <View
      style={aspectRatio ? { aspectRatio } : undefined}
      className={clsx('bg-text-muted/15', SHAPE_CLASSES[shape], className)}
    />
  );
}

/** Pulses its shapes together and announces them as one loading element. */
export function SkeletonGroup({ className, children }: { className?: string; children: ReactNode }) {
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const createFade = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, { toValue, duration: PULSE_DURATION_MS, useNativeDriver: true });
    const animation = Animated.loop(Animated.sequence([createFade(0.5), createFade(1)]));
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" aria-busy style={{ opacity }}>
      <View className={className}>{children}</View>
    </Animated.View>
  );
}

function SkeletonLines() {
  return (
    <View className="grow gap-2">
      <Skeleton className="h-3.5 w-3/5" />
      <Skeleton className="h-3 w-2/5" />
    </View>
  );
}

type SkeletonListProps = {
  count?: number;
  /** Replaces the default 16 pt gutter. */
  className?: string;
};

export function SkeletonRows({ count = 7, className = 'px-4' }: SkeletonListProps) {
  return (
    <SkeletonGroup className={className}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3 py-2.5">
          <Skeleton shape="circle" className="h-11 w-11" />
          <SkeletonLines />
        </View>
      ))}
    </SkeletonGroup>
  );
}

export function SkeletonCards({ count = 4, className = 'px-4' }: SkeletonListProps) {
  return (
    <SkeletonGroup className={clsx('gap-3', className)}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} className="gap-3.5">
          <Skeleton className="h-2.5 w-1/4" />
          <SkeletonLines />
          <View className="flex-row gap-1.5">
            <Skeleton shape="circle" className="h-6 w-20" />
            <Skeleton shape="circle" className="h-6 w-14" />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

/** Cards with a thumbnail beside their text, such as orders. */
export function SkeletonThumbnailCards({ count = 5, className = 'px-4' }: SkeletonListProps) {
  return (
    <SkeletonGroup className={clsx('gap-3', className)}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} className="flex-row items-center gap-3">
          <Skeleton shape="block" className="h-[72px] w-[72px]" />
          <View className="flex-1 gap-2.5">
            <SkeletonLines />
            <Skeleton shape="circle" className="h-6 w-20" />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

type SkeletonGridProps = SkeletonListProps & {
  columnCount?: number;
  aspectRatio?: number;
  hasCaptions?: boolean;
};

/** Photos with captions. One column suits full-width photo cards. */
export function SkeletonGrid({
  count = 6,
  columnCount = 2,
  aspectRatio = 1.15,
  hasCaptions = true,
  className = 'px-4',
}: SkeletonGridProps) {
  return (
    <SkeletonGroup className={className}>
      <View className={clsx('flex-row flex-wrap', hasCaptions ? '-m-1.5' : '-m-px')}>
        {Array.from({ length: count }, (_, index) => (
          <View
            key={index}
            style={{ width: `${Math.floor(10_000 / columnCount) / 100}%` }}
            className={hasCaptions ? 'gap-2.5 p-1.5 pb-3' : 'p-px'}
          >
            <Skeleton shape={hasCaptions ? 'block' : 'square'} aspectRatio={aspectRatio} />
            {hasCaptions && <SkeletonLines />}
          </View>
        ))}
      </View>
    </SkeletonGroup>
  );
}

/** A detail screen: an optional full-width photo, a title and a card. */
export function SkeletonDetail({ hasPhoto = true }: { hasPhoto?: boolean }) {
  return (
    <SkeletonGroup>
      {hasPhoto && <Skeleton shape="square" aspectRatio={4 / 3} />}
      <View className="gap-4 p-4">
        <Skeleton className="h-6 w-4/5" />
        <SkeletonLines />
        <Skeleton shape="block" className="h-40" />
      </View>
    </SkeletonGroup>
  );
}
