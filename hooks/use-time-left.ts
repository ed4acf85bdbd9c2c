import { useEffect, useState } from 'react';

import { formatTimeLeft } from '@/lib/format/dates';

const UPDATE_INTERVAL_MS = 30_000;

/** Returns `formatTimeLeft(timestamp)`, and renders again as time passes. */
export function useTimeLeft(timestamp: string | null): string | null {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    if (!timestamp) return undefined;
    const timer = setInterval(() => setNow(new Date()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [timestamp]);

  return timestamp && formatTimeLeft(timestamp, now);
}
