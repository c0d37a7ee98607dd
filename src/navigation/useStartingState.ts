import type {InitialState} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {Linking} from 'react-native';

interface Start {
  /** Changes when someone signs in or out, or opens another workspace. Null while that is unsettled. */
  visit: string | null;
  /** The screens on offer in this visit, its first screen first. */
  screenNames: string[];
  stateOfUrl(url: string): InitialState | undefined;
}

/**
 * Where a visit starts. The first one follows the link that opened the app. Later ones start at
 * their first screen, unless that link had to wait for a sign-in: then they go on to it.
 */
export function useStartingState({
  visit,
  screenNames,
  stateOfUrl,
}: Start): InitialState | undefined {
  const [url, setUrl] = useState<string | null>(null);
  const [current, setCurrent] = useState<{
    visit: string;
    offered: string[];
    state?: InitialState;
  }>();
  useEffect(() => {
    void Linking.getInitialURL().then(setUrl);
  }, []);

  if (visit !== null && visit !== current?.visit) {
    const [first = ''] = screenNames;
    const wanted = url ? stateOfUrl(url)?.routes.at(-1) : undefined;
    const isNowReachable =
      wanted &&
      screenNames.includes(wanted.name) &&
      !current?.offered.includes(wanted.name) &&
      !current?.offered.includes('Tabs');
    const routes = [
      ...(isNowReachable && wanted.name === first ? [] : [{name: first}]),
      ...(isNowReachable ? [wanted] : []),
    ];
    setCurrent({
      visit,
      offered: [...(current?.offered ?? []), ...screenNames],
      state: current && {routes},
    });
  }
  return current?.state;
}
