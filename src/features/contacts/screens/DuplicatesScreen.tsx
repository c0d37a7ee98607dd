import {useState} from 'react';
import {useAppNavigation} from '@core/features/screens';
import {useLiveRecord} from '@core/live/useLiveRecord';
import {findDuplicates, keepApart} from '@domain/contacts/commands';
import type {DuplicatePair} from '@domain/contacts/duplicates';
import {
  Avatar,
  Badge,
  Blank,
  Button,
  Card,
  Inline,
  Screen,
  ScrollBody,
  Stack,
  Text,
} from '@shared/components';
import {useCommandAction} from '@shared/hooks';
import {useContactsText} from '../locales';
import {shownDetail, shownName} from '../services/contactTexts';

/** The check reads every contact, so it waits to be asked for. */
export function DuplicatesScreen() {
  const t = useContactsText();
  const [pairs, setPairs] = useState<DuplicatePair[]>();
  const {run, isBusy} = useCommandAction(findDuplicates, {onDone: setPairs});
  const check = {
    label: t(pairs ? 'duplicates.checkAgain' : 'duplicates.check'),
    isBusy,
    onPress: () => run({}),
  };
  return (
    <Screen title={t('duplicates.title')}>
      {pairs?.length ? (
        <ScrollBody>
          {pairs.map(pair => (
            <PairCard key={pair.contactIds.join()} pair={pair} />
          ))}
          <Button {...check} variant="plain" />
        </ScrollBody>
      ) : (
        <Blank
          icon={pairs ? 'check-circle' : 'copy'}
          title={t(pairs ? 'duplicates.none' : 'duplicates.intro')}
          hint={t('duplicates.hint')}
          action={check}
        />
      )}
    </Screen>
  );
}

function PairCard({
  pair: {
    contactIds: [contactId, otherId],
    shared,
  },
}: {
  pair: DuplicatePair;
}) {
  const t = useContactsText();
  const navigation = useAppNavigation();
  const first = useLiveRecord('contacts', contactId).record;
  const second = useLiveRecord('contacts', otherId).record;
  const dismissal = useCommandAction(keepApart);
  if (!first || !second || first.distinctFrom?.includes(otherId)) {
    return null;
  }
  return (
    <Card>
      <Inline>
        <Badge tone="warning" label={t(`duplicates.shared.${shared}`)} />
      </Inline>
      {[first, second].map(contact => (
        <Inline key={contact.id} gap="md">
          <Avatar name={contact.names} />
          <Stack grow gap="none">
            <Text variant="rowTitle">{shownName(contact)}</Text>
            <Text color="secondary">{shownDetail(contact)}</Text>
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
          label={t('duplicates.review')}
          onPress={() => navigation.navigate('MergeContacts', {contactId, otherId})}
        />
      </Inline>
    </Card>
  );
}
