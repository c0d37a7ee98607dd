import {isBreached, slaStateOf, type SlaClock, type SlaState} from '@domain/tickets/sla';
import {seconds} from '@domain/time/durations';
import type {Glyph} from '@shared/components';
import type {Tone} from '@shared/constants';
import {useFormat, useNow} from '@shared/hooks';
import {useTicketsText} from '../locales';

const looks: Record<SlaState, {tone: Tone; icon: Glyph}> = {
  breached: {tone: 'error', icon: 'alert-circle'},
  dueSoon: {tone: 'warning', icon: 'clock'},
  onTime: {tone: 'primary', icon: 'life-buoy'},
  done: {tone: 'success', icon: 'check-circle'},
};

export const useSlaClock = () => useNow(seconds(1));

/** A ticket's SLA by this device's clock, so that a breach shows before the server has marked it. */
export function useSla(clock: SlaClock) {
  const t = useTicketsText();
  const format = useFormat();
  const now = useSlaClock();
  const state = slaStateOf(clock, now);
  const time = format.duration(clock.dueAt - now);
  const wasLate = isBreached(clock, now);

  function describe() {
    if (state === 'done') {
      return t(wasLate ? 'sla.missed' : 'sla.met');
    }
    if (now >= clock.dueAt) {
      return t('sla.overdue', {time});
    }
    return wasLate ? t('sla.missed') : t('sla.left', {time});
  }

  return {...looks[state], state, wasLate, now, countdown: describe()};
}
