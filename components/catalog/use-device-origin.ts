import { useMutation } from '@tanstack/react-query';

import { showPermissionPrompt } from '@/components/permission-prompt';
import { showToast } from '@/components/ui/toast';
import { PermissionDeniedError } from '@/lib/device/errors';
import { getServices } from '@/lib/services';

import type { SearchOrigin } from './search-filters';

/** Rounds to about a kilometre: no item has an exact public point, so the server needs no exact position. */
export async function getDeviceOrigin(): Promise<SearchOrigin> {
  const { lat, lng } = await getServices().deviceLocation.getCurrentPosition();
  return { name: 'Your location', latitude: Number(lat.toFixed(2)), longitude: Number(lng.toFixed(2)) };
}

function showPositionError(error: unknown): void {
  if (error instanceof PermissionDeniedError) void showPermissionPrompt('location');
  else showToast("Couldn't find your location. Choose a city instead.", { tone: 'danger' });
}

/** `locate` finds the device's position, and explains a denied permission or a failure. */
export function useDeviceOrigin(onFound: (origin: SearchOrigin) => void): {
  locate: () => void;
  isLocating: boolean;
} {
  const { mutate, isPending } = useMutation({
    mutationFn: getDeviceOrigin,
    onSuccess: (origin) => onFound(origin),
    onError: showPositionError,
  });
  return { locate: () => mutate(), isLocating: isPending };
}
