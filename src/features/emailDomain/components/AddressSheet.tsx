import {setEmailDomain} from '@domain/campaigns/commands';
import {FormSheet, TextField} from '@shared/components';
import {useCommandForm} from '@shared/hooks';
import {useEmailDomainText} from '../locales';

export function AddressSheet({email = '', onClose}: {email?: string; onClose(): void}) {
  const t = useEmailDomainText();
  const form = useCommandForm(setEmailDomain, {defaults: {email}, onDone: onClose});
  return (
    <FormSheet title={t('title')} form={form} onClose={onClose}>
      <TextField
        form={form}
        name="email"
        label={t('address')}
        hint={t('addressHint')}
        kind="email"
        isLast
      />
    </FormSheet>
  );
}
