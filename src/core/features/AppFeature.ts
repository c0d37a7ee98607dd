import type {FeatherIconName} from '@react-native-vector-icons/feather/static';
import {useMemo, type ComponentType} from 'react';
import type {Permission} from '@domain/team/permissions';
import {requiredContext} from '../runtime/requiredContext';
import {useMembership} from '../session/Membership';
import type {Stage} from '../session/useSignInState';
import type {ScreenName, ScreenProps, TabParams} from './screens';

/** Shown only to members who hold the permission, if one is named. */
export interface Guarded {
  permission?: Permission;
}

export interface Labelled extends Guarded {
  label(): string;
  icon: FeatherIconName;
  /** A count beside it, on a tab or in the sidebar. */
  Badge?: ComponentType;
}

export interface ScreenDefinition<Props> extends Guarded {
  component: ComponentType<Props>;
  /** Its address in the portal and in links, such as `deals/:dealId`. */
  path: string;
  /** When it can be opened; while working, unless stated. */
  stages?: readonly Stage[];
}

export interface TabDefinition<Props> extends ScreenDefinition<Props>, Labelled {}

/**
 * Places where one feature shows what others add, by the kind of thing added. The feature that
 * has the place declares it by augmenting this interface.
 */
export interface Slots {
  /** Mounted whenever a workspace is open, inside the navigation container. It draws nothing. */
  background: Guarded & {Component: ComponentType};
}

/** Everything that one feature adds to the app. */
export interface AppFeature {
  tabs?: {[Name in keyof TabParams]?: TabDefinition<ScreenProps<Name>>};
  screens?: {[Name in ScreenName]?: ScreenDefinition<ScreenProps<Name>>};
  slots?: {[Name in keyof Slots]?: readonly Slots[Name][]};
}

export const [FeaturesContext, useFeatures] = requiredContext<readonly AppFeature[]>('Features');

/** What the features have put in a slot, less whatever this member may not use. */
export function useSlot<Name extends keyof Slots>(name: Name): Slots[Name][] {
  const features = useFeatures();
  const {can} = useMembership();
  return useMemo(
    () =>
      features
        .flatMap((feature): readonly Slots[Name][] => feature.slots?.[name] ?? [])
        .filter((item: Guarded) => can(item.permission)),
    [features, name, can],
  );
}
