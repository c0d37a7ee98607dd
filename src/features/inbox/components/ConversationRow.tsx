import {memo} from 'react';
import {useTeam} from '@core/session/useTeam';
import type {Conversation} from '@domain/inbox/conversation';
import {Badge, ChannelTile, CountBadge, RecordRow} from '@shared/components';
import {useFormat} from '@shared/hooks';
import {useCommonText} from '@shared/locales';
import {useInboxText} from '../locales';

interface Props {
  conversation: Conversation;
  /** Showing beside the list. */
  isOpen: boolean;
  onOpen(conversationId: string): void;
}

export const ConversationRow = memo(function Row({conversation, isOpen, onOpen}: Props) {
  const t = useInboxText();
  const common = useCommonText();
  const format = useFormat();
  const {id, contactName, channelType, preview, lastMessageAt, unread, assigneeUid, aiEnabled} =
    conversation;
  const assignee = useTeam().nameOf(assigneeUid);
  const said = preview && (preview.text || t(`kind.${preview.kind}`));

  return (
    <RecordRow
      leading={<ChannelTile type={channelType} />}
      title={contactName || common('unnamedCustomer')}
      subtitle={preview && said ? t(`previewBy.${preview.author}`, {said}) : undefined}
      meta={format.recent(lastMessageAt)}
      trailing={<CountBadge count={unread} label={t('unread', {count: unread})} />}
      isSelected={isOpen}
      isEmphasised={unread > 0}
      badges={
        <>
          <Badge
            icon="user"
            label={assignee ?? t('unassigned')}
            tone={assigneeUid || aiEnabled ? 'secondary' : 'warning'}
          />
          <Badge
            icon={aiEnabled ? 'zap' : 'zap-off'}
            label={t(aiEnabled ? 'aiOn' : 'aiOff')}
            tone={aiEnabled ? 'primary' : 'secondary'}
          />
          {conversation.status === 'closed' && (
            <Badge icon="check" label={t('values.conversations.closed')} />
          )}
          {conversation.snoozedUntil ? (
            <Badge icon="clock" label={format.dayAndTime(conversation.snoozedUntil)} />
          ) : null}
        </>
      }
      onPress={() => onOpen(id)}
    />
  );
});
