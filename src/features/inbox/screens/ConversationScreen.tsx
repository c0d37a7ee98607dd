import type {ScreenProps} from '@core/features/screens';
import {Screen} from '@shared/components';
import {ConversationBody} from '../components/ConversationBody';
import {useConversation} from '../hooks/useConversation';

export function ConversationScreen({route}: ScreenProps<'Conversation'>) {
  const {live, header} = useConversation(route.params.conversationId);
  return (
    <Screen {...header}>
      <ConversationBody live={live} />
    </Screen>
  );
}
