import {useMembership} from '@core/session/Membership';
import {findFreeSlots} from '@domain/agenda/commands';
import type {InputOf} from '@domain/kernel/defineCommand';
import {toLocalDateTime, type LocalDateTime} from '@domain/time/zonedTime';
import {Captioned, Chip, ChipGroup} from '@shared/components';
import {useCommandResult, useFormat} from '@shared/hooks';
import {useAgendaText} from '../locales';

interface Props {
  search: InputOf<typeof findFreeSlots>;
  chosen: LocalDateTime;
  onPick(start: LocalDateTime): void;
}

export function FreeSlotChips({search, chosen, onPick}: Props) {
  const t = useAgendaText();
  const format = useFormat();
  const {timeZone} = useMembership().workspace;
  const {record} = useCommandResult(
    findFreeSlots,
    findFreeSlots.input.safeParse(search).success ? search : null,
  );
  return (
    record && (
      <Captioned
        label={t('form.nextFree')}
        hint={record.starts.length === 0 ? t('form.noneFree') : undefined}>
        <ChipGroup label={t('form.nextFree')}>
          {record.starts.map(start => {
            const local = toLocalDateTime(start, timeZone);
            return (
              <Chip
                key={start}
                label={
                  local.startsWith(search.from) ? format.time(start) : format.dayAndTime(start)
                }
                isSelected={local === chosen}
                onPress={() => onPick(local)}
              />
            );
          })}
        </ChipGroup>
      </Captioned>
    )
  );
}
