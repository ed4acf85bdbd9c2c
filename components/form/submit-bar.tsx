import { View } from 'react-native';

import { Note } from '@/components/ui/banner';
import { Button, type ButtonVariant } from '@/components/ui/button';
import { ActionBar } from '@/components/ui/screen';
import { pluralize } from '@/lib/format/counts';

import { FormError } from './form-error';

type SubmitBarProps = {
  form: { submit: () => void; isSubmitting: boolean; submitError: string | null; invalidFieldCount?: number };
  label: string;
  variant?: ButtonVariant;
  isDisabled?: boolean;
};

/** A Screen's footer with the submit button and the form's errors, which may be scrolled out of view. */
export function SubmitBar({ form, label, variant = 'accent', isDisabled }: SubmitBarProps) {
  return (
    <ActionBar>
      <View className="flex-1 gap-3">
        <FormError message={form.submitError} />
        {form.invalidFieldCount ? (
          <Note
            icon="arrow-up"
            tone="danger"
            message={`Check ${pluralize(form.invalidFieldCount, 'field')} above.`}
          />
        ) : null}
        <Button
          label={label}
          variant={variant}
          isLoading={form.isSubmitting}
          isDisabled={isDisabled}
          onPress={form.submit}
        />
      </View>
    </ActionBar>
  );
}
