import { useLayoutEffect } from 'react';

import { useIsAppActive } from '@/components/video/playback';

import { dropExpiredStories } from './story-queries';

const CHECK_INTERVAL_MS = 10_000;

export function StoryExpiryHost() {
  const isAppActive = useIsAppActive();
  useLayoutEffect(() => {
    if (!isAppActive) return undefined;
    dropExpiredStories();
    const timer = setInterval(dropExpiredStories, CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isAppActive]);
  return null;
}
