import type {ScreenProps} from '@core/features/screens';
import {useLiveRecord} from '@core/live/useLiveRecord';
import {deletePartner} from '@domain/deals/partners';
import {ActionMenu, Screen, WithRecord, type SheetAction} from '@shared/components';
import {useCommandAction, useDisclosure} from '@shared/hooks';
import {commonText} from '@shared/locales';
import {PartnerSheet} from '../components/PartnerSheet';
import {Statement} from '../components/Statement';
import {usePartnersText} from '../locales';

export function PartnerScreen({
  route: {
    params: {partnerId},
  },
  navigation,
}: ScreenProps<'Partner'>) {
  const t = usePartnersText();
  const live = useLiveRecord('partners', partnerId);
  const partner = live.record;
  const sheet = useDisclosure();
  const remove = useCommandAction(deletePartner, {
    confirm: {
      title: t('deleteTitle'),
      message: t('deleteMessage'),
      confirmLabel: commonText('delete'),
      isDestructive: true,
    },
    onDone: navigation.goBack,
  });
  const actions: SheetAction[] = [
    {icon: 'edit-2', label: t('edit'), onPress: sheet.open},
    {
      icon: 'trash-2',
      label: commonText('delete'),
      isDestructive: true,
      onPress: () => remove.run({partnerId}),
    },
  ];
  return (
    <Screen
      title={partner?.name ?? t('records.partners')}
      subtitle={partner ? t('rate', {rate: partner.commissionPct}) : undefined}
      actions={partner && <ActionMenu title={partner.name} actions={actions} />}>
      <WithRecord live={live}>{({id}) => <Statement partnerId={id} />}</WithRecord>
      {partner && sheet.isOpen && <PartnerSheet partner={partner} onClose={sheet.close} />}
    </Screen>
  );
}
