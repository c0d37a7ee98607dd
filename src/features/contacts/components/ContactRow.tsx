import {memo} from 'react';
import type {Contact} from '@domain/contacts/records';
import {Avatar, Badge, RecordRow} from '@shared/components';
import {useContactsText} from '../locales';
import {formatContactDetail, shownName} from '../services/contactTexts';

const highScoreThreshold = 70;

export const ContactRow = memo(function Row({
  contact,
  onOpen,
}: {
  contact: Contact;
  onOpen(contactId: string): void;
}) {
  const t = useContactsText();
  const {id, names, company, leadScore} = contact;
  return (
    <RecordRow
      leading={<Avatar name={names || company} />}
      title={shownName(contact)}
      subtitle={formatContactDetail(contact)}
      trailing={
        leadScore > 0 && (
          <Badge
            tone={leadScore >= highScoreThreshold ? 'success' : 'secondary'}
            label={t('score', {score: leadScore})}
          />
        )
      }
      onPress={() => onOpen(id)}
    />
  );
});
