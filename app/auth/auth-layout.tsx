import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FormBody, Screen } from '@/components/ui/screen';
import { TextAction } from '@/components/ui/section';
import { Text } from '@/components/ui/text';

type AuthLayoutProps = { title: string; introduction: ReactNode; footer?: ReactNode; children: ReactNode };

export function AuthLayout({ title, introduction, footer, children }: AuthLayoutProps) {
  return (
    <Screen footer={footer}>
      <FormBody className="gap-4 px-4">
        <View className="gap-2 pb-2">
          <Text variant="screenTitle" role="heading">
            {title}
          </Text>
          <Text tone="muted">{introduction}</Text>
        </View>
        {children}
      </FormBody>
    </Screen>
  );
}

type AuthPromptProps = { question: string; label: string; onPress: () => void; isDisabled?: boolean };

/** A question with the action that answers it: "New to Setfolk? Create account". */
export function AuthPrompt({ question, ...action }: AuthPromptProps) {
  return (
    <View className="flex-row flex-wrap items-center justify-center gap-x-1.5">
      <Text variant="label" weight="regular" tone="muted">
        {question}
      </Text>
      <TextAction {...action} />
    </View>
  );
}
