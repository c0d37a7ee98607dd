import {useSlot} from '@core/features/AppFeature';
import {useAppNavigation, type ScreenProps} from '@core/features/screens';
import {useLiveRecord} from '@core/live/useLiveRecord';
import {useMembership} from '@core/session/Membership';
import {deleteDeal} from '@domain/deals/commands';
import type {Deal} from '@domain/deals/records';
import {HeadlineAmount} from '@features/quotes/components/HeadlineAmount';
import {LineList} from '@features/quotes/components/LineList';
import {
  ActionMenu,
  Badge,
  Card,
  Inline,
  Screen,
  ScrollBody,
  Stack,
  Text,
  WithRecord,
} from '@shared/components';
import {useCommandAction, useFormat} from '@shared/hooks';
import {commonText} from '@shared/locales';
import {ClosingButtons} from '../components/ClosingButtons';
import {dealTones} from '../components/DealEntry';
import {DealFacts} from '../components/DealFacts';
import {DealHistory} from '../components/DealHistory';
import {useDealsText} from '../locales';

function DealActions({deal: {id: dealId, status}}: {deal: Deal}) {
  const t = useDealsText();
  const navigation = useAppNavigation();
  const {can} = useMembership();
  const remove = useCommandAction(deleteDeal, {
    confirm: {
      title: t('delete.title'),
      message: t(status === 'won' ? 'delete.wonMessage' : 'delete.message'),
      confirmLabel: commonText('delete'),
      isDestructive: true,
    },
    onDone: navigation.goBack,
  });
  return (
    <ActionMenu
      title={t('records.deals')}
      actions={[
        can('deals.edit') &&
          status === 'open' && {
            icon: 'edit-2',
            label: t('edit'),
            onPress: () => navigation.navigate('EditDeal', {dealId}),
          },
        can('deals.delete') && {
          icon: 'trash-2',
          label: t('delete.action'),
          isDestructive: true,
          onPress: () => remove.run({dealId}),
        },
      ]}
    />
  );
}

export function DealScreen({route}: ScreenProps<'Deal'>) {
  const t = useDealsText();
  const format = useFormat();
  const {can} = useMembership();
  const sections = useSlot('dealSections');
  const live = useLiveRecord('deals', route.params.dealId);
  return (
    <Screen
      title={t('records.deals')}
      actions={live.record && <DealActions deal={live.record} />}
      footer={live.record && can('deals.edit') && <ClosingButtons deal={live.record} />}>
      <WithRecord live={live}>
        {deal => (
          <ScrollBody>
            <Card>
              <Stack gap="xs">
                <Inline align="top">
                  <Text variant="cardTitle" grow>
                    {deal.title || deal.contactName}
                  </Text>
                  <Badge tone={dealTones[deal.status]} label={t(`values.deals.${deal.status}`)} />
                </Inline>
                <HeadlineAmount>{format.money(deal.value)}</HeadlineAmount>
                {deal.netValue !== deal.value && (
                  <Text variant="meta" color="secondary">
                    {t('beforeTax', {amount: format.money(deal.netValue)})}
                  </Text>
                )}
                {deal.lostReason ? <Text color="secondary">{deal.lostReason}</Text> : null}
              </Stack>
            </Card>
            <DealFacts deal={deal} />
            <LineList title={t('fields.items')} lines={deal.items} />
            {sections.map(({name, Section}) => (
              <Section key={name} deal={deal} />
            ))}
            <DealHistory deal={deal} />
          </ScrollBody>
        )}
      </WithRecord>
    </Screen>
  );
}
