import {useCallback, useState} from 'react';
import {useSlot} from '@core/features/AppFeature';
import type {ScreenProps} from '@core/features/screens';
import {useLiveList} from '@core/live/useLiveList';
import {useMembership} from '@core/session/Membership';
import type {Conversation} from '@domain/inbox/conversation';
import {useChannels} from '@features/channels/hooks/useChannels';
import {PagedList, Screen, type BlankProps} from '@shared/components';
import {ConversationRow} from '../components/ConversationRow';
import {everyOpenConversation, InboxFilters, type InboxFilter} from '../components/InboxFilters';
import {useInboxText} from '../locales';

export function InboxScreen({navigation}: ScreenProps<'Inbox'>) {
  const t = useInboxText();
  const {can} = useMembership();
  const channels = useChannels();
  const [filter, setFilter] = useState<InboxFilter>(everyOpenConversation);
  const conversations = useLiveList('conversations', {where: filter, orderBy: '-lastMessageAt'});

  const open = useCallback(
    (conversationId: string) => navigation.navigate('Conversation', {conversationId}),
    [navigation],
  );
  const renderRow = useCallback(
    (conversation: Conversation) => <ConversationRow conversation={conversation} onOpen={open} />,
    [open],
  );

  function emptyState(): BlankProps {
    if (channels.status === 'ready' && channels.rows.length === 0) {
      const isAdmin = can('admin.channels');
      return {
        icon: 'inbox',
        title: t('empty.noChannel'),
        hint: t(isAdmin ? 'empty.connectHint' : 'empty.askAdminHint'),
        action: isAdmin && {
          label: t('empty.connect'),
          onPress: () => navigation.navigate('ConnectChannel'),
        },
      };
    }
    const isFiltered =
      filter.status === 'closed' ||
      filter.assigneeUid !== undefined ||
      filter.channelId !== undefined;
    return isFiltered
      ? {
          icon: 'filter',
          title: t('empty.filtered'),
          hint: t('empty.filteredHint'),
          action: {
            label: t('empty.clearFilters'),
            variant: 'outline',
            onPress: () => setFilter(everyOpenConversation),
          },
        }
      : {icon: 'check-circle', title: t('empty.caughtUp'), hint: t('empty.caughtUpHint')};
  }

  return (
    <Screen title={t('title')}>
      {useSlot('inboxBanners').map(({Banner}, index) => (
        <Banner key={index} />
      ))}
      {channels.rows.length > 0 && <InboxFilters filter={filter} onChange={setFilter} />}
      <PagedList list={conversations} renderRow={renderRow} empty={emptyState()} />
    </Screen>
  );
}
