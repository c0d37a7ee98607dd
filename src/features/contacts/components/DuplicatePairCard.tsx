import {useEffect} from 'react';
import {useAppNavigation} from '@core/features/screens';
import {useLiveRecord} from '@core/live/useLiveRecord';
import {keepApart} from '@domain/contacts/commands';
import type {DuplicatePair} from '@domain/contacts/duplicates';
import {Avatar, Badge, Button, Card, Inline, Stack, Text} from '@shared/components';
import {useCommandAction} from '@shared/hooks';
import {useContactsText} from '../locales';
import {formatContactDetail, shownName} from '../services/contactTexts';

interface Props {
  pair: DuplicatePair;
  /** Called when one of the contacts no longer exists, or they are marked as distinct. */
  onResolved(pair: DuplicatePair): void;
}

export function DuplicatePairCard({pair, onResolved}: Props) {
  const t = useContactsText();
  const navigation = useAppNavigation();
  const [contactId, otherId] = pair.contactIds;
  const first = useLiveRecord('contacts', contactId);
  const second = useLiveRecord('contacts', otherId);
  const dismissal = useCommandAction(keepApart, {onDone: () => onResolved(pair)});
  const isContactMissing = [first, second].some(
    ({status, record}) => status === 'ready' && !record,
  );

  useEffect(() => {
    if (isContactMissing) {
      onResolved(pair);
    }
  }, [isContactMissing, onResolved, pair]);

  if (!first.record || !second.record) {
    return null;
  }
  return (
    <Card>
      <Inline>
        <Badge tone="warning" label={t(`duplicates.shared.${pair.shared}`)} />
      </Inline>
      {[first.record, second.record].map(contact => (
        <Inline key={contact.id} gap="md">
          <Avatar name={contact.names || contact.company} />
          <Stack grow gap="none">
            <Text variant="rowTitle">{shownName(contact)}</Text>
            <Text color="secondary">{formatContactDetail(contact)}</Text>
          </Stack>
        </Inline>
      ))}
      <Inline>
        <Button
          grow
          variant="outline"
          label={t('duplicates.different')}
          isBusy={dismissal.isBusy}
          onPress={() => dismissal.run({contactId, otherId})}
        />
        <Button
          grow
          variant="tinted"
          label={t('duplicates.review')}
          onPress={() => navigation.navigate('MergeContacts', {contactId, otherId})}
        />
      </Inline>
    </Card>
  );
}
