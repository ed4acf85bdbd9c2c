import { clsx } from 'clsx';
import { useId, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { DialogOutlet, useLayerRegistration } from './modal-layer';
import { SheetFrame, type SheetFrameProps } from './sheet-frame';
import { ToastHost } from './toast';

export type SheetProps = Omit<SheetFrameProps, 'overlay'> & {
  /** A row of buttons that stays below the content. */
  footer?: ReactNode;
  /** Separates the footer from content that is long enough to scroll under it. */
  hasFooterDivider?: boolean;
  /** Set to false when the content is a list that scrolls itself. */
  isScrollable?: boolean;
  /** Replaces the default content layout: a 16 pt gutter and a gap between children. */
  className?: string;
};

export function Sheet({
  footer,
  hasFooterDivider = false,
  isScrollable = true,
  className = 'gap-4 px-4 pb-2',
  onDismissed,
  children,
  ...frameProps
}: SheetProps) {
  const { isOpen } = frameProps;
  const layerId = useId();
  // The layer outlives the exit animation, so a dialog requested while closing waits for the dismissal.
  const [isPresented, setIsPresented] = useState(isOpen);
  if (isOpen && !isPresented) setIsPresented(true);
  useLayerRegistration(layerId, isPresented);

  function handleDismissed(): void {
    setIsPresented(false);
    onDismissed?.();
  }

  const overlay = isOpen && (
    <>
      <DialogOutlet layerId={layerId} />
      <ToastHost />
    </>
  );

  return (
    <SheetFrame {...frameProps} onDismissed={handleDismissed} overlay={overlay}>
      {isScrollable ? (
        <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
          <View className={className}>{children}</View>
        </ScrollView>
      ) : (
        <View className={clsx('shrink grow', className)}>{children}</View>
      )}
      {footer ? (
        <View className={clsx('flex-row gap-2 px-4 pt-3', hasFooterDivider && 'border-t border-border')}>
          {footer}
        </View>
      ) : null}
    </SheetFrame>
  );
}
