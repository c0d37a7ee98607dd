import {View} from 'react-native';
import {useLiveList} from '@core/live/useLiveList';
import {useTeam} from '@core/session/useTeam';
import type {Ticket, TicketHappening} from '@domain/tickets/records';
import {Card, NotReady, SectionTitle, ShowMoreButton, Stack, Text} from '@shared/components';
import {radius, space} from '@shared/constants';
import {useFormat} from '@shared/hooks';
import {useCommonText} from '@shared/locales';
import {themedStyles} from '@shared/theme/theme';
import {useTicketsText} from '../locales';

/** Newest first, under the deadline while that is still to come. */
export function TicketHistory({
  ticket: {id: ticketId, dueAt, breached, resolvedAt},
}: {
  ticket: Ticket;
}) {
  const t = useTicketsText();
  const common = useCommonText();
  const format = useFormat();
  const {nameOf} = useTeam();
  const {rows, status, retry, hasMore, loadMore} = useLiveList('ticketEvents', {
    where: {ticketId},
    orderBy: '-at',
  });

  function titleOf(what: TicketHappening) {
    switch (what.kind) {
      case 'status':
        return t('event.status', {status: t(`values.tickets.${what.status}`)});
      case 'priority':
        return t('event.priority', {priority: t(`values.tickets.${what.priority}`)});
      case 'assigned':
        return what.assigneeUid
          ? t('event.assigned', {name: nameOf(what.assigneeUid) ?? common('formerMember')})
          : t('unassigned');
      default:
        return t(`event.${what.kind}`);
    }
  }

  function dotOf({kind}: TicketHappening, isLatest: boolean) {
    if (kind === 'breached' || kind === 'update-missed') {
      return 'failed';
    }
    return isLatest && !resolvedAt ? 'current' : 'done';
  }

  return (
    <Stack gap="sm">
      <SectionTitle>{t('history')}</SectionTitle>
      {status === 'ready' ? (
        <Card>
          <View>
            {!resolvedAt && !breached && (
              <Step
                dot="upcoming"
                title={t('fields.dueAt')}
                meta={format.dayAndTime(dueAt)}
                isLast={false}
              />
            )}
            {rows.map(({id, what, uid, at}, index) => (
              <Step
                key={id}
                dot={dotOf(what, index === 0)}
                title={titleOf(what)}
                text={'text' in what ? what.text : undefined}
                meta={[format.dayAndTime(at), nameOf(uid)].filter(Boolean).join(' · ')}
                isLast={index === rows.length - 1}
              />
            ))}
          </View>
          {hasMore && <ShowMoreButton onPress={loadMore} />}
        </Card>
      ) : (
        <NotReady status={status} retry={retry} />
      )}
    </Stack>
  );
}

interface StepProps {
  dot: 'upcoming' | 'current' | 'done' | 'failed';
  title: string;
  text?: string;
  meta: string;
  isLast: boolean;
}

function Step({dot, title, text, meta, isLast}: StepProps) {
  const styles = useStyles();
  return (
    <View style={styles.step}>
      <View style={styles.track}>
        <View style={[styles.dot, styles[dot]]} />
        {!isLast && <View style={styles.rail} />}
      </View>
      <Stack grow gap="none" style={!isLast && styles.spaced}>
        <Text variant="strong" color={dot === 'upcoming' ? 'secondary' : 'text'}>
          {title}
        </Text>
        {text ? <Text selectable>{text}</Text> : null}
        <Text variant="meta" color="secondary">
          {meta}
        </Text>
      </Stack>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  step: {flexDirection: 'row', gap: space.md},
  track: {alignItems: 'center', top: space.xs},
  rail: {flex: 1, width: 2, backgroundColor: palette.divider},
  spaced: {paddingBottom: space.lg},
  dot: {width: 12, height: 12, borderRadius: radius.pill},
  upcoming: {borderWidth: 2, borderColor: palette.outline},
  current: {backgroundColor: palette.primary},
  done: {backgroundColor: palette.success},
  failed: {backgroundColor: palette.error},
}));
