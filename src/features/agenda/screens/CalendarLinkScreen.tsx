import {refusalText} from '@core/i18n/pooledText';
import {useLiveRecord} from '@core/live/useLiveRecord';
import {useMembership} from '@core/session/Membership';
import {startCalendarLink, syncCalendarNow, unlinkCalendar} from '@domain/agenda/commands';
import {
  Button,
  Group,
  GroupRow,
  Inline,
  Notice,
  NotReady,
  Screen,
  ScrollBody,
} from '@shared/components';
import {useCommandAction, useCommandResult, useOpenLink} from '@shared/hooks';
import {SyncState} from '../components/SyncState';
import {useAgendaText} from '../locales';

export function CalendarLinkScreen() {
  const t = useAgendaText();
  const {record: link, status, retry} = useLiveRecord('calendarLinks', useMembership().member.uid);
  const openLink = useOpenLink();
  const isLinked = link?.status === 'connected';
  // Fetched ahead, because a browser opens a window only straight from a tap.
  const consent = useCommandResult(startCalendarLink, status === 'ready' && !isLinked ? {} : null);
  const sync = useCommandAction(syncCalendarNow, {toast: t('sync.requested')});
  const unlink = useCommandAction(unlinkCalendar, {
    confirm: {
      title: t('sync.disconnectTitle'),
      message: t('sync.disconnectMessage'),
      confirmLabel: t('sync.disconnect'),
      isDestructive: true,
    },
  });

  const connect = (
    <Button
      icon="external-link"
      label={t('sync.connect')}
      isBusy={consent.status === 'loading'}
      disabled={!consent.record}
      onPress={() => consent.record && openLink(consent.record.url)}
    />
  );
  return (
    <Screen title={t('records.calendarLinks')} footer={!isLinked && connect}>
      {status === 'ready' ? (
        <ScrollBody>
          {link && (
            <Inline>
              <SyncState link={link} />
            </Inline>
          )}
          <Group title={t('sync.howTitle')}>
            <GroupRow icon="upload" label={t('sync.outbound')} hint={t('sync.howOut')} />
            <GroupRow icon="download" label={t('sync.inbound')} hint={t('sync.howIn')} />
            <GroupRow icon="lock" label={t('sync.privacy')} hint={t('sync.howPrivate')} />
          </Group>
          {consent.refusal && <Notice tone="warning" text={refusalText(consent.refusal)} />}
          <Group>
            {isLinked && (
              <GroupRow
                icon="refresh-cw"
                label={t('sync.now')}
                trailing={false}
                onPress={() => sync.run({})}
              />
            )}
            {link && (
              <GroupRow
                icon="x-circle"
                label={t('sync.disconnect')}
                isDestructive
                onPress={() => unlink.run({})}
              />
            )}
          </Group>
        </ScrollBody>
      ) : (
        <NotReady status={status} retry={retry} />
      )}
    </Screen>
  );
}
