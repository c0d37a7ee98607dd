import {useMembership} from '@core/session/Membership';
import {findFreeSlots} from '@domain/agenda/commands';
import type {InputOf} from '@domain/kernel/defineCommand';
import {groupBy} from '@domain/kernel/lists';
import {toLocalDateTime, type LocalDateTime} from '@domain/time/zonedTime';
import {Captioned, Chip, ChipGroup, Text} from '@shared/components';
import {useCommandResult, useFormat} from '@shared/hooks';
import {useAgendaText} from '../locales';

interface Props {
  query: InputOf<typeof findFreeSlots>;
  selected: LocalDateTime;
  onPick(start: LocalDateTime): void;
}

export function FreeSlotChips({query, selected, onPick}: Props) {
  const t = useAgendaText();
  const format = useFormat();
  const {timeZone} = useMembership().workspace;
  const isValidQuery = findFreeSlots.input.safeParse(query).success;
  const {record, status} = useCommandResult(findFreeSlots, isValidQuery ? query : null);
  if (!record) {
    return status === 'loading' && <Text color="secondary">{t('form.findingFreeTimes')}</Text>;
  }
  if (record.starts.length === 0) {
    return <Text color="secondary">{t('form.noneFree')}</Text>;
  }
  return [...groupBy(record.starts, format.dayOf)].map(([date, starts]) => {
    const label = t('form.freeTimes', {day: format.day(date)});
    return (
      <Captioned key={date} label={label}>
        <ChipGroup label={label}>
          {starts.map(start => {
            const localStart = toLocalDateTime(start, timeZone);
            return (
              <Chip
                key={start}
                label={format.time(start)}
                isSelected={localStart === selected}
                onPress={() => onPick(localStart)}
              />
            );
          })}
        </ChipGroup>
      </Captioned>
    );
  });
}
