import {useCallback, useState} from 'react';
import {useSlot} from '@core/features/AppFeature';
import {useAppNavigation} from '@core/features/screens';
import {useMembership} from '@core/session/Membership';
import type {Conversation} from '@domain/inbox/conversation';
import {useChannels} from '@features/channels/hooks/useChannels';
import {noMatches, PagedList, SearchBar, type BlankProps} from '@shared/components';
import {useSearch} from '@shared/hooks';
import {useInboxText} from '../locales';
import {ConversationRow} from './ConversationRow';
import {everyOpenConversation, InboxFilters, type InboxFilter} from './InboxFilters';

interface Props {
  openId: string | undefined;
  onOpen(conversationId: string): void;
}

export function ConversationList({openId, onOpen}: Props) {
  const t = useInboxText();
  const navigation = useAppNavigation();
  const {can} = useMembership();
  const channels = useChannels();
  const [filter, setFilter] = useState<InboxFilter>(everyOpenConversation);
  const [typed, setTyped] = useState('');
  const isSearching = typed.trim() !== '';
  // A search looks everywhere: whoever is being looked for is often not in the open inbox.
  const conversations = useSearch('conversations', typed, {
    where: isSearching ? {} : filter,
    orderBy: '-lastMessageAt',
  });

  const renderRow = useCallback(
    (conversation: Conversation) => (
      <ConversationRow
        conversation={conversation}
        isOpen={conversation.id === openId}
        onOpen={onOpen}
      />
    ),
    [onOpen, openId],
  );

  function emptyState(): BlankProps {
    if (isSearching) {
      return noMatches();
    }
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
      filter.tray !== 'open' || filter.assigneeUid !== undefined || filter.channelId !== undefined;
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
    <>
      {useSlot('inboxBanners').map(({Banner}, index) => (
        <Banner key={index} />
      ))}
      {channels.rows.length > 0 && (
        <SearchBar value={typed} onChangeText={setTyped} placeholder={t('search')} />
      )}
      {channels.rows.length > 0 && !isSearching && (
        <InboxFilters filter={filter} onChange={setFilter} />
      )}
      <PagedList list={conversations} renderRow={renderRow} empty={emptyState()} />
    </>
  );
}
