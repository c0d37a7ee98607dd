import {useState} from 'react';
import type {ScreenProps} from '@core/features/screens';
import {useLiveList} from '@core/live/useLiveList';
import {useMembership} from '@core/session/Membership';
import type {Wait} from '@domain/selling/records';
import {Chip, ChipBar, FloatingButton, PagedList, Screen} from '@shared/components';
import {WaitCard} from '../components/WaitCard';
import {useSellingText} from '../locales';

const renderRow = (wait: Wait) => <WaitCard wait={wait} />;

export function WaitingListsScreen({navigation}: ScreenProps<'WaitingLists'>) {
  const t = useSellingText();
  const {can} = useMembership();
  const [kind, setKind] = useState<Wait['kind']>('stock');
  const waits = useLiveList('waits', {where: {kind, status: 'waiting'}, orderBy: 'createdAt'});
  const add = kind === 'stock' &&
    can('inventory.hold') &&
    can('contacts.view') && {
      label: t('waits.submit'),
      onPress: () => navigation.navigate('NewStockWait'),
    };
  return (
    <Screen title={t('waits.title')}>
      <ChipBar>
        {(['stock', 'slot'] as const).map(each => (
          <Chip
            key={each}
            label={t(`values.waits.${each}`)}
            isSelected={each === kind}
            onPress={() => setKind(each)}
          />
        ))}
      </ChipBar>
      <PagedList
        list={waits}
        renderRow={renderRow}
        empty={{
          icon: 'clock',
          title: t('waits.none'),
          hint: t(kind === 'stock' ? 'waits.stockHint' : 'waits.noSlotsHint'),
          action: add,
        }}
      />
      {add && waits.rows.length > 0 && <FloatingButton {...add} />}
    </Screen>
  );
}
