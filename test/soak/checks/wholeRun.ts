import {devSettings} from '@dev/server/devDependencies';
import type {Evidence} from '../evidence';
import {privateWord} from '../planVisits';
import {deathNotice} from '../workerDeaths';

/** The access tokens and the app secret that channels are connected with. */
const credentials = /\b(EAA|IGAA|AA)-|local-app-secret/;
/** One mailbox is put off every time. */
const greylisted = /\(451\)/;

export function logsAreDiscreet({backend, shop, logged, stored}: Evidence) {
  const forbidden = [
    privateWord,
    devSettings(backend.addresses).DEPLOYMENT_KEY,
    ...shop.lines.map(({webhook}) => webhook.verifyToken),
    ...shop.mailboxes,
  ];
  const aboutMessages = stored.auditEntries.filter(
    ({entity}) => entity === 'messages' || entity === 'conversations',
  );
  return [...logged, ...aboutMessages]
    .map(entry => JSON.stringify(entry))
    .filter(entry => credentials.test(entry) || forbidden.some(text => entry.includes(text)));
}

export const nothingElseFailed = ({logged, surprises, stored, lackingIndexes}: Evidence) => [
  ...surprises,
  ...logged
    .filter(({level, facts}) => level === 'error' && facts.reason !== deathNotice)
    .map(({event, facts}) => `${event}: ${facts.reason}`),
  ...stored.failedJobs
    .filter(({reason}) => !greylisted.test(reason))
    .map(({kind, reason}) => `${kind} failed for good: ${reason}`),
  ...lackingIndexes.map(index => `no index for ${index}`),
];

export function runWasHard({acknowledged, messages, faults}: Evidence) {
  const {size} = acknowledged.messages;
  return [
    ...(size === messages ? [] : [`${size} of ${messages} messages were acknowledged`]),
    ...Object.entries(faults).flatMap(([kind, count]) =>
      count > 0 ? [] : `no fault struck ${kind}`,
    ),
  ];
}
