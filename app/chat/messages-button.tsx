import { useQuery } from '@tanstack/react-query';

import { IconButton } from '@/components/ui/icon-button';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { getUnreadThreadCountOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

export function MessagesButton() {
  const navigation = useAppNavigation();
  const { data } = useQuery({ ...getUnreadThreadCountOptions(), meta: { persist: true } });
  return (
    <IconButton
      icon="chatbubble-outline"
      accessibilityLabel="Messages"
      badgeCount={data?.count}
      onPress={() => navigation.navigate('Threads')}
    />
  );
}
