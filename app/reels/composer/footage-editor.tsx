import { clsx } from 'clsx';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { usePauseToggle } from '@/components/video/playback';
import type { ReelTemplateCatalog } from '@/lib/api/generated';

import { getDraftVideo } from '../draft';
import { DraftPreview } from './draft-preview';
import { findTemplate, getOutputAspectRatio } from './timeline';
import { TrimField } from './trim-field';
import type { DraftForm } from './use-draft-form';
import type { SourcePicker } from './use-source-picker';

const GUTTER = 16;

type FootageEditorProps = {
  form: DraftForm;
  sourcePicker: SourcePicker;
  catalog?: ReelTemplateCatalog;
  /** The preview's share of the window's height. */
  heightFraction: number;
  /** Holds the first frame, where the title card shows. */
  isHeld?: boolean;
};

/** The preview with its tools, and a video's trim handles. */
export function FootageEditor({
  form,
  sourcePicker,
  catalog,
  heightFraction,
  isHeld = false,
}: FootageEditorProps) {
  const { draft, destination, changeField } = form;
  const window = useWindowDimensions();
  const { isPaused, togglePause } = usePauseToggle();
  const [scrubMs, setScrubMs] = useState<number | null>(null);
  const video = getDraftVideo(draft);
  const isLandscape = getOutputAspectRatio(draft, findTemplate(draft, catalog)) > 1;
  const bounds = { width: window.width - 2 * GUTTER, height: window.height * heightFraction };

  return (
    <View className="gap-3">
      <View style={{ height: bounds.height }} className="items-center justify-center">
        <DraftPreview
          draft={draft}
          catalog={catalog}
          bounds={bounds}
          isPlaying={!isPaused}
          stillMs={isHeld ? (draft.trim?.startMs ?? 0) : scrubMs}
        />
        <View className={clsx('absolute right-4 top-0 gap-2', isLandscape && 'flex-row')}>
          <IconButton
            icon="images-outline"
            accessibilityLabel={video ? 'Replace video' : 'Replace photos'}
            isDisabled={sourcePicker.isPreparing}
            onPress={sourcePicker.showReplaceSheet}
          />
          {(video ?? catalog) && (
            <IconButton
              icon={isPaused ? 'play' : 'pause'}
              accessibilityLabel={isPaused ? 'Play preview' : 'Pause preview'}
              onPress={togglePause}
            />
          )}
          {video && (
            <IconButton
              icon={draft.isMuted ? 'volume-mute' : 'volume-high'}
              accessibilityLabel={draft.isMuted ? 'Keep sound' : 'Remove sound'}
              variant={draft.isMuted ? 'primary' : 'outlined'}
              onPress={() => changeField('isMuted', !draft.isMuted)}
            />
          )}
        </View>
      </View>
      {video && draft.trim && (
        <TrimField
          kind={destination.kind}
          video={video}
          value={draft.trim}
          onChange={(trim) => changeField('trim', trim)}
          onScrub={setScrubMs}
        />
      )}
    </View>
  );
}
