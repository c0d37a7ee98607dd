import type {ReactNode} from 'react';
import {useAppNavigation} from '@core/features/screens';
import {useLiveList, type LiveList} from '@core/live/useLiveList';
import {useMembership} from '@core/session/Membership';
import type {Variant} from '@domain/catalogue/records';
import {availableOf} from '@domain/inventory/stock';
import type {StoredRecord} from '@domain/kernel/defineCollection';
import {Group, GroupRow, SectionTitle, ShowMoreButton, Stack} from '@shared/components';
import {useSellingText} from '../locales';
import {HoldCard} from './HoldCard';
import {WaitCard} from './WaitCard';

function Cards<Row extends StoredRecord>({
  title,
  list,
  children,
}: {
  title: string;
  list: LiveList<Row>;
  children(row: Row): ReactNode;
}) {
  return (
    list.rows.length > 0 && (
      <Stack gap="sm">
        <SectionTitle>{title}</SectionTitle>
        {list.rows.map(children)}
        {list.hasMore && <ShowMoreButton onPress={list.loadMore} />}
      </Stack>
    )
  );
}

const pageSize = 10;

/** Whom a variant is held for, and who waits for it. */
export function StockCustomers({variant}: {variant: Variant}) {
  const t = useSellingText();
  const navigation = useAppNavigation();
  const canPickContact = useMembership().can('contacts.view');
  const variantId = variant.id;
  const holds = useLiveList('holds', {
    where: {variantIds: {contains: variantId}, status: 'active'},
    orderBy: 'until',
    pageSize,
  });
  const waits = useLiveList('waits', {
    where: {listId: variantId, status: 'waiting'},
    orderBy: 'createdAt',
    pageSize,
  });
  return (
    <>
      {canPickContact && (
        <Group title={t('forCustomer')}>
          {availableOf(variant) > 0 ? (
            <GroupRow
              icon="lock"
              label={t('holds.new')}
              onPress={() => navigation.navigate('NewHold', {variantId})}
            />
          ) : (
            <GroupRow
              icon="clock"
              label={t('waits.forStock')}
              onPress={() => navigation.navigate('NewStockWait', {variantId})}
            />
          )}
        </Group>
      )}
      <Cards title={t('holds.title')} list={holds}>
        {hold => <HoldCard key={hold.id} hold={hold} />}
      </Cards>
      <Cards title={t('values.waits.waiting')} list={waits}>
        {wait => <WaitCard key={wait.id} wait={wait} />}
      </Cards>
    </>
  );
}
