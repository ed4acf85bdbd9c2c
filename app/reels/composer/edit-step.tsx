import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { TextAction } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type { ReelTemplateCatalog } from '@/lib/api/generated';

import { getDraftVideo, isOverDurationLimit } from '../draft';
import { FootageEditor } from './footage-editor';
import { TemplatePicker } from './template-picker';
import { findTemplate } from './timeline';
import { TitleCardSheet } from './title-card-sheet';
import type { DraftForm } from './use-draft-form';
import type { SourcePicker } from './use-source-picker';

type EditStepProps = {
  title: string;
  form: DraftForm;
  sourcePicker: SourcePicker;
  catalogQuery: UseQueryResult<ReelTemplateCatalog>;
  onNext: () => void;
};

export function EditStep({ title, form, sourcePicker, catalogQuery, onNext }: EditStepProps) {
  const { draft, destination, changeField } = form;
  const [isTitleSheetOpen, setIsTitleSheetOpen] = useState(false);
  const template = findTemplate(draft, catalogQuery.data);

  async function continueIfValid(): Promise<void> {
    if (await form.trigger('titleCard')) onNext();
    else setIsTitleSheetOpen(true);
  }

  const nextButton = (
    <Button
      label="Next"
      variant="accent"
      size="small"
      isDisabled={isOverDurationLimit(draft, destination.kind)}
      isLoading={sourcePicker.isPreparing}
      onPress={() => void continueIfValid()}
    />
  );

  return (
    <Screen header="close" title={title} actions={nextButton}>
      <ScrollBody className="">
        <FootageEditor
          form={form}
          sourcePicker={sourcePicker}
          catalog={catalogQuery.data}
          heightFraction={getDraftVideo(draft) ? 0.47 : 0.58}
          isHeld={isTitleSheetOpen}
        />
        <View className="mt-1 min-h-11 flex-row items-center justify-between px-4">
          <Text weight="bold" role="heading">
            Template
          </Text>
          {template?.titleCard && (
            <TextAction label="Edit title card" onPress={() => setIsTitleSheetOpen(true)} />
          )}
        </View>
        <TemplatePicker
          catalogQuery={catalogQuery}
          draft={draft}
          onChange={(id) => changeField('templateId', id)}
        />
      </ScrollBody>
      <TitleCardSheet
        form={form}
        template={template}
        isOpen={isTitleSheetOpen}
        onClose={() => setIsTitleSheetOpen(false)}
      />
    </Screen>
  );
}
