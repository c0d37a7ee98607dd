import {readFile} from 'node:fs/promises';
import {z} from 'zod';
import {enqueue} from '@server/core/jobs/defineJob';
import {deliverMessageJob} from '@server/core/messaging/deliver';
import type {Backend} from '../backend/Backend';
import {startIsolatedBackend} from '../backend/startIsolatedBackend';
import type {Line} from '../customers/Line';
import {connectLine} from '../customers/lineFor';
import {graphError} from '../standIns/meta/graphError';
import {acceptanceOf, caseAccountId} from './caseChannels';
import {caseFile} from './caseFile';
import {observations, type Outcome} from './observations';
import {seedGiven} from './seedGiven';

type Case = z.infer<typeof caseFile>;

/** Runs one case file through the real endpoint, and lists how the result differs from its own. */
export async function replayCase(path: string): Promise<string[]> {
  const parsed = caseFile.safeParse(JSON.parse(await readFile(path, 'utf8')));
  if (!parsed.success) {
    return [z.prettifyError(parsed.error)];
  }
  const {backend, stop} = await startIsolatedBackend();
  try {
    const {statuses, outcome} = await play(backend, parsed.data);
    return [
      ...statuses.flatMap((status, index) =>
        status === 200 ? [] : `delivery ${index + 1} was answered with ${status}`,
      ),
      ...Object.entries(parsed.data.expect).flatMap(([key, expected]) =>
        compare(outcome, key, expected),
      ),
    ];
  } finally {
    await stop();
  }
}

function compare(outcome: Outcome, key: string, expected: unknown): string[] {
  if (!Object.hasOwn(observations, key)) {
    return [`unknown key "${key}" in expect`];
  }
  const [wanted, found] = [expected, observations[key]?.(outcome, expected)].map(value =>
    JSON.stringify(value),
  );
  return wanted === found ? [] : [`${key}: expected ${wanted}, found ${found}`];
}

async function play(backend: Backend, {channel: type, given, deliveries}: Case) {
  if (type === 'webchat') {
    throw new Error(`${type} has no webhook`);
  }
  const {clock, standIns} = backend;
  clock.set(given.now);
  const business = await backend.createBusiness();
  const network = deliveries.some(body => Object(body).object === 'instagram')
    ? 'instagram'
    : 'facebook';
  const line = await connectLine(backend, business, type, {
    network,
    accountId: caseAccountId(type, network),
  });
  await business.write(unit => seedGiven(unit, line.channel, given));

  let sendUnderWay: Promise<void> | undefined;
  if (given.sendResponseAfterDeliveries) {
    const {message: messageId, providerId} = given.sendResponseAfterDeliveries;
    await standIns.inject({path: '', hold: true, body: acceptanceOf(type, providerId)});
    await business.write(unit => enqueue(unit, deliverMessageJob, {messageId}));
    sendUnderWay = backend.settle();
    await standIns.untilHeld();
  }
  const statuses = await deliver(line, deliveries, given.deliverConcurrently);
  for (const {handles} of given.profileLookupFails ? await business.list('contacts') : []) {
    await standIns.inject({
      path: `/${handles[type]}`,
      status: 400,
      body: graphError(100, 'Unsupported get request'),
    });
  }
  await standIns.releaseHeld();
  await sendUnderWay;
  await backend.settle();

  const outcome: Outcome = {
    channel: await business.get('channels', line.channel.id),
    contacts: await business.list('contacts'),
    conversations: await business.list('conversations', {orderBy: 'createdAt'}),
    messages: (await business.list('messages')).sort((a, b) => a.createdAt - b.createdAt),
    newSends: (await line.received()).length,
    now: clock.now(),
  };
  return {statuses, outcome};
}

async function deliver(line: Line, deliveries: unknown[], atOnce: boolean): Promise<number[]> {
  const answers: Promise<Response>[] = [];
  for (const delivery of deliveries) {
    answers.push(line.post(delivery));
    if (!atOnce) {
      await answers.at(-1);
    }
  }
  return (await Promise.all(answers)).map(({status}) => status);
}
