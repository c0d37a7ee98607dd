import {useLiveList} from '@core/live/useLiveList';
import {isPlanned, type Appointment} from '@domain/agenda/appointment';
import {endWait, waitForSlot} from '@domain/selling/commands';
import {partsOfDay} from '@domain/selling/records';
import {Group, GroupRow, PickerSheet, SwitchRow} from '@shared/components';
import {useCommandAction, useDisclosure, useNow} from '@shared/hooks';
import {useSellingText} from '../locales';

export function EarlierSlot({appointment}: {appointment: Appointment}) {
  const t = useSellingText();
  const appointmentId = appointment.id;
  const isAhead = appointment.start > useNow() && isPlanned(appointment);
  const {
    rows: [wait],
    status,
  } = useLiveList(
    'waits',
    isAhead
      ? {where: {subjectId: appointmentId, status: 'waiting'}, orderBy: 'createdAt', pageSize: 1}
      : null,
  );
  const join = useCommandAction(waitForSlot);
  const end = useCommandAction(endWait);
  const picker = useDisclosure();
  return (
    isAhead && (
      <>
        <Group>
          <SwitchRow
            label={t('waits.forSlot')}
            hint={t('waits.slotHint')}
            isOn={Boolean(wait)}
            disabled={status !== 'ready' || join.isBusy || end.isBusy}
            onChange={() => (wait ? end.run({waitId: wait.id}) : join.run({appointmentId}))}
          />
          {wait && (
            <GroupRow
              label={t('fields.partOfDay')}
              value={t(`values.waits.${wait.partOfDay}`)}
              onPress={picker.open}
            />
          )}
        </Group>
        {picker.isOpen && (
          <PickerSheet
            title={t('fields.partOfDay')}
            options={partsOfDay.map(value => ({value, label: t(`values.waits.${value}`)}))}
            selected={wait?.partOfDay}
            onPick={partOfDay => join.run({appointmentId, partOfDay})}
            onClose={picker.close}
          />
        )}
      </>
    )
  );
}
