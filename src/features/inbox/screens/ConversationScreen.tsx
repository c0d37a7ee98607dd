import type {ScreenProps} from '@core/features/screens';
import {useLiveRecord} from '@core/live/useLiveRecord';
import {useTeam} from '@core/session/useTeam';
import {ChannelTile, Screen, WithRecord} from '@shared/components';
import {useCommonText} from '@shared/locales';
import {Composer} from '../components/Composer';
import {ConversationActions} from '../components/ConversationActions';
import {Thread} from '../components/Thread';
import {useMarkRead} from '../hooks/useMarkRead';
import {useInboxText} from '../locales';

export function ConversationScreen({route}: ScreenProps<'Conversation'>) {
  const t = useInboxText();
  const common = useCommonText();
  const {nameOf} = useTeam();
  const live = useLiveRecord('conversations', route.params.conversationId);
  const {record} = live;
  useMarkRead(record);

  const header = record && {
    title: record.contactName || common('unnamedCustomer'),
    subtitle: `${t(`values.conversations.${record.status}`)} · ${nameOf(record.assigneeUid) ?? t('unassigned')}`,
    leading: <ChannelTile type={record.channelType} size={32} />,
    actions: <ConversationActions conversation={record} />,
  };
  return (
    <Screen title={t('records.conversations')} {...header}>
      <WithRecord live={live}>
        {conversation => (
          <>
            <Thread conversation={conversation} />
            <Composer conversation={conversation} />
          </>
        )}
      </WithRecord>
    </Screen>
  );
}
