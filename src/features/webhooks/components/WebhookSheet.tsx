import {useMembership} from '@core/session/Membership';
import {saveWebhook} from '@domain/webhooks/commands';
import {webhookEventReaders, webhookEvents} from '@domain/webhooks/events';
import type {Webhook} from '@domain/webhooks/records';
import {FormSheet, MultiChoiceField, SwitchField, TextField} from '@shared/components';
import {useCommandForm} from '@shared/hooks';
import {useWebhooksText} from '../locales';

interface Props {
  webhook?: Webhook;
  onCreated?(secret: string): void;
  onClose(): void;
}

export function WebhookSheet({webhook, onCreated, onClose}: Props) {
  const t = useWebhooksText();
  const {can} = useMembership();
  const {id: webhookId, url = '', events = [], active = true} = webhook ?? {};
  const form = useCommandForm(saveWebhook, {
    defaults: {webhookId, url, events, active},
    onDone({secret}) {
      onClose();
      if (secret) {
        onCreated?.(secret);
      }
    },
  });
  // Events go by the names that the receiver's code will see.
  const options = webhookEvents
    .filter(event => can(webhookEventReaders[event]))
    .map(value => ({value, label: value}));
  return (
    <FormSheet title={t(webhook ? 'records.webhooks' : 'add')} form={form} onClose={onClose}>
      <TextField form={form} name="url" label={t('fields.url')} kind="url" placeholder="https://" />
      {webhook && <SwitchField form={form} name="active" label={t('fields.active')} />}
      <MultiChoiceField
        form={form}
        name="events"
        label={t('fields.events')}
        hint={options.length < webhookEvents.length ? t('limitedEventsHint') : undefined}
        options={options}
      />
    </FormSheet>
  );
}
