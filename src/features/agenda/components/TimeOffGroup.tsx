import {useLiveList} from '@core/live/useLiveList';
import {useMembership} from '@core/session/Membership';
import {addTimeOff, removeTimeOff} from '@domain/agenda/commands';
import {addDays, startOfDay} from '@domain/time/zonedTime';
import {
  DateTimeField,
  FormSheet,
  Group,
  GroupRow,
  IconButton,
  ShowMoreButton,
  TextField,
} from '@shared/components';
import {useCommandAction, useCommandForm, useDisclosure, useFormat} from '@shared/hooks';
import {useCommonText} from '@shared/locales';
import {useAgendaText} from '../locales';

export function TimeOffGroup({agentUid}: {agentUid: string}) {
  const t = useAgendaText();
  const common = useCommonText();
  const format = useFormat();
  const today = format.dayOf(Date.now());
  const {rows, hasMore, loadMore} = useLiveList('timeOff', {
    where: {agentUid, end: {gt: startOfDay(today, useMembership().workspace.timeZone)}},
    orderBy: 'end',
  });
  const remove = useCommandAction(removeTimeOff);
  const adding = useDisclosure();
  return (
    <>
      <Group title={t('records.timeOff')} footnote={t('hours.timeOffHint')}>
        {rows.map(({id, note, start, end}) => (
          <GroupRow
            key={id}
            label={note || t('records.timeOff')}
            hint={`${format.dayAndTime(start)} – ${format.dayAndTime(end)}`}
            trailing={
              <IconButton
                icon="trash-2"
                color="secondary"
                label={common('remove')}
                onPress={() => remove.run({timeOffId: id})}
              />
            }
          />
        ))}
        {hasMore && <ShowMoreButton onPress={loadMore} />}
        <GroupRow icon="plus" label={t('hours.addTimeOff')} onPress={adding.open} />
      </Group>
      {adding.isOpen && (
        <TimeOffSheet agentUid={agentUid} firstDay={addDays(today, 1)} onClose={adding.close} />
      )}
    </>
  );
}

function TimeOffSheet({
  agentUid,
  firstDay,
  onClose,
}: {
  agentUid: string;
  firstDay: string;
  onClose(): void;
}) {
  const t = useAgendaText();
  const form = useCommandForm(addTimeOff, {
    defaults: {agentUid, start: `${firstDay}T00:00`, end: `${firstDay}T23:55`, note: ''},
    onDone: onClose,
  });
  return (
    <FormSheet title={t('hours.addTimeOff')} form={form} onClose={onClose}>
      <DateTimeField form={form} name="start" label={t('hours.from')} />
      <DateTimeField form={form} name="end" label={t('hours.to')} />
      <TextField form={form} name="note" label={t('fields.note')} isLast />
    </FormSheet>
  );
}
