import {saveContact} from '@domain/contacts/commands';
import {Button, FormSheet, TextField} from '@shared/components';
import {useCommandForm, useDisclosure} from '@shared/hooks';
import {useContactsText} from '../locales';

interface Props {
  /** What was searched for, which starts off the name, the phone or the email. */
  typed: string;
  onCreated(contactId: string): void;
}

/** Adds a contact without leaving the form that needs one. */
export function QuickContactButton(props: Props) {
  const t = useContactsText();
  const sheet = useDisclosure();
  return (
    <>
      <Button variant="tinted" icon="user-plus" label={t('new')} onPress={sheet.open} />
      {sheet.isOpen && <QuickContactSheet {...props} onClose={sheet.close} />}
    </>
  );
}

function QuickContactSheet({typed, onCreated, onClose}: Props & {onClose(): void}) {
  const t = useContactsText();
  const phone = /^[\d\s()+.-]+$/.test(typed) ? typed : '';
  const email = typed.includes('@') ? typed : '';
  const form = useCommandForm(saveContact, {
    defaults: {names: phone || email ? '' : typed, phones: [phone], emails: [email]},
    onDone: ({contactId}) => onCreated(contactId),
  });
  return (
    <FormSheet title={t('new')} form={form} onClose={onClose}>
      <TextField form={form} name="names" label={t('label.names')} kind="name" />
      <TextField form={form} name="phones.0" label={t('label.phones')} kind="phone" />
      <TextField form={form} name="emails.0" label={t('label.emails')} kind="email" isLast />
    </FormSheet>
  );
}
