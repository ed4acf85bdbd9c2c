import { View } from 'react-native';

import { FormTextField } from '@/components/form/form-field';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import type { ReelTemplate } from '@/lib/api/generated';

import { TITLE_CARD_MAX_LENGTHS } from '../draft';
import type { DraftForm } from './use-draft-form';

const FIELDS = [
  { field: 'title', label: 'Title' },
  { field: 'subtitle', label: 'Second line' },
  { field: 'detail', label: 'Third line' },
] as const;

type TitleCardSheetProps = {
  form: DraftForm;
  template: ReelTemplate | undefined;
  isOpen: boolean;
  onClose: () => void;
};

/** Edits the lines that `template` shows, and any other line that is invalid. */
export function TitleCardSheet({ form, template, isOpen, onClose }: TitleCardSheetProps) {
  const shownFields = FIELDS.filter(
    ({ field }) =>
      template?.titleCard?.lines.some((line) => line.field === field) ||
      form.formState.errors.titleCard?.[field],
  );

  async function closeIfValid(): Promise<void> {
    if (await form.trigger('titleCard')) onClose();
  }

  return (
    <Sheet
      title="Title card"
      isOpen={isOpen}
      onClose={onClose}
      footer={<Button label="Done" onPress={() => void closeIfValid()} className="flex-1" />}
    >
      <View className="gap-3">
        {shownFields.map(({ field, label }) => (
          <FormTextField
            key={field}
            control={form.control}
            name={`titleCard.${field}`}
            label={label}
            maxCharacters={TITLE_CARD_MAX_LENGTHS[field]}
          />
        ))}
      </View>
    </Sheet>
  );
}
