import type {ScreenProps} from '@core/features/screens';
import {useLiveRecord} from '@core/live/useLiveRecord';
import {Timeline} from '@features/timeline/components/Timeline';
import {useTimeline} from '@features/timeline/hooks/useTimeline';
import {Screen, SectionTitle, WithRecord} from '@shared/components';
import {ContactActions} from '../components/ContactActions';
import {ContactCard} from '../components/ContactCard';
import {ContactFacts} from '../components/ContactFacts';
import {useContactsText} from '../locales';

export function ContactScreen({
  route: {
    params: {contactId},
  },
}: ScreenProps<'Contact'>) {
  const t = useContactsText();
  const live = useLiveRecord('contacts', contactId);
  const timeline = useTimeline(contactId);
  return (
    <Screen
      title={t('records.contacts')}
      actions={live.record && <ContactActions contact={live.record} />}>
      <WithRecord live={live}>
        {contact => (
          <Timeline
            timeline={timeline}
            newestAt="top"
            besideNewest={
              <>
                <ContactCard contact={contact} />
                <ContactFacts contact={contact} />
                <SectionTitle>{t('history')}</SectionTitle>
              </>
            }
          />
        )}
      </WithRecord>
    </Screen>
  );
}
