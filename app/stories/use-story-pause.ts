import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { useDialogStore } from '@/components/ui/dialogs';
import { usePauseToggle } from '@/components/video/playback';

export type StoryPause = {
  /** The state of the pause button. */
  isPaused: boolean;
  togglePause: () => void;
  /** False while paused, dragged or covered by a sheet or another screen. */
  canPlay: boolean;
  setIsDragged: (isDragged: boolean) => void;
  isViewersOpen: boolean;
  setIsViewersOpen: (isOpen: boolean) => void;
};

export function useStoryPause(): StoryPause {
  const [isDragged, setIsDragged] = useState(false);
  const [isViewersOpen, setIsViewersOpen] = useState(false);
  const { isPaused, togglePause } = usePauseToggle();
  const isFocused = useIsFocused();
  const isDialogOpen = useDialogStore((state) => state.request !== null);
  const canPlay = isFocused && !isPaused && !isDragged && !isDialogOpen && !isViewersOpen;
  return { isPaused, togglePause, canPlay, setIsDragged, isViewersOpen, setIsViewersOpen };
}
