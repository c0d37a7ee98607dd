import type {Backend} from '@dev/backend/Backend';
import type {Fault} from '@dev/standIns/faults';
import {graphError} from '@dev/standIns/meta/graphError';
import {botError} from '@dev/standIns/telegram';
import {seconds} from '@domain/time/durations';
import type {Dice} from './Dice';

const paths = {
  direct: '/messages',
  comments: '/comments',
  telegram: '/sendMessage',
  model: '/chat/completions',
};

const faults: Record<string, (isTelegram: boolean) => Omit<Fault, 'path'>> = {
  rateLimit: isTelegram => ({
    status: 429,
    body: isTelegram
      ? botError(429, 'Too Many Requests', {retry_after: 1})
      : graphError(4, 'Application request limit reached'),
  }),
  serverError: isTelegram => ({
    status: 500,
    body: isTelegram
      ? botError(500, 'Internal Server Error')
      : graphError(2, 'Service temporarily unavailable'),
  }),
  gatewayError: () => ({status: 500}),
  hang: () => ({delay: seconds(1)}),
  dropBefore: () => ({drop: 'before'}),
  dropAfter: () => ({drop: 'after'}),
};

/** The provider acts on the request only after our 20 seconds of patience have run out. */
const pastTimeout = seconds(21);

export function providerFaults({standIns}: Backend, dice: Dice) {
  const nextTarget = dice.deck({direct: 5, comments: 1, telegram: 1, model: 1});
  const nextKind = dice.deck(Object.fromEntries(Object.keys(faults).map(kind => [kind, 1])));
  return {
    planOne() {
      const [target, kind] = [nextTarget(), nextKind()];
      return () => standIns.inject({path: paths[target], ...faults[kind](target === 'telegram')});
    },
    hangPastTimeout: () =>
      Promise.all(
        [paths.direct, paths.telegram].map(path => standIns.inject({path, delay: pastTimeout})),
      ),
    /** Says how many struck. */
    async stop() {
      const injected = await standIns.call<Fault[]>('GET', '/faults');
      await standIns.clearFaults();
      return injected.filter(({times}) => times === 0).length;
    },
  };
}
