import { View } from 'react-native';

import { FollowSuggestions } from '@/components/people/follow-suggestions';
import { EmptyState } from '@/components/ui/empty-state';

export function FollowPrompt() {
  return (
    <View className="pb-4">
      <EmptyState artwork="feed" title="Follow creators to fill your feed." className="!pb-5 !pt-4" />
      <FollowSuggestions />
    </View>
  );
}
