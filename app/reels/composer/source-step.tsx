import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon, type IconName } from '@/components/ui/icon';
import { Spinner } from '@/components/ui/progress';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import type { PostKind } from '@/lib/api/generated';

import type { SourcePicker } from './use-source-picker';

const PROMPTS: Record<PostKind, { icon: IconName; heading: string; message: string }> = {
  reel: {
    icon: 'film-outline',
    heading: 'Show your work',
    message: 'One video, or up to 10 photos as a slideshow. Trim it to 90 seconds and add a title card.',
  },
  post: {
    icon: 'videocam-outline',
    heading: 'Post a video',
    message: 'A scene, a short or a look behind the scenes. Keep up to 5 minutes of it.',
  },
  story: {
    icon: 'aperture-outline',
    heading: 'Share a moment from set',
    message: 'A photo, or up to 15 seconds of video. It disappears after 24 hours.',
  },
};

type SourceStepProps = { title: string; kind: PostKind; sourcePicker: SourcePicker };

export function SourceStep({ title, kind, sourcePicker }: SourceStepProps) {
  const { kinds, isPreparing, pickSource } = sourcePicker;
  const { icon, heading, message } = PROMPTS[kind];
  return (
    <Screen header="close" title={title}>
      <ScrollBody>
        <View className="grow items-center justify-center gap-3 rounded-sheet border border-border bg-surface p-8">
          <View className="mb-2 h-20 w-20 items-center justify-center rounded-full bg-accent/12">
            {isPreparing ? (
              <Spinner accessibilityLabel="Preparing" tone="accent" />
            ) : (
              <Icon name={icon} size={36} tone="accent" />
            )}
          </View>
          <Text variant="detailTitle" className="text-center">
            {heading}
          </Text>
          <Text tone="muted" className="text-center">
            {message}
          </Text>
        </View>
        <Button
          label="Choose from library"
          icon="images-outline"
          variant="accent"
          isDisabled={isPreparing}
          onPress={() => pickSource('library', kinds)}
        />
        <View className="flex-row flex-wrap gap-3">
          {kinds.map((mediaKind) => (
            <Button
              key={mediaKind}
              label={mediaKind === 'video' ? 'Record video' : 'Take photo'}
              icon={mediaKind === 'video' ? 'videocam-outline' : 'camera-outline'}
              variant="secondary"
              isDisabled={isPreparing}
              onPress={() => pickSource('camera', [mediaKind])}
              className="grow"
            />
          ))}
        </View>
      </ScrollBody>
    </Screen>
  );
}
