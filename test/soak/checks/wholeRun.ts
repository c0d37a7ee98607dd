import {devSettings} from '@dev/server/devDependencies';
import {sum} from '@domain/kernel/lists';
import {missingIndexes} from '@test/support/missingIndexes';
import type {Evidence} from '../evidence';
import {privateWord} from '../planVisits';
import type {Soak} from '../runSoak';
import {deathNotice} from '../workerDeaths';

/** The access tokens and the app secret that channels are connected with. */
const credentials = /\b(EAA|IGAA|AA)-|local-app-secret/;
/** One mailbox of each shop is put off every time. */
const greylisted = /\(451\)/;

export function logsAreDiscreet({backend, shops, logged}: Soak, evidence: Evidence[]) {
  const forbidden = [
    privateWord,
    devSettings(backend.addresses).DEPLOYMENT_KEY,
    ...shops.flatMap(({lines, mailboxes}) => [
      ...lines.map(({webhook}) => webhook.verifyToken),
      ...mailboxes,
    ]),
  ];
  const aboutMessages = evidence.flatMap(({stored}) =>
    stored.auditEntries.filter(({entity}) => entity === 'messages' || entity === 'conversations'),
  );
  return [...logged, ...aboutMessages]
    .map(entry => JSON.stringify(entry))
    .filter(entry => credentials.test(entry) || forbidden.some(text => entry.includes(text)));
}

export async function nothingElseFailed({backend, logged, surprises}: Soak, evidence: Evidence[]) {
  return [
    ...surprises,
    ...logged
      .filter(({level, facts}) => level === 'error' && facts.reason !== deathNotice)
      .map(({event, facts}) => `${event}: ${facts.reason}`),
    ...evidence.flatMap(({stored}) =>
      stored.failedJobs
        .filter(({reason}) => !greylisted.test(reason))
        .map(({kind, reason}) => `${kind} failed for good: ${reason}`),
    ),
    ...(await missingIndexes(backend.projectId)).map(index => `no index for ${index}`),
  ];
}

export function runWasHard({shops, messages, faults}: Soak) {
  const acknowledged = sum(shops.map(shop => shop.acknowledged.messages.size));
  return [
    ...(acknowledged === messages
      ? []
      : [`${acknowledged} of ${messages} messages were acknowledged`]),
    ...Object.entries(faults).flatMap(([kind, count]) =>
      count > 0 ? [] : `no fault struck ${kind}`,
    ),
  ];
}
