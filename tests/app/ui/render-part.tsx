import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { OverlayHost } from '@/components/ui/modal-layer';
import { ThemeProvider } from '@/components/ui/theme-provider';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

export function renderPart(element, initialState?) {
  return render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <ThemeProvider>
        <NavigationContainer initialState={initialState}>{element}</NavigationContainer>
        <OverlayHost />
      </ThemeProvider>
    </SafeAreaProvider>,
  );
}

/** Renders a controlled input, and returns a mock that receives each new value. */
export async function renderControlled(initialValue, renderInput) {
  const onChange = jest.fn();
  function ControlledInput() {
    const [value, setValue] = useState(initialValue);
    return renderInput(value, (nextValue) => {
      onChange(nextValue);
      setValue(nextValue);
    });
  }
  await renderPart(<ControlledInput />);
  return onChange;
}
