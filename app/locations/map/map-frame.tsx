import { type ReactNode, useEffect, useState } from 'react';

import { ErrorBoundary } from '@/components/error-boundary';
import { Banner } from '@/components/ui/banner';
import { useThemeScheme } from '@/hooks/use-theme';
import type { MapViewProps } from '@/lib/maps/types';
import { getServices } from '@/lib/services';

const LOAD_TIMEOUT_MS = 15_000;

type MapFrameProps = Omit<MapViewProps, 'colorScheme' | 'onLoad'> & {
  /** Replaces the map and its controls when this build has no map, or the map fails. */
  fallback: ReactNode;
  /** Controls over the map. */
  children?: ReactNode;
};

export function isMapAvailable(): boolean {
  return getServices().MapView !== null;
}

/** Fills its parent with the entry point's map view. */
export function MapFrame({ fallback, children, ...mapProps }: MapFrameProps) {
  const { MapView } = getServices();
  const colorScheme = useThemeScheme();
  const [loadStatus, setLoadStatus] = useState<'loading' | 'timedOut' | 'loaded'>('loading');

  // The Maps SDK reports no error for a refused key or unreachable tiles: it only never finishes loading.
  useEffect(() => {
    if (loadStatus !== 'loading') return;
    const timer = setTimeout(() => setLoadStatus('timedOut'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [loadStatus]);

  if (!MapView) return fallback;
  return (
    <ErrorBoundary fallback={fallback}>
      <MapView {...mapProps} colorScheme={colorScheme} onLoad={() => setLoadStatus('loaded')} />
      {loadStatus === 'timedOut' && (
        <Banner
          tone="warning"
          message="The map hasn't loaded. Check your connection."
          className="mx-4 mt-16"
        />
      )}
      {children}
    </ErrorBoundary>
  );
}
