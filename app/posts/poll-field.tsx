import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ChipSelect } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { SectionHeader } from '@/components/ui/section';
import { TextField } from '@/components/ui/text-field';
import type { NewPoll } from '@/lib/api/generated';

import { MAX_POLL_OPTION_COUNT, MIN_POLL_OPTION_COUNT } from './post-schema';

export const EMPTY_POLL: NewPoll = { options: ['', ''], durationHours: 24 };

const DURATION_OPTIONS = [
  { value: 1, label: '1 hour' },
  { value: 24, label: '1 day' },
  { value: 72, label: '3 days' },
  { value: 168, label: '1 week' },
];

type PollFieldProps = { value: NewPoll; onChange: (poll: NewPoll | null) => void; error?: string };

export function PollField({ value: poll, onChange, error }: PollFieldProps) {
  const { options } = poll;
  const setOptions = (newOptions: string[]): void => onChange({ ...poll, options: newOptions });

  return (
    <Card className="gap-2">
      <SectionHeader
        title="Poll"
        action={{ label: 'Remove', accessibilityLabel: 'Remove poll', onPress: () => onChange(null) }}
        className="-mt-2"
      />
      <Field label="Options" isLabelHidden error={error} className="gap-2">
        {options.map((option, index) => (
          <View key={index} className="flex-row items-center">
            <TextField
              label={`Option ${index + 1}`}
              isLabelHidden
              placeholder={`Option ${index + 1}`}
              value={option}
              onChangeText={(text) =>
                setOptions(options.map((oldText, optionIndex) => (optionIndex === index ? text : oldText)))
              }
              className="flex-1"
            />
            {options.length > MIN_POLL_OPTION_COUNT && (
              <IconButton
                icon="close"
                accessibilityLabel={`Remove option ${index + 1}`}
                variant="plain"
                tone="muted"
                onPress={() => setOptions(options.filter((_, optionIndex) => optionIndex !== index))}
                className="-mr-2"
              />
            )}
          </View>
        ))}
      </Field>
      {options.length < MAX_POLL_OPTION_COUNT && (
        <Button
          label="Add option"
          icon="add"
          variant="ghost"
          size="small"
          onPress={() => setOptions([...options, ''])}
          className="-ml-3 self-start"
        />
      )}
      <ChipSelect
        label="Voting closes in"
        options={DURATION_OPTIONS}
        value={poll.durationHours}
        onChange={(durationHours) => onChange({ ...poll, durationHours })}
      />
    </Card>
  );
}
