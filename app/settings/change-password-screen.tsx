import { z } from 'zod';

import { CURRENT_PASSWORD_INPUT_PROPS, NEW_PASSWORD_INPUT_PROPS } from '@/components/form/credential-inputs';
import { FormTextField } from '@/components/form/form-field';
import { SubmitBar } from '@/components/form/submit-bar';
import { FormBody, Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useAppForm } from '@/hooks/use-app-form';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { changePassword } from '@/lib/api/generated';
import { currentPasswordSchema, newPasswordSchema } from '@/lib/forms/credential-rules';

const changePasswordSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export function ChangePasswordScreen() {
  const navigation = useAppNavigation();
  const form = useAppForm({
    schema: changePasswordSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    errorFields: { incorrect_password: 'currentPassword' },
    async onSubmit(body) {
      await changePassword({ body });
      showToast('Password changed.');
      navigation.goBack();
    },
  });

  return (
    <Screen title="Change password" footer={<SubmitBar form={form} label="Save password" />}>
      <FormBody>
        <Text tone="muted">You stay signed in here. Your other devices are signed out.</Text>
        <FormTextField
          control={form.control}
          name="currentPassword"
          label="Current password"
          {...CURRENT_PASSWORD_INPUT_PROPS}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <FormTextField
          control={form.control}
          name="newPassword"
          label="New password"
          {...NEW_PASSWORD_INPUT_PROPS}
          returnKeyType="go"
          onSubmitEditing={form.submit}
        />
      </FormBody>
    </Screen>
  );
}
