import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';
import { act, screen, waitFor } from '@testing-library/react-native';

import { createSignedInScreens } from '@/app/navigation/linking';
import { navigationRef } from '@/app/navigation/navigation-ref';
import { signedInRoutes } from '@/app/navigation/routes';

import { getCurrentRoute, renderScreen } from '../support/render';

const navigateTo = (name) => act(() => navigationRef.navigate(name));
const pressTab = (user, name) => user.press(screen.getByRole('tab', { name }));

test('each tab keeps its own stack', async () => {
  const { user } = await renderScreen('OwnProfile');
  await navigateTo('Settings');

  await pressTab(user, 'Market');
  expect(getCurrentRoute().name).toBe('Market');
  await pressTab(user, 'Profile');

  expect(getCurrentRoute().name).toBe('Settings');
});

test('a second tap on a tab returns to its root', async () => {
  const { user } = await renderScreen('OwnProfile');
  await navigateTo('Settings');

  await pressTab(user, 'Profile');

  await waitFor(() => expect(getCurrentRoute().name).toBe('OwnProfile'));
});

test("a screen that covers the tabs can open a tab's root", async () => {
  await renderScreen('ChangePassword');

  await navigateTo('Market');

  expect(screen.getByRole('tab', { name: 'Market' })).toBeSelected();
});

test('Create offers a post, a reel and a story', async () => {
  const { user } = await renderScreen('Feed');

  await user.press(screen.getByRole('button', { name: 'Create' }));

  for (const label of ['Post', 'Reel', 'Story']) {
    expect(await screen.findByText(label)).toBeOnTheScreen();
  }
});

test('the tab bar says when the device is offline', async () => {
  await renderScreen('Feed', { isOnline: false });

  expect(screen.getByText("You're offline. Showing what's saved.")).toBeOnTheScreen();
});

test.each(signedInRoutes.filter((route) => route.path))('the link $path opens $name', ({ name, path }) => {
  const state = getStateFromPath(path.replace(/:\w+\??/g, '1'), { screens: createSignedInScreens() });

  expect(findFocusedRoute(state).name).toBe(name);
});
