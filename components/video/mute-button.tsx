import { create } from 'zustand';

import { IconButton, type IconButtonVariant } from '@/components/ui/icon-button';

const useMuteStore = create(() => ({ isMuted: true }));

/** One setting for every published video, muted at each start of the app. */
export function useIsMuted(): boolean {
  return useMuteStore((state) => state.isMuted);
}

export function MuteButton({
  variant = 'onPhoto',
  className,
}: {
  variant?: IconButtonVariant;
  className?: string;
}) {
  const isMuted = useIsMuted();
  return (
    <IconButton
      icon={isMuted ? 'volume-mute' : 'volume-high'}
      accessibilityLabel={isMuted ? 'Turn sound on' : 'Turn sound off'}
      variant={variant}
      tone="onPhoto"
      onPress={() => useMuteStore.setState({ isMuted: !isMuted })}
      className={className}
    />
  );
}
