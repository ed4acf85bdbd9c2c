import { BannerStrip } from '@/components/ui/banner';
import { useIsOnline } from '@/hooks/use-is-online';

/** Renders nothing while online. The tab bar has one; a screen that covers the tab bar can add its own. */
export function OfflineBanner({ message = "You're offline. Showing what's saved." }: { message?: string }) {
  return useIsOnline() ? null : <BannerStrip icon="cloud-offline-outline" message={message} />;
}
