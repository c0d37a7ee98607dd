import {useFieldArray} from 'react-hook-form';
import {addShift, type Shift} from '@domain/agenda/availability';
import {setWorkingHours} from '@domain/agenda/commands';
import {Button, FormSheet, IconButton, Inline, Stack, Text, TimeField} from '@shared/components';
import {useCommandForm} from '@shared/hooks';
import {useAgendaText} from '../locales';

interface Props {
  agentUid: string;
  /** The whole week's, of which one day's are edited. */
  shifts: Shift[];
  weekday: number;
  title: string;
  onClose(): void;
}

const workdays = [1, 2, 3, 4, 5];

export function ShiftsSheet({agentUid, shifts, weekday, title, onClose}: Props) {
  const t = useAgendaText();
  const form = useCommandForm(setWorkingHours, {defaults: {agentUid, shifts}, onDone: onClose});
  const {fields, remove, replace} = useFieldArray({control: form.control, name: 'shifts'});
  const weekdayFields = fields
    .map((field, index) => ({...field, index}))
    .filter(field => field.weekday === weekday);

  function copyToWorkdays() {
    const allShifts = form.getValues('shifts');
    const otherDays = workdays.filter(day => day !== weekday);
    const copies = otherDays.flatMap(day =>
      allShifts.filter(shift => shift.weekday === weekday).map(shift => ({...shift, weekday: day})),
    );
    replace([...allShifts.filter(shift => !otherDays.includes(shift.weekday)), ...copies]);
    return form.submit();
  }

  return (
    <FormSheet
      title={title}
      form={form}
      onClose={onClose}
      below={<Button variant="outline" label={t('hours.copy')} onPress={copyToWorkdays} />}>
      {weekdayFields.length === 0 && <Text color="secondary">{t('hours.off')}</Text>}
      {weekdayFields.map(({id, index}) => (
        <Inline key={id} align="bottom">
          <Stack grow>
            <TimeField form={form} name={`shifts.${index}.from`} label={t('hours.from')} />
          </Stack>
          <Stack grow>
            <TimeField form={form} name={`shifts.${index}.to`} label={t('hours.to')} />
          </Stack>
          <IconButton
            icon="trash-2"
            color="secondary"
            label={t('hours.removeShift')}
            onPress={() => remove(index)}
          />
        </Inline>
      ))}
      <Button
        variant="tinted"
        icon="plus"
        label={t('hours.addShift')}
        onPress={() => replace(addShift(form.getValues('shifts'), weekday))}
      />
    </FormSheet>
  );
}
