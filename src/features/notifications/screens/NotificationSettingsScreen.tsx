import {useLiveRecord} from '@core/live/useLiveRecord';
import {useMembership} from '@core/session/Membership';
import {toggled} from '@domain/kernel/lists';
import {waitBeforeEmailMinutes} from '@domain/notifications/records';
import {useOwnDocument} from '@features/inbox/hooks/useOwnDocument';
import {Group, NotReady, Screen, ScrollBody, SwitchRow} from '@shared/components';
import {useNotificationsText} from '../locales';
import {topicIcons} from '../services/topicIcons';
import {topicsFor} from '../services/topicsFor';

export function NotificationSettingsScreen() {
  const t = useNotificationsText();
  const {member, can} = useMembership();
  const {record, status, retry} = useLiveRecord('notificationSettings', member.uid);
  const {write} = useOwnDocument('notificationSettings');
  const {mutedTopics = [], emailsWhenWaiting = false} = record ?? {};
  return (
    <Screen title={t('settings.title')}>
      {status === 'ready' ? (
        <ScrollBody>
          {can('inbox.reply') && (
            <Group
              title={t('settings.byEmail')}
              footnote={t('settings.waitingHint', {
                email: member.email,
                minutes: waitBeforeEmailMinutes,
              })}>
              <SwitchRow
                icon="mail"
                label={t('settings.waiting')}
                isOn={emailsWhenWaiting}
                onChange={isOn => write({mutedTopics, emailsWhenWaiting: isOn})}
              />
            </Group>
          )}
          <Group title={t('settings.inApp')}>
            {topicsFor(can).map(topic => (
              <SwitchRow
                key={topic}
                icon={topicIcons[topic]}
                label={t(`topic.${topic}`)}
                isOn={!mutedTopics.includes(topic)}
                onChange={() =>
                  write({mutedTopics: toggled(mutedTopics, topic), emailsWhenWaiting})
                }
              />
            ))}
          </Group>
        </ScrollBody>
      ) : (
        <NotReady status={status} retry={retry} />
      )}
    </Screen>
  );
}
