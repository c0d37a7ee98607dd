import {useCallback} from 'react';
import type {ScreenProps} from '@core/features/screens';
import {useLiveList} from '@core/live/useLiveList';
import type {Partner} from '@domain/deals/records';
import {Avatar, FloatingButton, PagedList, RecordRow, Screen} from '@shared/components';
import {useDisclosure} from '@shared/hooks';
import {PartnerSheet} from '../components/PartnerSheet';
import {usePartnersText} from '../locales';

export function PartnersScreen({navigation}: ScreenProps<'Partners'>) {
  const t = usePartnersText();
  const partners = useLiveList('partners', {orderBy: 'sortName'});
  const sheet = useDisclosure();
  const add = {label: t('add'), onPress: sheet.open};
  const renderRow = useCallback(
    ({id, name, commissionPct}: Partner) => (
      <RecordRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={t('rate', {rate: commissionPct})}
        onPress={() => navigation.navigate('Partner', {partnerId: id})}
      />
    ),
    [navigation, t],
  );
  return (
    <Screen title={t('title')}>
      <PagedList
        list={partners}
        renderRow={renderRow}
        empty={{icon: 'briefcase', title: t('empty.title'), hint: t('empty.hint'), action: add}}
      />
      {partners.rows.length > 0 && <FloatingButton {...add} />}
      {sheet.isOpen && <PartnerSheet onClose={sheet.close} />}
    </Screen>
  );
}
