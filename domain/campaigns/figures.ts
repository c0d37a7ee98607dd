import type {Message} from '../inbox/message';
import {sum} from '../kernel/lists';
import type {Figures, PauseReason, Recipient} from './records';

function figuresBy(count: (name: keyof Figures) => number): Figures {
  return {
    total: count('total'),
    sent: count('sent'),
    failed: count('failed'),
    skipped: count('skipped'),
    delivered: count('delivered'),
    opened: count('opened'),
    replied: count('replied'),
  };
}

export const totalOf = (tallies: readonly Partial<Figures>[]) =>
  figuresBy(name => sum(tallies.map(tally => tally[name] ?? 0)));

export const dealtWith = ({sent, failed, skipped}: Figures) => sent + failed + skipped;

function countsAs(recipient: Recipient | null, name: keyof Figures): number {
  if (!recipient) {
    return 0;
  }
  const {status, isDelivered, isOpened, hasReplied} = recipient;
  const counted: Partial<Record<string, boolean>> = {
    total: true,
    [status]: true,
    delivered: isDelivered,
    opened: isOpened,
    replied: hasReplied,
  };
  return counted[name] ? 1 : 0;
}

/** What a change to one recipient adds to the figures. A deleted contact stays accounted for. */
export function changeInFigures(before: Recipient | null, after: Recipient | null): Figures {
  const wasUnderWay = before?.status === 'waiting' || before?.status === 'sending';
  const last: Recipient | null = after ?? (wasUnderWay ? {...before, status: 'skipped'} : before);
  return figuresBy(name => countsAs(last, name) - countsAs(before, name));
}

const statusOfMessage = {
  pending: 'sending',
  sent: 'sent',
  delivered: 'sent',
  failed: 'failed',
} as const;

export const resultOf = ({status, failure, readAt}: Message) => ({
  status: statusOfMessage[status],
  reason: failure?.reason ?? null,
  isDelivered: status === 'delivered',
  isOpened: readAt !== null,
});

/** Meta's codes for a template that is missing, paused or disabled, as against one bad value. */
const templateGoneCodes = [132001, 132015, 132016];

/** Set when a failure would repeat for every other recipient. */
export function pauseReasonOf({failure}: Message): PauseReason | null {
  if (failure?.reason === 'account-restricted' || failure?.reason === 'channel-unavailable') {
    return failure.reason;
  }
  return templateGoneCodes.some(code => code === failure?.code) ? 'template-unavailable' : null;
}
