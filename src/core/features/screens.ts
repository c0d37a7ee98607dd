import {useNavigation, type NavigatorScreenParams, type RouteProp} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';

/** The parameters of each tab. A feature adds its own by augmenting this interface. */
export interface TabParams {}

/** The parameters of each stacked screen: ids, never records. Features augment this too. */
export interface ScreenParams {
  Tabs: NavigatorScreenParams<Routes<TabParams>> | undefined;
}

export type Routes<Params> = {[Name in keyof Params]: Params[Name]};
export type ScreenName = Exclude<keyof ScreenParams, 'Tabs'>;
/** Screens that open without parameters. */
export type PlainScreenName = {
  [Name in ScreenName]: undefined extends ScreenParams[Name] ? Name : never;
}[ScreenName];

export type Navigation = NativeStackNavigationProp<Routes<ScreenParams>>;

export interface ScreenProps<Name extends keyof ScreenParams | keyof TabParams> {
  route: RouteProp<Routes<ScreenParams & TabParams>, Name>;
  navigation: NativeStackNavigationProp<Routes<ScreenParams & TabParams>, Name>;
}

export const useAppNavigation = () => useNavigation<Navigation>();
