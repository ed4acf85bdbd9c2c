import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { useReducedMotion } from '@/components/ui/use-reduced-motion';
import type { Post } from '@/lib/api/generated';

import { setPostLiked } from './use-post-like';

const DOUBLE_TAP_INTERVAL_MS = 260;
const ANIMATION_DURATION_MS = 800;
const KEYFRAMES = [0, 0.15, 0.3, 0.8, 1];

type DoubleTapLike = {
  /** Call it for every tap. `onSingleTap` runs unless a second tap follows. */
  handleTap: (onSingleTap: () => void) => void;
  /** Render it over the photo or video. */
  heartOverlay: ReactElement;
};

function HeartOverlay({ progress }: { progress: Animated.Value }) {
  const isMotionReduced = useReducedMotion();
  const opacity = progress.interpolate({ inputRange: KEYFRAMES, outputRange: [0, 1, 1, 1, 0] });
  const scale = progress.interpolate({ inputRange: KEYFRAMES, outputRange: [0.3, 1.2, 1, 1, 0.7] });
  return (
    <Animated.View style={[styles.overlay, { opacity, transform: [{ scale: isMotionReduced ? 1 : scale }] }]}>
      <Icon name="heart" size={104} tone="onPhoto" />
    </Animated.View>
  );
}

export function useDoubleTapLike(post: Post): DoubleTapLike {
  const [progress] = useState(() => new Animated.Value(0));
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  function handleTap(onSingleTap: () => void): void {
    if (timerRef.current === undefined) {
      timerRef.current = setTimeout(() => {
        timerRef.current = undefined;
        onSingleTap();
      }, DOUBLE_TAP_INTERVAL_MS);
      return;
    }
    clearTimeout(timerRef.current);
    timerRef.current = undefined;
    setPostLiked(post, true);
    progress.setValue(0);
    Animated.timing(progress, { toValue: 1, duration: ANIMATION_DURATION_MS, useNativeDriver: true }).start();
  }

  return { handleTap, heartOverlay: <HeartOverlay progress={progress} /> };
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
