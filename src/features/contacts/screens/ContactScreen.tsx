import {StyleSheet} from 'react-native';
import type {ScreenProps} from '@core/features/screens';
import {useLiveRecord} from '@core/live/useLiveRecord';
import type {Contact} from '@domain/contacts/records';
import {Timeline} from '@features/timeline/components/Timeline';
import {useTimeline} from '@features/timeline/hooks/useTimeline';
import {Screen, ScrollBody, SectionTitle, Stack, WithRecord} from '@shared/components';
import {useIsWide} from '@shared/theme/theme';
import {ContactActions} from '../components/ContactActions';
import {ContactCard} from '../components/ContactCard';
import {ContactFacts} from '../components/ContactFacts';
import {useContactsText} from '../locales';

export function ContactScreen({route}: ScreenProps<'Contact'>) {
  const t = useContactsText();
  const isWide = useIsWide();
  const live = useLiveRecord('contacts', route.params.contactId);
  const timeline = useTimeline(route.params.contactId);

  function renderContact(contact: Contact) {
    const details = (
      <>
        <ContactCard contact={contact} />
        <ContactFacts contact={contact} />
      </>
    );
    const timelineHeader = (
      <>
        {!isWide && details}
        <SectionTitle>{t('history')}</SectionTitle>
      </>
    );
    return (
      <Stack grow gap="none" style={styles.columns}>
        {isWide && (
          <Stack style={styles.detailsColumn}>
            <ScrollBody>{details}</ScrollBody>
          </Stack>
        )}
        <Stack grow>
          <Timeline timeline={timeline} newestAt="top" besideNewest={timelineHeader} />
        </Stack>
      </Stack>
    );
  }

  return (
    <Screen
      isFullWidth={isWide}
      title={t('records.contacts')}
      actions={live.record && <ContactActions contact={live.record} />}>
      <WithRecord live={live}>{renderContact}</WithRecord>
    </Screen>
  );
}

const styles = StyleSheet.create({columns: {flexDirection: 'row'}, detailsColumn: {width: '42%'}});
