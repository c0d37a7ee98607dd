import AsyncStorage from '@react-native-async-storage/async-storage';
import {restoreStore} from '@core/state/restoreStore';
import {sendQueuedReplies} from '@core/state/sendQueuedReplies';
import {connection, inQueueOrder, unsent} from '@core/state/slices';
import {Refusal} from '@domain/kernel/Refusal';

const auth = {currentUser: {uid: 'ana'}};
const queued = text =>
  unsent.actions.replyQueued({
    uid: 'ana',
    workspaceId: 'shop',
    queuedAt: 1,
    input: {conversationId: 'c', messageId: text, text},
  });
const restart = async () =>
  restoreStore(await AsyncStorage.getMany(await AsyncStorage.getAllKeys()));
const statesIn = store => inQueueOrder(store.getState().unsent.replies).map(({state}) => state);

beforeEach(() => {
  jest.useFakeTimers();
  return AsyncStorage.clear();
});

test('replies survive a force quit and leave in the order they were written', async () => {
  const before = await restart();
  ['z', 'a', 'm'].forEach(text => before.dispatch(queued(text)));

  const callCommand = jest.fn(async () => {});
  sendQueuedReplies(await restart(), auth, callCommand);
  await jest.runAllTimersAsync();
  expect(callCommand.mock.calls.map(([, {text}]) => text)).toEqual(['z', 'a', 'm']);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a refused reply is kept with its reason and holds up no other', async () => {
  const store = await restart();
  sendQueuedReplies(
    store,
    auth,
    jest.fn(async () => {}).mockRejectedValueOnce(new Refusal('window-shut')),
  );
  ['first', 'second'].forEach(text => store.dispatch(queued(text)));
  await jest.advanceTimersByTimeAsync(1);
  expect(statesIn(store)).toEqual(['refused', 'accepted']);
});

describe('a reply queued offline', () => {
  async function queueOffline() {
    const store = await restart();
    const callCommand = jest.fn(async () => {});
    store.dispatch(connection.actions.changed(false));
    sendQueuedReplies(store, auth, callCommand);
    store.dispatch(queued('waiting'));
    await jest.runAllTimersAsync();
    return {store, callCommand};
  }

  test('is sent only after reconnecting', async () => {
    const {store, callCommand} = await queueOffline();
    expect(callCommand).not.toHaveBeenCalled();
    store.dispatch(connection.actions.changed(true));
    await jest.runAllTimersAsync();
    expect(callCommand).toHaveBeenCalledTimes(1);
  });

  test('is dropped when access to its workspace is lost', async () => {
    const {store, callCommand} = await queueOffline();
    store.dispatch(unsent.actions.accessNarrowed({uid: 'ana', workspaceIds: ['another']}));
    store.dispatch(connection.actions.changed(true));
    await jest.runAllTimersAsync();
    expect(callCommand).not.toHaveBeenCalled();
    expect(statesIn(await restart())).toEqual([]);
  });
});
