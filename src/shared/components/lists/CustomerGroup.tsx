import type {PropsWithChildren} from 'react';
import {useAppNavigation} from '@core/features/screens';
import {useMembership} from '@core/session/Membership';
import {useCommonText} from '../../locales';
import {Group, GroupRow} from './Group';

interface Props extends PropsWithChildren {
  contactId: string;
  contactName: string;
  conversationId?: string | null;
  /** Trailing text of the contact row. */
  contactValue?: string;
}

/** A `Group` whose first rows link to a record's contact and conversation, subject to permissions. */
export function CustomerGroup({
  contactId,
  contactName,
  conversationId,
  contactValue,
  children,
}: Props) {
  const t = useCommonText();
  const navigation = useAppNavigation();
  const {can} = useMembership();
  const openContact = () => navigation.navigate('Contact', {contactId});
  return (
    <Group>
      <GroupRow
        icon="user"
        label={contactName || t('unnamedCustomer')}
        value={contactValue}
        onPress={can('contacts.view') ? openContact : undefined}
      />
      {conversationId && can('inbox.view') ? (
        <GroupRow
          icon="message-circle"
          label={t('openConversation')}
          onPress={() => navigation.navigate('Conversation', {conversationId})}
        />
      ) : null}
      {children}
    </Group>
  );
}
