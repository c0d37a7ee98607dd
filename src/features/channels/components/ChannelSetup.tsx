import {StyleSheet, View} from 'react-native';
import {useRuntime} from '@core/runtime/Runtime';
import {useMembership} from '@core/session/Membership';
import {readWebhookSetup} from '@domain/channels/commands';
import {networkOf, type Channel} from '@domain/channels/records';
import {chatPageUrl, widgetTag} from '@domain/channels/webchat';
import {webhookFields} from '@domain/channels/webhookFields';
import {CopyRow, Group, GroupRow, Notice, WithRecord} from '@shared/components';
import {space} from '@shared/constants';
import {useCommandResult, useOpenLink} from '@shared/hooks';
import {useChannelsText} from '../locales';
import {QrCode} from './QrCode';

/** What is left to do outside the app before messages arrive. */
export function ChannelSetup({channel}: {channel: Channel}) {
  const t = useChannelsText();
  switch (channel.type) {
    case 'webchat':
      return <ChatSetup chatId={channel.externalId} />;
    case 'telegram':
      return (
        channel.status === 'connected' && (
          <Notice tone="success" text={t('telegram.ready', {address: channel.address})} />
        )
      );
    default:
      return <MetaSetup channel={channel} />;
  }
}

function MetaSetup({channel}: {channel: Channel}) {
  const t = useChannelsText();
  const webhook = useCommandResult(readWebhookSetup, {channelId: channel.id});
  const product = channel.type === 'whatsapp' ? 'whatsapp' : networkOf(channel);
  const fields = webhookFields[product][channel.type]?.join(', ') ?? '';
  return (
    <>
      <Notice
        title={t('webhook.title')}
        steps={[t(`webhook.open.${product}`), t('webhook.paste'), t('webhook.subscribe', {fields})]}
      />
      <WithRecord live={webhook}>
        {({url, verifyToken}) => (
          <Group footnote={t('webhook.shared')}>
            <CopyRow label={t('webhook.url')} value={url} />
            <CopyRow label={t('webhook.verifyToken')} value={verifyToken} />
          </Group>
        )}
      </WithRecord>
    </>
  );
}

function ChatSetup({chatId}: {chatId: string}) {
  const t = useChannelsText();
  const openLink = useOpenLink();
  const pageUrl = chatPageUrl(useRuntime().publicUrl, useMembership().workspace.id, chatId);
  return (
    <>
      <Group title={t('webchat.onSite')} footnote={t('webchat.tagHint')}>
        <CopyRow label={t('webchat.tag')} value={widgetTag(pageUrl)} />
      </Group>
      <Group title={t('webchat.ownPage')} footnote={t('webchat.pageHint')}>
        <View accessible role="img" aria-label={t('webchat.qrCode')} style={styles.code}>
          <QrCode text={pageUrl} size={200} />
        </View>
        <CopyRow label={t('webchat.link')} value={pageUrl} />
        <GroupRow
          icon="external-link"
          label={t('webchat.open')}
          onPress={() => openLink(pageUrl)}
        />
      </Group>
    </>
  );
}

const styles = StyleSheet.create({code: {alignItems: 'center', padding: space.lg}});
