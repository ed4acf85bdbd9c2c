import { useEffect, useId } from 'react';

import { DialogSheet } from './dialog-sheet';
import { useDialogStore } from './dialogs';
import { ToastHost } from './toast';

/** Keeps `layerId` on the layer stack while the caller is mounted. */
export function useLayerRegistration(layerId: string, isEnabled = true): void {
  useEffect(() => {
    if (!isEnabled) return undefined;
    useDialogStore.setState(({ layerIds }) => ({ layerIds: [...layerIds, layerId] }));
    return () =>
      useDialogStore.setState(({ layerIds }) => ({ layerIds: layerIds.filter((id) => id !== layerId) }));
  }, [layerId, isEnabled]);
}

/** Shows the requested dialog while `layerId` is topmost: iOS presents only from the topmost view controller. */
export function DialogOutlet({ layerId }: { layerId: string }) {
  const request = useDialogStore((state) => (state.layerIds.at(-1) === layerId ? state.request : null));
  return request ? <DialogSheet key={request.id} request={request} /> : null;
}

/** Hosts dialogs and toasts inside a modal. */
export function ModalLayer() {
  const layerId = useId();
  useLayerRegistration(layerId);
  return (
    <>
      <DialogOutlet layerId={layerId} />
      <ToastHost />
    </>
  );
}

/** The root host of showToast, showActionSheet and confirmAction. Render it once, after the navigator. */
export function OverlayHost() {
  const request = useDialogStore((state) => (state.layerIds.length === 0 ? state.request : null));
  return (
    <>
      {request && <DialogSheet key={request.id} request={request} />}
      <ToastHost />
    </>
  );
}
