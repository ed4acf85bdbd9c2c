import { act, screen } from '@testing-library/react-native';
import { processColor, StyleSheet, View } from 'react-native';

import { DarkTheme } from '@/components/ui/theme-provider';
import { Text } from '@/components/ui/text';
import { useThemeStore } from '@/hooks/use-theme';

import { renderPart } from './render-part';

function getBackgroundColor() {
  return processColor(StyleSheet.flatten(screen.getByTestId('box').props.style).backgroundColor);
}

beforeEach(() => useThemeStore.setState({ preference: 'system' }));

test('resolves a tint class to the token with an opacity', async () => {
  await renderPart(<View testID="box" className="bg-success/12" />);

  expect(getBackgroundColor()).toBe(processColor('rgba(20, 112, 63, 0.12)'));
});

test('recolours mounted views when the preference changes', async () => {
  await renderPart(<View testID="box" className="bg-surface" />);

  await act(() => useThemeStore.getState().setPreference('dark'));

  expect(getBackgroundColor()).toBe(processColor('#131B2E'));
});

test('uses the dark palette inside DarkTheme', async () => {
  await renderPart(
    <DarkTheme>
      <View testID="box" className="bg-surface" />
    </DarkTheme>,
  );

  expect(getBackgroundColor()).toBe(processColor('#131B2E'));
});

test('keeps the type style of text that has layout classes', async () => {
  await renderPart(
    <Text variant="cardTitle" tone="muted" className="text-center">
      Title
    </Text>,
  );

  expect(screen.getByText('Title')).toHaveStyle({
    fontFamily: 'Inter_700Bold',
    color: '#55627A',
    textAlign: 'center',
  });
});
