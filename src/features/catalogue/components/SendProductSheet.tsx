import {useLanguage} from '@core/i18n/defineTexts';
import {sendCataloguePdf, sendProductCard} from '@domain/catalogue/commands';
import {priceLabel} from '@domain/catalogue/priceList';
import {channelTraits} from '@domain/channels/channelTypes';
import type {ComposerToolProps} from '@features/inbox/slots';
import {Button, Photo, SearchSheet} from '@shared/components';
import {useCommandAction, useFormat} from '@shared/hooks';
import {useNoProducts} from '../hooks/useNoProducts';
import {useCatalogueText} from '../locales';

export function SendProductSheet({
  conversation: {id: conversationId, channelType},
  onClose,
}: ComposerToolProps) {
  const t = useCatalogueText();
  const format = useFormat();
  const empty = useNoProducts();
  const language = useLanguage();
  const sendCard = useCommandAction(sendProductCard);
  const sendAll = useCommandAction(sendCataloguePdf, {onDone: onClose});
  return (
    <SearchSheet
      title={t('card.title')}
      collection="products"
      query={{where: {active: true}, orderBy: 'sortName'}}
      describe={product => ({
        label: product.name,
        hint: priceLabel(product, format, language),
        leading: <Photo fileId={product.photos[0]} icon="tag" />,
      })}
      header={typed =>
        !typed &&
        !channelTraits[channelType].isPublic && (
          <Button
            variant="tinted"
            icon="file-text"
            label={t('card.wholeCatalogue')}
            isBusy={sendAll.isBusy}
            onPress={() => sendAll.run({conversationId})}
          />
        )
      }
      empty={empty}
      onPick={({id}) => sendCard.run({conversationId, productId: id})}
      onClose={onClose}
    />
  );
}
