import {useCallback, useState} from 'react';
import type {ScreenProps} from '@core/features/screens';
import {useLiveList} from '@core/live/useLiveList';
import type {Webhook} from '@domain/webhooks/records';
import {
  Button,
  CopyRow,
  FloatingButton,
  Group,
  Notice,
  PagedList,
  Screen,
  Sheet,
} from '@shared/components';
import {useDisclosure} from '@shared/hooks';
import {WebhookRow} from '../components/WebhookRow';
import {WebhookSheet} from '../components/WebhookSheet';
import {useWebhooksText} from '../locales';

export function WebhooksScreen({navigation}: ScreenProps<'Webhooks'>) {
  const t = useWebhooksText();
  const webhooks = useLiveList('webhooks', {orderBy: 'url'});
  const adding = useDisclosure();
  const [secret, setSecret] = useState<string | null>(null);
  const add = {label: t('add'), onPress: adding.open};
  const renderRow = useCallback(
    (webhook: Webhook) => (
      <WebhookRow
        webhook={webhook}
        onPress={() => navigation.navigate('Webhook', {webhookId: webhook.id})}
      />
    ),
    [navigation],
  );
  return (
    <Screen title={t('title')}>
      <PagedList
        list={webhooks}
        renderRow={renderRow}
        empty={{icon: 'code', title: t('emptyTitle'), hint: t('emptyHint'), action: add}}
      />
      {webhooks.rows.length > 0 && <FloatingButton {...add} />}
      {adding.isOpen && <WebhookSheet onCreated={setSecret} onClose={adding.close} />}
      {secret !== null && (
        <Sheet title={t('secret.title')} onClose={() => setSecret(null)}>
          <Notice tone="warning" text={t('secret.hint')} />
          <Group>
            <CopyRow label={t('secret.title')} value={secret} />
          </Group>
          <Button label={t('secret.done')} onPress={() => setSecret(null)} />
        </Sheet>
      )}
    </Screen>
  );
}
