import type {Webhook} from '@domain/webhooks/records';
import {Badge, RecordRow, Tile} from '@shared/components';
import {useWebhooksText} from '../locales';

export function WebhookRow({
  webhook: {url, events, active},
  onPress,
}: {
  webhook: Webhook;
  onPress(): void;
}) {
  const t = useWebhooksText();
  return (
    <RecordRow
      leading={<Tile icon="code" />}
      title={url.replace('https://', '')}
      subtitle={events.join(', ')}
      trailing={
        <Badge
          tone={active ? 'success' : 'secondary'}
          label={t(active ? 'fields.active' : 'paused')}
        />
      }
      onPress={onPress}
    />
  );
}
