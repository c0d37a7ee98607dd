import {useAppNavigation} from '@core/features/screens';
import type {Message} from '@domain/inbox/message';
import {mayBeOrder} from '@domain/selling/orderText';
import {Chip, Inline} from '@shared/components';
import {useSellingText} from '../locales';

export function DraftQuoteChip({message}: {message: Message}) {
  const t = useSellingText();
  const navigation = useAppNavigation();
  const {id: messageId, conversationId, direction, claimedBy} = message;
  return (
    direction === 'in' &&
    !claimedBy &&
    mayBeOrder(message) && (
      <Inline>
        <Chip
          kind="button"
          icon="file-text"
          label={t('draft.action')}
          onPress={() => navigation.navigate('DraftQuote', {conversationId, messageId})}
        />
      </Inline>
    )
  );
}
