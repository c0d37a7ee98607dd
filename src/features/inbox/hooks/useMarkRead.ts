import {useIsFocused} from '@react-navigation/native';
import {useEffect, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {useCommand} from '@core/commands/useCommand';
import {useIsOnline} from '@core/state/slices';
import {markConversationRead} from '@domain/inbox/commands';
import type {Conversation} from '@domain/inbox/conversation';

function onAppStateChange(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Clears the unread count while someone is really looking at the conversation. */
export function useMarkRead(conversation: Conversation | null) {
  const markRead = useCommand(markConversationRead);
  const isInFront = useSyncExternalStore(
    onAppStateChange,
    () => AppState.currentState !== 'background',
  );
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const {id: conversationId, unread} = conversation ?? {};

  useEffect(() => {
    if (conversationId && unread && isFocused && isInFront && isOnline) {
      // If this fails the count stays, and the next message or visit tries again.
      markRead({conversationId}).catch(console.warn);
    }
  }, [markRead, conversationId, unread, isFocused, isInFront, isOnline]);
}
