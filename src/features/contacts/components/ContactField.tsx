import type {FieldValues} from 'react-hook-form';
import {useLiveRecord} from '@core/live/useLiveRecord';
import {useMembership} from '@core/session/Membership';
import type {Contact} from '@domain/contacts/records';
import {Avatar, PickerButton, SearchSheet} from '@shared/components';
import {useDisclosure, useField, type FieldProps} from '@shared/hooks';
import {useContactsText} from '../locales';
import {formatContactDetail, shownName} from '../services/contactTexts';
import {QuickContactButton} from './QuickContactButton';

interface PickerProps {
  title: string;
  /** Without the offer to create a contact. */
  isExistingOnly?: boolean;
  onPick(contact: Pick<Contact, 'id'>): unknown;
  onClose(): void;
}

const describe = (contact: Contact) => ({
  label: shownName(contact),
  hint: formatContactDetail(contact),
  leading: <Avatar name={contact.names || contact.company} />,
});

export function ContactPicker({isExistingOnly, ...props}: PickerProps) {
  const t = useContactsText();
  const canCreate = useMembership().can('contacts.edit') && !isExistingOnly;

  function pickCreated(id: string) {
    props.onClose();
    props.onPick({id});
  }

  return (
    <SearchSheet
      {...props}
      collection="contacts"
      query={{orderBy: 'sortName'}}
      describe={describe}
      header={typed => canCreate && <QuickContactButton typed={typed} onCreated={pickCreated} />}
      empty={{icon: 'users', title: t('empty.title'), hint: t('empty.hint')}}
    />
  );
}

/** Holds a contact's id. */
export function ContactField<Values extends FieldValues>({
  form,
  name,
  ...caption
}: FieldProps<Values>) {
  const field = useField<string, Values>(form, name);
  const {record} = useLiveRecord('contacts', field.value);
  const sheet = useDisclosure();
  return (
    <>
      <PickerButton
        {...caption}
        icon="user"
        error={field.error}
        text={record ? shownName(record) : undefined}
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
