/** Under React Native's own preset, where a screen that leaned on the browser would crash. */
import {act, render, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {loadDeferred} from '@core/features/deferred';
import {startRuntime} from '@core/runtime/Runtime';
import {restoreStore} from '@core/state/restoreStore';
import {Refusal} from '@domain/kernel/Refusal';
import {screensOf, tabsOf} from '@navigation/routes';
import * as phoneComponents from '@platform/phone/components';
import documents from '@test/saved/format-1.json';
import {collectionOfParameter} from '@test/support/routes';
import {App} from '../../src/App';
import {features} from '../../src/features';
import {savedListeners} from './support/savedListeners';

jest.mock('firebase/app', () => ({}));
jest.mock('firebase/auth', () => ({onIdTokenChanged: () => () => {}}));
jest.mock('firebase/firestore', () => ({
  doc() {},
  setDoc: async () => {},
  deleteDoc: async () => {},
}));
jest.mock('firebase/functions', () => ({}));
jest.mock('@core/runtime/Runtime', () => ({
  ...jest.requireActual('@core/runtime/Runtime'),
  startRuntime: jest.fn(),
}));

const firstIdIn = collection =>
  Object.keys(documents)
    .find(path => path.split('/').at(-2) === collection)!
    .split('/')
    .pop();
const owner = {
  uid: firstIdIn('ownerships'),
  email: 'owner@example.com',
  emailVerified: true,
  providerData: [],
};
const offline = () => Promise.reject(new Refusal('offline'));

const runtimeFor = currentUser => ({
  auth: {currentUser},
  publicUrl: 'https://hilanda.example',
  device: {
    ...phoneComponents,
    kind: 'phone',
    region: () => ({language: 'en', timeZone: 'America/Lima'}),
  },
  store: restoreStore({}),
  live: savedListeners(documents),
  callCommand: offline,
  filePasses: {current: () => 'pass'},
  stop() {},
});

/** A phone throws on a string outside `Text`, where the browser and this renderer show it. */
const strayTextsIn = (node, parentType = '') =>
  typeof node === 'string'
    ? /Text|TSpan/.test(parentType) || node === ''
      ? []
      : [node]
    : (node.children ?? []).flatMap(child => strayTextsIn(child, node.type));

beforeAll(loadDeferred, 300_000);
beforeEach(() => jest.useFakeTimers());

test.each([...tabsOf(features), ...screensOf(features)])(
  '$name renders',
  async ({path, stages = ['working']}) => {
    const errors = jest.spyOn(console, 'error').mockClear();
    startRuntime.mockResolvedValue(runtimeFor(stages.includes('working') ? owner : null));
    Linking.getInitialURL.mockResolvedValue(
      `hilanda://${path.replace(/:(\w+)\??/g, (_, name) => firstIdIn(collectionOfParameter(name)))}`,
    );

    render(<App dependencies={{}} />);
    for (let step = 0; step < 3; step++) {
      await act(() => jest.advanceTimersByTimeAsync(50));
    }
    const {component} = [...tabsOf(features), ...screensOf(features)].find(
      route => route.path === path,
    )!;
    expect(screen.UNSAFE_getByType(component)).toBeTruthy();
    expect(screen.getAllByRole('heading').length).toBeGreaterThan(0);
    expect([screen.toJSON()].flat().flatMap(root => strayTextsIn(root))).toEqual([]);
    expect(errors.mock.calls).toEqual([]);
  },
);
