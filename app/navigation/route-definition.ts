import type { RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

/**
 * - `browse`: pushed inside the current tab, so the tab bar stays (profiles, posts, lists).
 * - `cover`: pushed over the tab bar (screens with a sticky action bar, chat).
 * - `modal`: slides up over the tab bar (editors, viewers).
 * - `tabRoot`: the first screen of a tab.
 */
export type Presentation = 'browse' | 'cover' | 'modal' | 'tabRoot';

type RouteDefinition<Props> = {
  component: ComponentType<Props>;
  presentation: Presentation;
  /** The `setfolk://` link, such as `posts/:postId`. Other params travel in the query string. */
  path?: string;
  /** Converts link params that are not strings, such as `{ amountMinor: Number }`. */
  parse?: Record<string, (value: string) => unknown>;
  options?: NativeStackNavigationOptions;
};

export type RouteDefinitions<ParamList extends Record<string, object | undefined>> = {
  [Name in keyof ParamList]?: RouteDefinition<{ route: RouteProp<ParamList, Name> }>;
};

export type NamedRoute = RouteDefinition<object> & { name: string };

/** Erases each screen's param type, which `RouteDefinitions` has already checked, so that they fit one list. */
export function listRoutes(definitions: object): NamedRoute[] {
  return Object.entries(definitions).map(([name, definition]) => ({ ...definition, name }));
}
