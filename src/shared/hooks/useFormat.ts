import {useLanguage} from '@core/i18n/defineTexts';
import {useMembership} from '@core/session/Membership';
import type {Instant, Language} from '@domain/kernel/fields';
import {days, hours, minutes, seconds} from '@domain/time/durations';
import {addDays, toLocalDate, type LocalDate} from '@domain/time/zonedTime';
import {formatsOf} from '@domain/workspace/formats';
import type {Workspace} from '@domain/workspace/records';
import {commonText as t} from '../locales';

const durationUnits = [
  ['days', days(1)],
  ['hours', hours(1)],
  ['minutes', minutes(1)],
  ['seconds', seconds(1)],
] as const;
const nearDays = [
  ['yesterday', -1],
  ['today', 0],
  ['tomorrow', 1],
] as const;

function createFormat(workspace: Workspace, language: Language) {
  const formats = formatsOf({...workspace, language});
  const dayOf = (at: Instant | LocalDate) =>
    typeof at === 'string' ? at : toLocalDate(at, workspace.timeZone);

  /** "Today", "Yesterday", "Tomorrow" or the date. */
  function day(at: Instant | LocalDate) {
    const [date, today] = [dayOf(at), dayOf(Date.now())];
    const near = nearDays.find(([, distance]) => addDays(today, distance) === date);
    if (near) {
      return t(near[0]);
    }
    return date.slice(0, 4) === today.slice(0, 4)
      ? formats.weekdayAndDate(date)
      : formats.date(date);
  }

  return {
    ...formats,
    dayOf,
    day,
    dayAndTime: (at: Instant) => `${day(at)}, ${formats.time(at)}`,
    /** The time if it is today, or else the day: for the end of a list row. */
    recent: (at: Instant) => (dayOf(at) === dayOf(Date.now()) ? formats.time(at) : day(at)),
    /** Its two largest units, such as "2 h 5 min"; seconds only under a minute. */
    duration(length: number) {
      let left = Math.abs(length);
      const units =
        left < minutes(1)
          ? durationUnits.slice(-1)
          : durationUnits
              .slice(0, -1)
              .filter(([, size]) => size <= left)
              .slice(0, 2);
      return units
        .flatMap(([unit, size], index) => {
          const count = Math.floor(left / size);
          left -= count * size;
          return count > 0 || index === 0 ? t(`duration.${unit}`, {count}) : [];
        })
        .join(' ');
    },
  };
}

/** Every row of a list asks for these, so they are made once for a workspace and a language. */
let latest:
  {workspace: Workspace; language: Language; format: ReturnType<typeof createFormat>} | undefined;

/** Dates in the workspace's zone and money in its currency, in the user's language. */
export function useFormat() {
  const {workspace} = useMembership();
  const language = useLanguage();
  if (latest?.workspace !== workspace || latest.language !== language) {
    latest = {workspace, language, format: createFormat(workspace, language)};
  }
  return latest.format;
}
