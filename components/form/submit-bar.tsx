import { View } from 'react-native';

import { Button, type ButtonVariant } from '@/components/ui/button';
import { ActionBar } from '@/components/ui/screen';

import { FormError } from './form-error';

type SubmitBarProps = {
  form: { submit: () => void; isSubmitting: boolean; submitError: string | null };
  label: string;
  variant?: ButtonVariant;
  isDisabled?: boolean;
};

/** A Screen's footer with the form's error and its submit button. */
export function SubmitBar({ form, label, variant = 'accent', isDisabled }: SubmitBarProps) {
  return (
    <ActionBar>
      <View className="flex-1 gap-3">
        <FormError message={form.submitError} />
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
