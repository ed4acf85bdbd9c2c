import type { ParamListBase } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import type { NamedRoute, Presentation } from './route-definition';

const Stack = createNativeStackNavigator<ParamListBase>();

const PRESENTATION_OPTIONS: Record<Presentation, NativeStackNavigationOptions> = {
  tabRoot: {},
  browse: {},
  cover: {},
  // A card that slides up, because iOS cannot push a further screen over a native modal.
  modal: { animation: 'slide_from_bottom', animationDuration: 300, gestureEnabled: false },
};

/** A stack of `routes` that starts on the first one. Screens draw their own header. */
export function RouteStack({ routes }: { routes: NamedRoute[] }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {routes.map(({ name, component, presentation, options }) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          options={{ ...PRESENTATION_OPTIONS[presentation], ...options }}
        />
      ))}
    </Stack.Navigator>
  );
}
