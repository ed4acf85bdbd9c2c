import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/section';
import { Text } from '@/components/ui/text';

/** A card of rows with dividers between them. */
export function SettingsSection({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <View className="gap-2">
      {title && (
        <Text variant="overline" tone="muted" role="heading" className="px-1">
          {title}
        </Text>
      )}
      <Card isPadded={false}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider className="ml-[68px]" />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}
