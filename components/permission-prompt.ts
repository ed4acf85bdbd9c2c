import { Linking } from 'react-native';

import { confirmAction } from '@/components/ui/dialogs';
import type { Permission } from '@/lib/device/errors';

const EXPLANATIONS: Record<Permission, { title: string; message: string }> = {
  camera: {
    title: 'Allow camera access',
    message: 'Setfolk needs the camera to take photos and videos. You can turn it on in Settings.',
  },
  location: {
    title: 'Allow location access',
    message: "Setfolk needs your location to show what's near you. You can turn it on in Settings.",
  },
};

/** Explains why the denied `permission` is needed and offers to open the system settings. */
export async function showPermissionPrompt(permission: Permission): Promise<void> {
  const isConfirmed = await confirmAction({
    ...EXPLANATIONS[permission],
    confirmLabel: 'Open Settings',
    cancelLabel: 'Not now',
  });
  if (isConfirmed) await Linking.openSettings();
}
