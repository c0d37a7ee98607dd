import {useState} from 'react';
import {useMembership} from '@core/session/Membership';
import {usualShifts} from '@domain/agenda/availability';
import {addDays, calendar, startOfWeek} from '@domain/time/zonedTime';
import {
  ChipBar,
  FilterChip,
  Group,
  GroupRow,
  NotReady,
  Screen,
  ScrollBody,
} from '@shared/components';
import {useFormat} from '@shared/hooks';
import {ShiftsSheet} from '../components/ShiftsSheet';
import {TimeOffGroup} from '../components/TimeOffGroup';
import {useWorkingHours} from '../hooks/useAgendaRecords';
import {useAgentOptions} from '../hooks/useAgentOptions';
import {useAgendaText} from '../locales';

export function WorkingHoursScreen() {
  const t = useAgendaText();
  const format = useFormat();
  const {member, can} = useMembership();
  const agents = useAgentOptions();
  const {rows, status, retry} = useWorkingHours();
  const [agentUid = member.uid, setAgentUid] = useState<string>();
  const [editing, setEditing] = useState<{weekday: number; title: string} | null>(null);
  const shifts = rows.find(({id}) => id === agentUid)?.shifts ?? usualShifts;

  const monday = startOfWeek(format.dayOf(Date.now()));
  const week = Array.from({length: 7}, (_, index) => addDays(monday, index)).map(date => ({
    weekday: calendar(date).day(),
    title: format.pattern(date, 'dddd').replace(/^./, initial => initial.toUpperCase()),
  }));
  const hoursOn = (weekday: number) =>
    shifts
      .filter(shift => shift.weekday === weekday)
      .map(({from, to}) => `${from} – ${to}`)
      .sort()
      .join('\n');

  return (
    <Screen title={t('hours.title')}>
      {can('agenda.manage') && (
        <ChipBar>
          <FilterChip
            label={t('fields.agentUid')}
            options={agents}
            value={agentUid}
            onChange={setAgentUid}
          />
        </ChipBar>
      )}
      {status === 'ready' ? (
        <ScrollBody>
          <Group title={t('records.workingHours')}>
            {week.map(day => (
              <GroupRow
                key={day.weekday}
                label={day.title}
                value={hoursOn(day.weekday) || t('hours.off')}
                onPress={() => setEditing(day)}
              />
            ))}
          </Group>
          <TimeOffGroup agentUid={agentUid} />
        </ScrollBody>
      ) : (
        <NotReady status={status} retry={retry} />
      )}
      {editing && (
        <ShiftsSheet
          {...editing}
          agentUid={agentUid}
          shifts={shifts}
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
}
