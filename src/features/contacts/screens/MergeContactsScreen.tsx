import {useState} from 'react';
import type {ScreenProps} from '@core/features/screens';
import {useLiveRecord} from '@core/live/useLiveRecord';
import {mergeContacts} from '@domain/contacts/commands';
import {
  Avatar,
  Button,
  Card,
  Notice,
  OptionRow,
  Screen,
  ScrollBody,
  Stack,
  Text,
  WithRecord,
} from '@shared/components';
import {useCommandAction} from '@shared/hooks';
import {MergePreview} from '../components/MergePreview';
import {useContactsText} from '../locales';
import {formatContactDetail, shownName} from '../services/contactTexts';

export function MergeContactsScreen({
  route: {
    params: {contactId, otherId},
  },
  navigation,
}: ScreenProps<'MergeContacts'>) {
  const t = useContactsText();
  const [first, second] = [
    useLiveRecord('contacts', contactId),
    useLiveRecord('contacts', otherId),
  ];
  const [prefersMerged, setPrefersMerged] = useState(false);
  const merging = useCommandAction(mergeContacts, {
    toast: t('merge.done'),
    onDone: () => navigation.goBack(),
  });
  const pair = first.record && second.record && ([first.record, second.record] as const);
  const absent = first.record ? second : first;

  return (
    <Screen
      title={t('merge.title')}
      footer={
        pair && (
          <Button
            label={t('merge.action')}
            isBusy={merging.isBusy}
            onPress={() => merging.run({keptId: contactId, mergedId: otherId, prefersMerged})}
          />
        )
      }>
      <WithRecord
        live={{...absent, record: pair, status: merging.isBusy ? 'loading' : absent.status}}>
        {([kept, merged]) => (
          <ScrollBody>
            <Notice text={t('merge.hint')} />
            <Card>
              <Text variant="label">{t('merge.preferred')}</Text>
              <Stack gap="none" role="radiogroup" aria-label={t('merge.preferred')}>
                {[kept, merged].map((contact, index) => (
                  <OptionRow
                    key={index}
                    leading={<Avatar name={contact.names || contact.company} />}
                    label={shownName(contact)}
                    hint={formatContactDetail(contact)}
                    isSelected={prefersMerged === (index === 1)}
                    onPress={() => setPrefersMerged(index === 1)}
                  />
                ))}
              </Stack>
            </Card>
            <MergePreview
              preferred={prefersMerged ? merged : kept}
              other={prefersMerged ? kept : merged}
            />
          </ScrollBody>
        )}
      </WithRecord>
    </Screen>
  );
}
