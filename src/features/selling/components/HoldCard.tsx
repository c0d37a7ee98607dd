import {useAppNavigation} from '@core/features/screens';
import {useMembership} from '@core/session/Membership';
import {releaseHold} from '@domain/inventory/commands';
import type {Hold} from '@domain/inventory/holds';
import {groupBy} from '@domain/kernel/lists';
import {useWarehouses} from '@features/inventory/hooks/useWarehouses';
import {Stack, Text} from '@shared/components';
import {useCommandAction, useFormat} from '@shared/hooks';
import {useSellingText} from '../locales';
import {CustomerCard} from './CustomerCard';

export function HoldCard({hold}: {hold: Hold}) {
  const t = useSellingText();
  const format = useFormat();
  const navigation = useAppNavigation();
  const {can} = useMembership();
  const {rows: warehouses} = useWarehouses();
  const release = useCommandAction(releaseHold, {
    confirm: {
      title: t('holds.releaseTitle'),
      message: t('holds.releaseMessage'),
      confirmLabel: t('holds.release'),
      isDestructive: true,
    },
  });
  const {id: holdId, dealId, lots, until} = hold;
  return (
    <CustomerCard
      customer={hold}
      actions={[
        dealId !== null &&
          can('deals.view') && {
            icon: 'trello',
            label: t('holds.openDeal'),
            onPress: () => navigation.navigate('Deal', {dealId}),
          },
        can('inventory.hold') && {
          icon: 'unlock',
          label: t('holds.release'),
          isDestructive: true,
          onPress: () => release.run({holdId}),
        },
      ]}>
      {[...groupBy(lots, lot => lot.warehouseId)].map(([warehouseId, warehouseLots]) => (
        <Stack key={warehouseId} gap="none">
          <Text variant="meta" color="secondary">
            {warehouses.find(({id}) => id === warehouseId)?.name}
          </Text>
          {warehouseLots.map(({name, qty}, index) => (
            <Text key={index}>
              {format.number(qty)} × {name}
            </Text>
          ))}
        </Stack>
      ))}
      <Text variant="label" color="primary">
        {t('holds.entry.active', {date: format.weekdayAndDate(until), time: format.time(until)})}
      </Text>
    </CustomerCard>
  );
}
