import {savePartner} from '@domain/deals/partners';
import type {Partner} from '@domain/deals/records';
import {FormSheet, TextField} from '@shared/components';
import {useCommandForm} from '@shared/hooks';
import {commonText} from '@shared/locales';
import {usePartnersText} from '../locales';

export function PartnerSheet({partner, onClose}: {partner?: Partner; onClose(): void}) {
  const t = usePartnersText();
  const {id: partnerId, name = '', commissionPct = ''} = partner ?? {};
  const form = useCommandForm(savePartner, {
    defaults: {partnerId, name, commissionPct},
    onDone: onClose,
  });
  return (
    <FormSheet form={form} title={t(partner ? 'edit' : 'add')} onClose={onClose}>
      <TextField form={form} name="name" kind="name" label={commonText('fields.name')} />
      <TextField
        form={form}
        name="commissionPct"
        kind="decimal"
        label={t('fields.commissionPct')}
        hint={t('rateHint')}
        isLast
      />
    </FormSheet>
  );
}
