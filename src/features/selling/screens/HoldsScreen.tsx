import type {ScreenProps} from '@core/features/screens';
import {useLiveList} from '@core/live/useLiveList';
import {useMembership} from '@core/session/Membership';
import type {Hold} from '@domain/inventory/holds';
import {FloatingButton, PagedList, Screen} from '@shared/components';
import {HoldCard} from '../components/HoldCard';
import {useSellingText} from '../locales';

const renderRow = (hold: Hold) => <HoldCard hold={hold} />;

export function HoldsScreen({navigation}: ScreenProps<'Holds'>) {
  const t = useSellingText();
  const {can} = useMembership();
  const holds = useLiveList('holds', {where: {status: 'active'}, orderBy: 'until'});
  const add = can('inventory.hold') &&
    can('contacts.view') && {label: t('holds.new'), onPress: () => navigation.navigate('NewHold')};
  return (
    <Screen title={t('holds.title')}>
      <PagedList
        list={holds}
        renderRow={renderRow}
        empty={{icon: 'lock', title: t('holds.none'), hint: t('holds.hint'), action: add}}
      />
      {add && holds.rows.length > 0 && <FloatingButton {...add} />}
    </Screen>
  );
}
