import {useDispatch} from 'react-redux';
import {refusalText} from '@core/i18n/pooledText';
import {useMembership} from '@core/session/Membership';
import {inQueueOrder, unsent, useClientState, type QueuedReply} from '@core/state/slices';
import type {RefusalDetails} from '@domain/kernel/Refusal';
import {Button, Inline, Stack, Text} from '@shared/components';
import {useInboxText} from '../locales';
import {Bubble} from './Bubble';

const {replyMoved, replyDropped} = unsent.actions;

interface Props {
  conversationId: string;
  /** What the server already has, which shows in the thread itself. */
  stored: readonly {id: string}[];
}

/** Replies that are still only on this device. */
export function QueuedReplies({conversationId, stored}: Props) {
  const {member} = useMembership();
  const replies = inQueueOrder(useClientState(state => state.unsent.replies)).filter(
    ({input}) =>
      input.conversationId === conversationId && !stored.some(({id}) => id === input.messageId),
  );
  return (
    <Stack gap="sm">
      {replies.map(({input, queuedAt, refusal}) => (
        <Bubble
          key={input.messageId}
          text={input.text}
          at={queuedAt}
          author={member.displayName}
          progress={refusal ? 'failed' : 'pending'}
          below={refusal && <Refused input={input} refusal={refusal} />}
        />
      ))}
    </Stack>
  );
}

function Refused({
  input: {messageId},
  refusal,
}: {
  input: QueuedReply['input'];
  refusal: RefusalDetails;
}) {
  const t = useInboxText();
  const dispatch = useDispatch();
  return (
    <>
      <Text variant="meta" color="error" align="right">
        {refusalText(refusal)}
      </Text>
      <Inline>
        <Button
          variant="plain"
          label={t('discard')}
          onPress={() => dispatch(replyDropped(messageId))}
        />
        <Button
          variant="plain"
          icon="refresh-cw"
          label={t('retry')}
          onPress={() => dispatch(replyMoved({messageId, state: 'waiting'}))}
        />
      </Inline>
    </>
  );
}
