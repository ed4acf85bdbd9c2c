import { Image } from 'expo-image';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { PhotoScrim } from '@/components/ui/photo-scrim';
import { Text } from '@/components/ui/text';
import { DarkTheme } from '@/components/ui/theme-provider';
import { Wordmark } from '@/components/ui/wordmark';
import { useAppNavigation } from '@/hooks/use-app-navigation';

export function WelcomeScreen() {
  const navigation = useAppNavigation();
  const { top, bottom } = useSafeAreaInsets();

  return (
    <DarkTheme>
      <Image
        source={require('@/assets/welcome-backdrop.jpg')}
        contentFit="cover"
        accessible={false}
        alt=""
        style={StyleSheet.absoluteFill}
      />
      <PhotoScrim edge="bottom" className="h-3/5" />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={{ flexGrow: 1, paddingTop: top, paddingBottom: bottom + 16 }}
      >
        <View className="grow justify-end gap-3 px-6">
          <Wordmark size="small" />
          <Text variant="display" role="heading">
            {'Cast it. Crew\u00a0it.\nShoot it.'}
          </Text>
          <Text tone="muted">People, gear and locations for your next shoot, in one place.</Text>
          <View className="mt-8 gap-3">
            <Button label="Create account" variant="accent" onPress={() => navigation.navigate('SignUp')} />
            <Button label="Sign in" variant="secondary" onPress={() => navigation.navigate('SignIn')} />
          </View>
        </View>
      </ScrollView>
    </DarkTheme>
  );
}
