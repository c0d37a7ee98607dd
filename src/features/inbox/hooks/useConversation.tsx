import {useAppNavigation} from '@core/features/screens';
import {useLiveRecord} from '@core/live/useLiveRecord';
import {useMembership} from '@core/session/Membership';
import {useTeam} from '@core/session/useTeam';
import {ChannelTile, type HeaderProps} from '@shared/components';
import {useCommonText} from '@shared/locales';
import {ConversationActions} from '../components/ConversationActions';
import {useInboxText} from '../locales';
import {useMarkRead} from './useMarkRead';

/** An open conversation and its header, for its own screen and for the pane of a wide inbox. */
export function useConversation(conversationId: string) {
  const t = useInboxText();
  const common = useCommonText();
  const navigation = useAppNavigation();
  const {can} = useMembership();
  const {nameOf} = useTeam();
  const live = useLiveRecord('conversations', conversationId);
  const {record} = live;
  useMarkRead(record);

  const header: HeaderProps = record
    ? {
        title: record.contactName || common('unnamedCustomer'),
        subtitle: `${t(`values.conversations.${record.tray}`)} · ${nameOf(record.assigneeUid) ?? t('unassigned')}`,
        leading: <ChannelTile type={record.channelType} size={32} />,
        actions: <ConversationActions conversation={record} />,
        onTitlePress: can('contacts.view')
          ? () => navigation.navigate('Contact', {contactId: record.contactId})
          : undefined,
      }
    : {title: t('records.conversations')};
  return {live, header};
}
