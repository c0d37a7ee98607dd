import {useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import type {ScreenProps} from '@core/features/screens';
import {useLiveRecord} from '@core/live/useLiveRecord';
import {useMembership} from '@core/session/Membership';
import {useTeam} from '@core/session/useTeam';
import {unique} from '@domain/kernel/lists';
import {periodOf} from '@domain/time/dateRanges';
import {addDays, startOfWeek, type LocalDate} from '@domain/time/zonedTime';
import {
  ActionMenu,
  Button,
  Chip,
  ChipBar,
  FilterChip,
  FloatingButton,
  IconButton,
  Inline,
  MonthGrid,
  NotReady,
  Screen,
  Sheet,
} from '@shared/components';
import {space} from '@shared/constants';
import {useDisclosure, useFormat, useNow} from '@shared/hooks';
import {useCommonText} from '@shared/locales';
import {SyncState} from '../components/SyncState';
import {TimeGrid} from '../components/TimeGrid';
import {useAgendaRecords} from '../hooks/useAgendaRecords';
import {useAgentOptions} from '../hooks/useAgentOptions';
import {useAgendaText} from '../locales';

export function AgendaScreen({navigation}: ScreenProps<'Agenda'>) {
  const t = useAgendaText();
  const common = useCommonText();
  const format = useFormat();
  const {can, member, workspace} = useMembership();
  const team = useTeam();
  const datePicker = useDisclosure();
  const bookableAgents = useAgentOptions();
  const today = format.dayOf(useNow());
  // Undefined follows `today`, so that a tab left open overnight shows the new day.
  const [date = today, setSelectedDate] = useState<LocalDate>();
  const setDate = (selected: LocalDate) =>
    setSelectedDate(selected === today ? undefined : selected);
  const [isWeek, setIsWeek] = useState(false);
  const [selectedUid, setSelectedUid] = useState<string>();

  // The week view fits one agent: by default the user, unless only colleagues provide services.
  const providers = bookableAgents.filter(({isProvider}) => isProvider);
  const candidateUids = (providers.length > 0 ? providers : bookableAgents).map(({value}) => value);
  const defaultWeekUid =
    candidateUids.find(uid => uid === member.uid) ?? candidateUids[0] ?? member.uid;
  const agentUid = selectedUid ?? (isWeek ? defaultWeekUid : undefined);
  const first = isWeek ? startOfWeek(date) : date;
  const dayCount = isWeek ? 7 : 1;
  const {records, status, retry} = useAgendaRecords(
    periodOf({from: first, to: addDays(first, dayCount - 1)}, workspace.timeZone),
    agentUid,
  );
  const {record: link} = useLiveRecord('calendarLinks', agentUid ?? member.uid);
  // A former member keeps a column while the period contains their appointments.
  const agents = useMemo(
    () =>
      unique([
        ...bookableAgents.map(({value}) => value),
        ...records.appointments.map(each => each.agentUid),
      ]).map(value => ({value, label: team.nameOf(value) ?? common('formerMember')})),
    [bookableAgents, team, records.appointments, common],
  );

  const columns = useMemo(
    () =>
      isWeek && agentUid
        ? Array.from({length: dayCount}, (_, index) => addDays(first, index)).map(day => ({
            agentUid,
            date: day,
            title: format.pattern(day, 'dd D'),
          }))
        : agents
            .filter(({value}) => !agentUid || value === agentUid)
            .map(({value, label}) => ({agentUid: value, date: first, title: label})),
    [isWeek, agentUid, dayCount, first, agents, format],
  );

  const menu = (
    <ActionMenu
      icon="settings"
      label={t('setUp')}
      title={t('setUp')}
      actions={[
        can('agenda.manage') && {
          icon: 'tag',
          label: t('services.title'),
          onPress: () => navigation.navigate('Services'),
        },
        can('agenda.book') && {
          icon: 'clock',
          label: t('hours.title'),
          onPress: () => navigation.navigate('WorkingHours'),
        },
        can('agenda.book') && {
          icon: 'refresh-cw',
          label: t('records.calendarLinks'),
          onPress: () => navigation.navigate('CalendarLink'),
        },
      ]}
    />
  );

  function jumpTo(picked: string) {
    datePicker.close();
    setDate(picked);
  }

  return (
    <Screen title={t('title')} actions={menu} isFullWidth>
      <ChipBar>
        <Chip label={t('day')} isSelected={!isWeek} onPress={() => setIsWeek(false)} />
        <Chip label={t('week')} isSelected={isWeek} onPress={() => setIsWeek(true)} />
        <FilterChip
          label={t('fields.agentUid')}
          options={isWeek ? agents : [{value: undefined, label: t('everyone')}, ...agents]}
          value={agentUid}
          onChange={setSelectedUid}
        />
        {date !== today && (
          <Chip kind="button" label={common('today')} onPress={() => setDate(today)} />
        )}
      </ChipBar>
      <Inline gap="none" style={styles.centred}>
        <IconButton
          icon="chevron-left"
          label={t('earlier')}
          onPress={() => setDate(addDays(date, -dayCount))}
        />
        <Button
          variant="plain"
          icon="calendar"
          label={
            isWeek
              ? `${format.pattern(first, 'D MMM')} – ${format.date(addDays(first, 6))}`
              : format.pattern(date, 'dddd D MMM')
          }
          onPress={datePicker.open}
        />
        <IconButton
          icon="chevron-right"
          label={t('later')}
          onPress={() => setDate(addDays(date, dayCount))}
        />
      </Inline>
      {link && (
        <Inline style={styles.centred}>
          <SyncState link={link} />
        </Inline>
      )}
      {status === 'ready' ? (
        <TimeGrid columns={columns} records={records} fitsScreen={isWeek} />
      ) : (
        <NotReady status={status} retry={retry} />
      )}
      {can('agenda.book') && (
        <FloatingButton
          label={t('bookOne')}
          onPress={() =>
            navigation.navigate('NewAppointment', {
              agentUid,
              start: `${date < today ? today : date}T`,
            })
          }
        />
      )}
      {datePicker.isOpen && (
        <Sheet title={t('goToDate')} onClose={datePicker.close}>
          <MonthGrid from={date} onPick={jumpTo} />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  centred: {justifyContent: 'center', paddingHorizontal: space.lg},
});
