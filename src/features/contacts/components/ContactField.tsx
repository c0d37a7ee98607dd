import type {FieldValues} from 'react-hook-form';
import {useLiveRecord} from '@core/live/useLiveRecord';
import {contactLabel, type Contact} from '@domain/contacts/records';
import {Avatar, noMatches, PickerButton, SearchSheet} from '@shared/components';
import {useDisclosure, useField, type FieldProps} from '@shared/hooks';
import {useCommonText} from '@shared/locales';

interface PickerProps {
  title: string;
  onPick(contact: Pick<Contact, 'id'>): unknown;
  onClose(): void;
}

export function ContactPicker(props: PickerProps) {
  const t = useCommonText();
  const describe = (contact: Contact) => ({
    label: contactLabel(contact) || t('unnamedCustomer'),
    hint: contact.phones[0] ?? contact.emails[0],
    leading: <Avatar name={contact.names} />,
  });
  return (
    <SearchSheet
      {...props}
      collection="contacts"
      query={{orderBy: 'sortName'}}
      describe={describe}
      empty={noMatches()}
    />
  );
}

/** Holds a contact's id. */
export function ContactField<Values extends FieldValues>({
  form,
  name,
  ...caption
}: FieldProps<Values>) {
  const t = useCommonText();
  const field = useField<string, Values>(form, name);
  const {record} = useLiveRecord('contacts', field.value);
  const sheet = useDisclosure();
  return (
    <>
      <PickerButton
        {...caption}
        icon="user"
        error={field.error}
        text={record ? contactLabel(record) || t('unnamedCustomer') : undefined}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <ContactPicker
          title={caption.label}
          onPick={({id}) => field.onChange(id)}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
