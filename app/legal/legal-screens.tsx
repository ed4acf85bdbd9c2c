import { View } from 'react-native';

import { Screen, ScrollBody } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useConfigQuery } from '@/hooks/use-config';

import { ATTRIBUTIONS, type LegalDocument, PRIVACY, TERMS } from './documents';

function DocumentSection({ heading, paragraphs }: LegalDocument['sections'][number]) {
  return (
    <View className="gap-2">
      <Text variant="cardTitle" role="heading">
        {heading}
      </Text>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} selectable>
          {paragraph}
        </Text>
      ))}
    </View>
  );
}

function DocumentScreen({ title, summary, sections }: LegalDocument) {
  const supportEmail = useConfigQuery().data?.supportEmail;
  return (
    <Screen title={title}>
      <ScrollBody className="gap-6 px-4 pt-1">
        <Text tone="muted">{summary}</Text>
        {sections.map((section) => (
          <DocumentSection key={section.heading} {...section} />
        ))}
        {supportEmail && <DocumentSection heading="Questions" paragraphs={[`Write to ${supportEmail}.`]} />}
      </ScrollBody>
    </Screen>
  );
}

export function TermsScreen() {
  return <DocumentScreen {...TERMS} />;
}

export function PrivacyScreen() {
  return <DocumentScreen {...PRIVACY} />;
}

export function AttributionsScreen() {
  return <DocumentScreen {...ATTRIBUTIONS} />;
}
