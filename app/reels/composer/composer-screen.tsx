import { useEffect, useState } from 'react';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { FormTextField } from '@/components/form/form-field';
import { FormBody, Screen } from '@/components/ui/screen';
import { DarkTheme } from '@/components/ui/theme-provider';

import { type Destination, getDraftVideo, KIND_RULES } from '../draft';
import { DetailsStep } from './details-step';
import { EditStep } from './edit-step';
import { FootageEditor } from './footage-editor';
import { PublishBar } from './publish-bar';
import { SourceStep } from './source-step';
import { useTemplateCatalogQuery } from './timeline';
import { type DraftForm, useDraftForm } from './use-draft-form';
import { type SourcePicker, useSourcePicker } from './use-source-picker';

type StoryStepProps = { title: string; form: DraftForm; sourcePicker: SourcePicker };

function StoryStep({ title, form, sourcePicker }: StoryStepProps) {
  return (
    <Screen header="close" title={title} footer={<PublishBar form={form} />}>
      <FormBody className="gap-4">
        <FootageEditor
          form={form}
          sourcePicker={sourcePicker}
          heightFraction={getDraftVideo(form.draft) ? 0.47 : 0.6}
        />
        <View className="px-4">
          <FormTextField
            control={form.control}
            name="caption"
            label="Caption"
            isLabelHidden
            placeholder="Add a caption…"
          />
        </View>
      </FormBody>
    </Screen>
  );
}

type ComposerProps = {
  destination: Destination;
  uploadId: string | undefined;
  /** Text that the user typed before choosing to add a video. */
  caption?: string;
};

function Composer({ destination, uploadId, caption }: ComposerProps) {
  const form = useDraftForm(destination, uploadId);
  const { setValue } = form;
  // Set as input rather than as a default, so that the draft stores it and leaving asks about it.
  useEffect(() => {
    if (caption) setValue('caption', caption, { shouldDirty: true });
  }, [caption, setValue]);
  const { kind, isDemoReelRequest } = form.destination;
  const sourcePicker = useSourcePicker(form);
  const catalogQuery = useTemplateCatalogQuery(kind !== 'story');
  const [isOnDetails, setIsOnDetails] = useState(false);
  const title = isDemoReelRequest ? 'Demo reel' : `New ${KIND_RULES[kind].noun}`;
  const stepProps = { title, form, sourcePicker };

  if (form.draft.files.length === 0)
    return <SourceStep title={title} kind={kind} sourcePicker={sourcePicker} />;
  if (kind === 'story') return <StoryStep {...stepProps} />;
  if (!isOnDetails)
    return <EditStep {...stepProps} catalogQuery={catalogQuery} onNext={() => setIsOnDetails(true)} />;
  return (
    <DetailsStep title={title} form={form} catalog={catalogQuery.data} onBack={() => setIsOnDetails(false)} />
  );
}

export function ReelComposerScreen({ route }: ScreenProps<'ReelComposer'>) {
  const { kind, groupId, isDemoReel, uploadId, caption } = route.params ?? {};
  // `kind` can come from a link, so any other value means a reel.
  const destination: Destination = {
    kind: kind === 'post' ? 'post' : 'reel',
    groupId,
    isDemoReelRequest: isDemoReel,
  };
  return (
    <DarkTheme>
      <Composer destination={destination} uploadId={uploadId} caption={caption} />
    </DarkTheme>
  );
}

export function StoryComposerScreen({ route }: ScreenProps<'StoryComposer'>) {
  return (
    <DarkTheme>
      <Composer destination={{ kind: 'story' }} uploadId={route.params?.uploadId} />
    </DarkTheme>
  );
}
