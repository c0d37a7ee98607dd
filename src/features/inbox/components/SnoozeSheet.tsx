import {z} from 'zod';
import {useCommand} from '@core/commands/useCommand';
import {useMembership} from '@core/session/Membership';
import {snoozeConversation} from '@domain/inbox/commands';
import {hours} from '@domain/time/durations';
import {localDateTime} from '@domain/time/fields';
import {
  addDays,
  startOfWeek,
  toInstant,
  toLocalDate,
  toLocalDateTime,
} from '@domain/time/zonedTime';
import {Chip, ChipGroup, DateTimeField, FormSheet} from '@shared/components';
import {useForm, useNow} from '@shared/hooks';
import {useInboxText} from '../locales';

const schema = z.object({until: localDateTime});

export function SnoozeSheet({conversationId, onClose}: {conversationId: string; onClose(): void}) {
  const t = useInboxText();
  const {timeZone} = useMembership().workspace;
  const snooze = useCommand(snoozeConversation);
  const now = useNow(hours(1));
  const today = toLocalDate(now, timeZone);
  const presets = [
    ['hour', toLocalDateTime(now + hours(1), timeZone)],
    ['tomorrow', `${addDays(today, 1)}T09:00`],
    ['nextWeek', `${addDays(startOfWeek(today), 7)}T09:00`],
  ] as const;
  const form = useForm(
    schema,
    async ({until}) => snooze({conversationId, until: toInstant(until, timeZone)}),
    {defaults: {until: presets[0][1]}, onDone: onClose},
  );
  return (
    <FormSheet
      title={t('snooze.title')}
      form={{...form, isDirty: false}}
      submitLabel={t('snooze.title')}
      onClose={onClose}>
      <ChipGroup label={t('fields.snoozedUntil')}>
        {presets.map(([name, until]) => (
          <Chip
            key={name}
            label={t(`snooze.${name}`)}
            isSelected={form.watch('until') === until}
            onPress={() => form.setValue('until', until, {shouldValidate: true})}
          />
        ))}
      </ChipGroup>
      <DateTimeField form={form} name="until" label={t('snooze.until')} hint={t('snooze.hint')} />
    </FormSheet>
  );
}
