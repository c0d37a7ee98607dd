import {useCallback} from 'react';
import {useSlot} from '@core/features/AppFeature';
import type {ScreenProps} from '@core/features/screens';
import {Screen} from '@shared/components';
import {useIsWide} from '@shared/theme/theme';
import {ConversationList} from '../components/ConversationList';
import {InboxPanes} from '../components/InboxPanes';
import {useInboxText} from '../locales';

export function InboxScreen({navigation, route}: ScreenProps<'Inbox'>) {
  const t = useInboxText();
  const isWide = useIsWide();
  const openId = isWide ? route.params?.conversationId : undefined;
  const open = useCallback(
    (conversationId: string) =>
      isWide
        ? navigation.setParams({conversationId})
        : navigation.navigate('Conversation', {conversationId}),
    [navigation, isWide],
  );
  const list = <ConversationList openId={openId} onOpen={open} />;
  return (
    <Screen
      isFullWidth
      title={t('title')}
      actions={useSlot('inboxControls').map(({Control}, index) => (
        <Control key={index} />
      ))}>
      {isWide ? <InboxPanes list={list} openId={openId} /> : list}
    </Screen>
  );
}
