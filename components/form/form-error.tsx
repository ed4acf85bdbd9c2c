import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Banner } from '@/components/ui/banner';

/** Shows a form's `submitError`. Place it next to the submit button. */
export function FormError({ message }: { message: string | null }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return message ? <Banner tone="danger" message={message} /> : null;
}
