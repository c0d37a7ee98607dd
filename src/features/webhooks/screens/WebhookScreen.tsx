import type {ScreenProps} from '@core/features/screens';
import {refusalText} from '@core/i18n/pooledText';
import {useLiveList} from '@core/live/useLiveList';
import {useLiveRecord} from '@core/live/useLiveRecord';
import {deleteWebhook, testWebhook} from '@domain/webhooks/commands';
import type {WebhookDelivery} from '@domain/webhooks/records';
import {
  ActionMenu,
  Badge,
  Button,
  PagedList,
  RecordRow,
  Screen,
  ScreenOfRecord,
  SectionTitle,
} from '@shared/components';
import {useCommandAction, useDisclosure, useFormat} from '@shared/hooks';
import {useCommonText} from '@shared/locales';
import {WebhookRow} from '../components/WebhookRow';
import {WebhookSheet} from '../components/WebhookSheet';
import {useWebhooksText} from '../locales';

const tones = {pending: 'warning', delivered: 'success', failed: 'error'} as const;
const renderRow = (delivery: WebhookDelivery) => <DeliveryRow delivery={delivery} />;

export function WebhookScreen({
  route: {
    params: {webhookId},
  },
  navigation,
}: ScreenProps<'Webhook'>) {
  const t = useWebhooksText();
  const common = useCommonText();
  const deliveries = useLiveList('webhookDeliveries', {where: {webhookId}, orderBy: '-at'});
  const editing = useDisclosure();
  const test = useCommandAction(testWebhook);
  const remove = useCommandAction(deleteWebhook, {
    onDone: () => navigation.goBack(),
    confirm: {
      title: t('deleteTitle'),
      message: t('deleteMessage'),
      confirmLabel: common('delete'),
      isDestructive: true,
    },
  });
  const title = t('records.webhooks');
  const menu = (
    <ActionMenu
      title={title}
      actions={[
        {icon: 'edit-2', label: common('edit'), onPress: editing.open},
        {
          icon: 'trash-2',
          label: common('delete'),
          isDestructive: true,
          onPress: () => remove.run({webhookId}),
        },
      ]}
    />
  );

  return (
    <ScreenOfRecord title={title} live={useLiveRecord('webhooks', webhookId)}>
      {webhook => (
        <Screen
          title={title}
          actions={menu}
          footer={
            webhook.active && (
              <Button
                icon="send"
                label={t('test')}
                isBusy={test.isBusy}
                onPress={() => test.run({webhookId})}
              />
            )
          }>
          <PagedList
            list={deliveries}
            renderRow={renderRow}
            header={
              <>
                <WebhookRow webhook={webhook} onPress={editing.open} />
                <SectionTitle>{t('log.title')}</SectionTitle>
              </>
            }
            empty={{icon: 'send', title: t('log.emptyTitle'), hint: t('log.emptyHint')}}
          />
          {editing.isOpen && <WebhookSheet webhook={webhook} onClose={editing.close} />}
        </Screen>
      )}
    </ScreenOfRecord>
  );
}

function DeliveryRow({
  delivery: {event, status, attempts, lastResult, at},
}: {
  delivery: WebhookDelivery;
}) {
  const t = useWebhooksText();
  const result =
    typeof lastResult === 'string' ? refusalText({code: lastResult}) : `HTTP ${lastResult}`;
  return (
    <RecordRow
      title={event}
      meta={useFormat().dayAndTime(at)}
      subtitle={attempts > 0 ? t('log.attempt', {attempts, result}) : undefined}
      trailing={<Badge tone={tones[status]} label={t(`log.${status}`)} />}
    />
  );
}
