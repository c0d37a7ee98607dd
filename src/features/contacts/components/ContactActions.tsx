import {useAppNavigation} from '@core/features/screens';
import {useMembership} from '@core/session/Membership';
import {deleteContact} from '@domain/contacts/commands';
import type {Contact} from '@domain/contacts/records';
import {ActionMenu, IconButton, useToast} from '@shared/components';
import {useCommandAction, useCustomerActions, useDisclosure} from '@shared/hooks';
import {useCommonText} from '@shared/locales';
import {useContactsText} from '../locales';
import {shownName} from '../services/contactTexts';
import {ContactPicker} from './ContactField';

export function ContactActions({contact}: {contact: Contact}) {
  const t = useContactsText();
  const common = useCommonText();
  const navigation = useAppNavigation();
  const toast = useToast();
  const {can} = useMembership();
  const [contactId, name] = [contact.id, shownName(contact)];
  const customerActions = useCustomerActions({contactId});
  const mergePicker = useDisclosure();
  const deletion = useCommandAction(deleteContact, {
    confirm: {
      title: t('delete.title', {name}),
      message: t('delete.message'),
      confirmLabel: common('delete'),
      isDestructive: true,
    },
    toast: t('delete.done'),
    // The screens in between may be about records that have gone with the contact.
    onDone: () => navigation.popToTop(),
  });

  return (
    <>
      {can('contacts.edit') && (
        <IconButton
          icon="edit-2"
          label={common('edit')}
          onPress={() => navigation.navigate('EditContact', {contactId})}
        />
      )}
      <ActionMenu
        title={name}
        actions={[
          ...customerActions,
          can('contacts.edit') && {
            icon: 'git-merge',
            label: t('merge.with'),
            onPress: mergePicker.open,
          },
          can('contacts.delete') && {
            icon: 'trash-2',
            label: t('delete.action'),
            isDestructive: true,
            onPress: () => deletion.run({contactId}),
          },
        ]}
      />
      {mergePicker.isOpen && (
        <ContactPicker
          isExistingOnly
          title={t('merge.with')}
          onPick={({id}) =>
            id === contactId
              ? toast(t('refusals.same-contact'), 'error')
              : navigation.navigate('MergeContacts', {contactId, otherId: id})
          }
          onClose={mergePicker.close}
        />
      )}
    </>
  );
}
