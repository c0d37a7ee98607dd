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
