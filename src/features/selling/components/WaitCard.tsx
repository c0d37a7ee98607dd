import {useAppNavigation} from '@core/features/screens';
import {refusalText} from '@core/i18n/pooledText';
import {useMembership} from '@core/session/Membership';
import {endWait, permissionOfWait} from '@domain/selling/commands';
import type {Wait} from '@domain/selling/records';
import {Text} from '@shared/components';
import {useCommandAction, useFormat} from '@shared/hooks';
import {useSellingText} from '../locales';
import {CustomerCard} from './CustomerCard';
import {wishOf} from './entries';

export function WaitCard({wait}: {wait: Wait}) {
  const t = useSellingText();
  const format = useFormat();
  const navigation = useAppNavigation();
  const {can} = useMembership();
  const end = useCommandAction(endWait);
  const {id: waitId, kind, subjectId, offers, problem, createdAt} = wait;
  return (
    <CustomerCard
      customer={wait}
      actions={[
        kind === 'slot' &&
          can('agenda.view') && {
            icon: 'calendar',
            label: t('waits.openAppointment'),
            onPress: () => navigation.navigate('Appointment', {appointmentId: subjectId}),
          },
        can(permissionOfWait[kind]) && {
          icon: 'x-circle',
          label: t('waits.end'),
          isDestructive: true,
          onPress: () => end.run({waitId}),
        },
      ]}>
      <Text>{wishOf(wait)}</Text>
      <Text variant="meta" color="secondary">
        {t('waits.since', {when: format.dayAndTime(createdAt)})}
      </Text>
      {offers.map(start => (
        <Text key={start} variant="label" color="primary">
          {t('waits.offered', {when: format.dayAndTime(start)})}
        </Text>
      ))}
      {problem && (
        <Text variant="meta" color="warning">
          {t('waits.notTold', {reason: refusalText({code: problem})})}
        </Text>
      )}
    </CustomerCard>
  );
}
