import {memo} from 'react';
import type {Contact} from '@domain/contacts/records';
import {Avatar, Badge, RecordRow} from '@shared/components';
import {useContactsText} from '../locales';
import {shownDetail, shownName} from '../services/contactTexts';

const promisingScore = 70;

export const ContactRow = memo(function Row({
  contact,
  onOpen,
}: {
  contact: Contact;
  onOpen(contactId: string): void;
}) {
  const t = useContactsText();
  const {id, names, leadScore} = contact;
  return (
    <RecordRow
      leading={<Avatar name={names} />}
      title={shownName(contact)}
      subtitle={shownDetail(contact)}
      trailing={
        leadScore > 0 && (
          <Badge
            tone={leadScore >= promisingScore ? 'success' : 'secondary'}
            label={t('score', {score: leadScore})}
          />
        )
      }
      onPress={() => onOpen(id)}
    />
  );
});
