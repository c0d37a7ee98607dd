import type {Instant} from '../kernel/fields';
import {sum} from '../kernel/lists';
import type {TemplateChannel} from '../templates/records';
import {days, hours, seconds} from '../time/durations';
import type {TierUse} from './records';

/** Half of WhatsApp's 80 a second, which leaves the rest to replies. */
const perSecond: Record<TemplateChannel, number> = {whatsapp: 40, email: 14};

/** What a new WhatsApp account may reach in a day, and what is assumed when Meta does not say. */
export const lowestTier = 250;

/** A tenth of each daily limit is kept for confirmations and reminders. */
export const campaignShareOf = (dailyLimit: number) => Math.max(1, Math.floor(dailyLimit * 0.9));

export const timeToSend = (channel: TemplateChannel, count: number) =>
  Math.ceil(seconds(count / perSecond[channel]));

/** How long `count` messages take, when `room` of them fit in what is left of today's limit. */
export function timeToFinish(
  channel: TemplateChannel,
  count: number,
  {perDay, room = perDay}: {perDay: number; room?: number},
) {
  const furtherDays = Math.ceil(Math.max(0, count - room) / perDay);
  const onLastDay = furtherDays === 0 ? count : count - room - (furtherDays - 1) * perDay;
  return days(furtherDays) + timeToSend(channel, onLastDay);
}

/** Takes up to `wanted` from a limit that counts the last 24 hours. */
export function spendFromTier(
  before: TierUse['spent'],
  limit: number,
  wanted: number,
  now: Instant,
) {
  const counting = before.filter(({until}) => until > now);
  const room = Math.max(0, limit - sum(counting.map(({count}) => count)));
  const granted = Math.min(wanted, room);
  const until = (Math.floor(now / hours(1)) + 1) * hours(1) + days(1);
  const thisHour = counting.find(each => each.until === until);
  return {
    granted,
    room: room - granted,
    spent: [
      ...counting.filter(each => each !== thisHour),
      {until, count: (thisHour?.count ?? 0) + granted},
    ],
  };
}
