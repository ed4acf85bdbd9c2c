import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen, userEvent } from '@testing-library/react-native';

import { Button } from '@/components/ui/button';
import { HasTabBarContext, Screen, useBottomInset } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';

import { renderPart } from './render-part';

const Stack = createNativeStackNavigator();

function BottomInset() {
  return <Text>{useBottomInset()}</Text>;
}

test('opens the first route when Back is pressed without history', async () => {
  await renderPart(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home">{() => <Text>Home screen</Text>}</Stack.Screen>
      <Stack.Screen name="Order">{() => <Screen title="Order">{null}</Screen>}</Stack.Screen>
    </Stack.Navigator>,
    { routes: [{ name: 'Order' }] },
  );

  await userEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Home screen')).toBeOnTheScreen();
});

test.each([
  [false, '34'],
  [true, '0'],
])('with hasTabBar %p the bottom inset is %s', async (hasTabBar, expected) => {
  await renderPart(
    <HasTabBarContext value={hasTabBar}>
      <BottomInset />
    </HasTabBarContext>,
  );

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('ignores a press on a loading button', async () => {
  const onPress = jest.fn();
  await renderPart(<Button label="Pay" isLoading onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Pay' }));

  expect(onPress).not.toHaveBeenCalled();
});
