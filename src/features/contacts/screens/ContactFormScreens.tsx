import {useAppNavigation, type ScreenProps} from '@core/features/screens';
import {useLiveRecord} from '@core/live/useLiveRecord';
import {saveContact} from '@domain/contacts/commands';
import type {Contact} from '@domain/contacts/records';
import {Card, FormScreen, ScreenOfRecord, TextField} from '@shared/components';
import {useCommandForm} from '@shared/hooks';
import {CustomValueFields, HandleFields, ListedFields} from '../components/ContactFormParts';
import {WordsField} from '../components/WordsField';
import {useContactsText} from '../locales';

export const NewContactScreen = () => <ContactForm />;

export function EditContactScreen({route}: ScreenProps<'EditContact'>) {
  const t = useContactsText();
  const live = useLiveRecord('contacts', route.params.contactId);
  return (
    <ScreenOfRecord forEditing title={t('edit')} live={live}>
      {contact => <ContactForm contact={contact} />}
    </ScreenOfRecord>
  );
}

const orOneBlank = (entries: string[] = []) => (entries.length > 0 ? entries : ['']);

function ContactForm({contact}: {contact?: Contact}) {
  const t = useContactsText();
  const navigation = useAppNavigation();
  const {
    names = '',
    company = '',
    address = '',
    tags = [],
    handles = {},
    customFields = {},
  } = contact ?? {};
  const form = useCommandForm(saveContact, {
    defaults: {
      contactId: contact?.id,
      names,
      company,
      address,
      handles,
      phones: orOneBlank(contact?.phones),
      emails: orOneBlank(contact?.emails),
      tags,
      customFields: Object.fromEntries(
        Object.entries(customFields).map(([id, value]) => [id, String(value)]),
      ),
    },
    onDone: saved => (contact ? navigation.goBack() : navigation.replace('Contact', saved)),
  });
  return (
    <FormScreen title={t(contact ? 'edit' : 'new')} form={form}>
      <Card>
        <TextField form={form} name="names" label={t('label.names')} kind="name" />
        <ListedFields form={form} name="phones" />
        <ListedFields form={form} name="emails" />
      </Card>
      <Card>
        <TextField form={form} name="company" label={t('label.company')} kind="name" />
        <TextField form={form} name="address" label={t('label.address')} />
        <WordsField form={form} name="tags" label={t('fields.tags')} />
      </Card>
      <CustomValueFields form={form} />
      {contact && <HandleFields form={form} />}
    </FormScreen>
  );
}
