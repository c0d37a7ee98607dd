import {
  getStateFromPath,
  type LinkingOptions,
  type NavigatorScreenParams,
  type ParamListBase,
} from '@react-navigation/native';
import type {AppFeature, ScreenDefinition, TabDefinition} from '@core/features/AppFeature';

export type RootRoutes = {Tabs: NavigatorScreenParams<ParamListBase>};

type Named<Definition> = Definition & {name: string};

/** Each feature has typed its own screens; from here on they are only handed to the navigators. */
const named = <Definition>(groups: (object | undefined)[]): Named<Definition>[] =>
  groups
    .flatMap(group => Object.entries(group ?? {}))
    .map(([name, definition]: [string, Definition]) => ({...definition, name}));

export const tabsOf = (features: readonly AppFeature[]) =>
  named<TabDefinition<object>>(features.map(feature => feature.tabs));

export const screensOf = (features: readonly AppFeature[]) =>
  named<ScreenDefinition<object>>(features.map(feature => feature.screens));

export type Tab = ReturnType<typeof tabsOf>[number];

const pathsOf = (routes: {name: string; path: string}[]) =>
  Object.fromEntries(routes.map(({name, path}) => [name, path]));

/** The one of `candidateNames` whose path is the longest prefix of `routeName`'s path, if any. */
export function findParentRouteName(
  features: readonly AppFeature[],
  routeName: string,
  candidateNames: readonly string[],
): string | undefined {
  const paths = pathsOf([...tabsOf(features), ...screensOf(features)]);
  const getPath = (name: string) => `${paths[name]}/`;
  return candidateNames
    .filter(name => getPath(routeName).startsWith(getPath(name)))
    .sort((a, b) => getPath(b).length - getPath(a).length)[0];
}

/** Gives every screen an address, in the portal and in phone links. Back leads to `firstScreen`. */
export const linkingOf = (
  features: readonly AppFeature[],
  publicUrl: string,
  firstScreen: string | undefined,
): LinkingOptions<RootRoutes> => ({
  prefixes: ['hilanda://', publicUrl],
  config: {
    initialRouteName: firstScreen as keyof RootRoutes | undefined,
    screens: {Tabs: {screens: pathsOf(tabsOf(features))}, ...pathsOf(screensOf(features))},
  },
});

export const stateOfUrl = ({config}: LinkingOptions<RootRoutes>, url: string) =>
  getStateFromPath(url.replace(/^(https?:\/\/[^/]+|hilanda:\/)/, ''), config);
