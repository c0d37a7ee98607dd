import {View} from 'react-native';
import {useLiveList} from '@core/live/useLiveList';
import {channelTraits} from '@domain/channels/channelTypes';
import {Blank, ChannelTile, NotReady, OptionRow, Sheet, ShowMoreButton} from '@shared/components';
import {useFormat} from '@shared/hooks';
import {useCommonText} from '@shared/locales';
import {usePdfText} from '../locales';

interface Props {
  /** Lists this customer's conversations, in place of everyone's open ones. */
  contactId?: string;
  onPick(conversationId: string): unknown;
  onClose(): void;
}

export function ConversationPicker({contactId, onPick, onClose}: Props) {
  const t = usePdfText();
  const common = useCommonText();
  const format = useFormat();
  const {rows, status, retry, hasMore, loadMore} = useLiveList('conversations', {
    where: contactId ? {contactId} : {status: 'open'},
    orderBy: '-lastMessageAt',
  });
  const conversations = rows.filter(({channelType}) => !channelTraits[channelType].isPublic);

  function pick(conversationId: string) {
    onClose();
    onPick(conversationId);
  }

  return (
    <Sheet title={t('pickConversation')} onClose={onClose} isTall={!contactId}>
      {status !== 'ready' && <NotReady status={status} retry={retry} />}
      {status === 'ready' && conversations.length === 0 && (
        <Blank
          icon="message-circle"
          title={t('noConversations.title')}
          hint={t('noConversations.hint')}
        />
      )}
      <View role="radiogroup" aria-label={t('pickConversation')}>
        {conversations.map(({id, contactName, channelType, lastMessageAt}) => (
          <OptionRow
            key={id}
            label={contactName || common('unnamedCustomer')}
            hint={format.dayAndTime(lastMessageAt)}
            leading={<ChannelTile type={channelType} />}
            onPress={() => pick(id)}
          />
        ))}
      </View>
      {hasMore && <ShowMoreButton onPress={loadMore} />}
    </Sheet>
  );
}
