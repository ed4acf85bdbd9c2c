import { useQuery } from '@tanstack/react-query';

import { Icon } from '@/components/ui/icon';
import { Spinner } from '@/components/ui/progress';
import { TextField } from '@/components/ui/text-field';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { HANDLE_TAKEN_MESSAGE } from '@/lib/api/error-messages/accounts';
import { getHandleAvailabilityOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { handleSchema } from '@/lib/forms/profile-rules';

import type { InputBinding } from './form-field';

type HandleFieldProps = InputBinding<string> & {
  /** The user's own handle, which needs no availability check. */
  savedHandle?: string;
};

/** A handle input that checks availability while the user types. Validate it with `handleSchema`. */
export function HandleField({ value, onChange, error, savedHandle }: HandleFieldProps) {
  const validHandle = handleSchema.safeParse(value).data ?? '';
  const handle = validHandle === savedHandle ? '' : validHandle;
  const checkedHandle = useDebouncedValue(handle, 350);
  const availabilityQuery = useQuery({
    ...getHandleAvailabilityOptions({ query: { handle: checkedHandle } }),
    enabled: checkedHandle !== '',
    staleTime: 0,
  });
  const isAvailable = handle === checkedHandle ? availabilityQuery.data?.isAvailable : undefined;
  const isChecking = handle !== '' && (handle !== checkedHandle || availabilityQuery.isLoading);

  return (
    <TextField
      label="Handle"
      prefix="@"
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      hint={isAvailable ? `@${handle} is available.` : '3 to 30 letters, numbers, dots or underscores.'}
      error={isAvailable === false ? HANDLE_TAKEN_MESSAGE : error}
      trailing={
        isChecking ? (
          <Spinner accessibilityLabel="Checking handle" />
        ) : (
          isAvailable && !error && <Icon name="checkmark-circle" tone="success" />
        )
      }
    />
  );
}
