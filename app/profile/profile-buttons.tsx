import { View } from 'react-native';

import { FollowButton } from '@/components/people/follow-button';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { Profile } from '@/lib/api/generated';

import { ConnectButton } from './connect-button';
import { ConnectionRequestButtons, ConnectionRequestsLink } from './connection-requests';

export function OwnProfileButtons({ profile }: { profile: Profile }) {
  const { navigate } = useAppNavigation();

  function getShortcut(): { label: string; onPress: () => void } {
    if (profile.role === 'Vendor') return { label: 'My listings', onPress: () => navigate('MyListings') };
    if (profile.role === 'Director') {
      return { label: 'My casting calls', onPress: () => navigate('Auditions', { tab: 'calls' }) };
    }
    return { label: 'My applications', onPress: () => navigate('Auditions', { tab: 'applications' }) };
  }

  return (
    <>
      <View className="flex-row gap-2">
        <Button
          label="Edit profile"
          size="medium"
          onPress={() => navigate('EditProfile')}
          className="flex-1"
        />
        <Button {...getShortcut()} variant="secondary" size="medium" className="flex-1" />
      </View>
      <ConnectionRequestsLink count={profile.connectionRequestCount} />
    </>
  );
}

export function OtherProfileButtons({ profile }: { profile: Profile }) {
  const navigation = useAppNavigation();
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <FollowButton user={profile} size="medium" className="grow" />
        <ConnectButton profile={profile} className="grow" />
        <Button
          label="Message"
          variant="secondary"
          size="medium"
          onPress={() => navigation.navigate('Thread', { userId: profile.id })}
          className="grow"
        />
      </View>
      {profile.connectionState === 'incoming' && (
        <Card isPadded={false}>
          <ListRow
            icon="person-add-outline"
            title="Wants to connect"
            trailing={<ConnectionRequestButtons requester={profile} />}
            className="pl-3 pr-1"
          />
        </Card>
      )}
    </>
  );
}
