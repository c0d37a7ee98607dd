import {useLiveRecord} from '@core/live/useLiveRecord';
import {previewOf, type Message, type Place} from '@domain/inbox/message';
import {Text} from '@shared/components';
import {useInboxText} from '../../locales';
import {AttachmentView} from './AttachmentView';
import {LinkPanel, Panel} from './Panel';

const publicationIcons = {
  post: 'message-square',
  story: 'aperture',
  mention: 'at-sign',
  link: 'link',
} as const;

const getMapUrl = ({lat, lng}: Place) =>
  `https://www.google.com/maps/search/?api=1&query=${lat},${lng}`;

/** Everything in a message but its text. */
export function MessageParts({message}: {message: Message}) {
  const t = useInboxText();
  const {
    id,
    direction,
    quotedId,
    about,
    attachments,
    place,
    contactCards,
    order,
    unsupported,
    deletedAt,
  } = message;
  const secondaryColor = direction === 'in' ? 'secondary' : 'onFill';
  return (
    <>
      {quotedId ? <Quoted messageId={quotedId} /> : null}
      {about && (
        <LinkPanel
          icon={publicationIcons[about.kind]}
          title={t(`kind.${about.kind}`)}
          lines={[about.text || (about.kind === 'link' ? about.url : '')]}
          url={about.url}
        />
      )}
      {attachments?.map((attachment, index) => (
        <AttachmentView key={index} messageId={id} attachment={attachment} />
      ))}
      {place && (
        <LinkPanel
          icon="map-pin"
          title={place.name || t('kind.place')}
          lines={[place.address || `${place.lat}, ${place.lng}`]}
          url={getMapUrl(place)}
        />
      )}
      {contactCards?.map(({name, phones}, index) => (
        <Panel key={index} icon="user" title={name || t('kind.contactCards')} lines={phones} />
      ))}
      {order && (
        <Panel
          icon="shopping-cart"
          title={t('kind.order')}
          lines={order.map(({qty, sku}) => `${qty} × ${sku}`)}
        />
      )}
      {unsupported && (
        <Text color={secondaryColor}>
          {t(direction === 'in' ? 'unsupportedHint' : 'kind.unsupported')}
        </Text>
      )}
      {deletedAt !== undefined && <Text color={secondaryColor}>{t('kind.deleted')}</Text>}
    </>
  );
}

/** Read live, so that a message which is unsent later leaves no copy in its quotes. */
function Quoted({messageId}: {messageId: string}) {
  const t = useInboxText();
  const {record} = useLiveRecord('messages', messageId);
  const preview = record && previewOf(record);
  return (
    preview && (
      <Panel
        icon="corner-up-left"
        title={t(`values.messages.${preview.author}`)}
        lines={[preview.text || t(`kind.${preview.kind}`)]}
      />
    )
  );
}
