import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { Animated, AppState, Easing } from 'react-native';
import { createStore } from 'zustand';

import { useReducedMotion } from '@/components/ui/use-reduced-motion';

export const TIME_UPDATE_INTERVAL_MS = 100;
const MAX_ANIMATED_STEP_MS = 500;

export type PlaybackHandle = { seekTo: (positionMs: number) => void };

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

export function useIsAppActive(): boolean {
  return useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background' && AppState.currentState !== 'inactive',
  );
}

/** The user's choice to pause. Until they make one, playback is paused only under reduced motion. */
export function usePauseToggle(): { isPaused: boolean; togglePause: () => void } {
  const isMotionReduced = useReducedMotion();
  const [choice, setChoice] = useState<boolean>();
  const isPaused = choice ?? isMotionReduced;
  return { isPaused, togglePause: () => setChoice(!isPaused) };
}

export type PlaybackPosition = {
  /** Milliseconds, interpolated between updates. */
  animatedMs: Animated.Value;
  getPosition: () => number;
  setPosition: (positionMs: number) => void;
  subscribe: (listener: () => void) => () => void;
};

function createPlaybackPosition(): PlaybackPosition {
  const animatedMs = new Animated.Value(0);
  const store = createStore(() => ({ positionMs: 0 }));
  const getPosition = (): number => store.getState().positionMs;
  return {
    animatedMs,
    getPosition,
    subscribe: store.subscribe,
    setPosition(positionMs) {
      const stepMs = positionMs - getPosition();
      const isContinuous = stepMs >= 0 && stepMs < MAX_ANIMATED_STEP_MS;
      store.setState({ positionMs });
      Animated.timing(animatedMs, {
        toValue: positionMs,
        duration: isContinuous ? TIME_UPDATE_INTERVAL_MS : 0,
        easing: Easing.linear,
        useNativeDriver: true,
      }).start();
    },
  };
}

/** A position that moves progress bars and overlays without rendering. */
export function usePlaybackPosition(): PlaybackPosition {
  const [position] = useState(createPlaybackPosition);
  return position;
}

/** Renders once a second. */
export function usePositionSeconds({ subscribe, getPosition }: PlaybackPosition): number {
  return useSyncExternalStore(subscribe, () => Math.floor(getPosition() / 1000));
}

/** Calls `onTick` with the elapsed time while `isRunning`. It is the timeline of photos, which have no player. */
export function usePlaybackTimer(isRunning: boolean, onTick: (elapsedMs: number) => void): void {
  const isAppActive = useIsAppActive();
  const handleTick = useEffectEvent(onTick);
  useEffect(() => {
    if (!isRunning || !isAppActive) return undefined;
    const timer = setInterval(() => handleTick(TIME_UPDATE_INTERVAL_MS), TIME_UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRunning, isAppActive]);
}
