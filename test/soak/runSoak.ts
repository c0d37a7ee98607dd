import {setTimeout as sleep} from 'node:timers/promises';
import pLimit from 'p-limit';
import type {Backend} from '@dev/backend/Backend';
import {startIsolatedBackend} from '@dev/backend/startIsolatedBackend';
import {launchCampaign} from '@domain/campaigns/commands';
import {chunked} from '@domain/kernel/lists';
import {hours, minutes, seconds} from '@domain/time/durations';
import {retryFailedJob} from '@domain/workspace/commands';
import {reasonOf} from '@server/core/services';
import {turnJob} from '@server/features/campaigns/lifecycle';
import {insist} from './agents';
import {newReceipts} from './customers';
import {Dice} from './Dice';
import {openShop, type Shop} from './openShop';
import {planVisits, type Step} from './planVisits';
import {providerFaults} from './providerFaults';
import {killWorkers} from './workerDeaths';

export type Soak = Awaited<ReturnType<typeof runSoak>>;

/** The emulator scans a whole collection for each query, so the load is spread. */
const messagesPerShop = 500;
const messagesPerFault = 15;
const stepsAtOnce = 20;
/** Shortly before midnight in Lima, so that totals span two days. */
const startedAt = Date.parse('2027-03-02T04:45Z');
/** Longer than a lease, so that each round takes over the jobs of the last one's dead. */
const timeBetweenRounds = minutes(11);
/** Only a run that gets this far waits for a call to time out. */
const roundOfLongHangs = 5;

function sizeOf(messages: number) {
  const shops = Math.ceil(messages / messagesPerShop);
  return {
    shops,
    rounds: Math.min(10, 2 + Math.ceil(messages / 250)),
    audience: Math.ceil(messages / shops / 12),
    customersPerChannel: Math.ceil(messages / shops / 60),
  };
}

/** Plays the steps while two workers sweep the job queues, and lists what went wrong. */
async function play({server, clock}: Backend, steps: Step[]) {
  const surprises: string[] = [];
  const note = (error: unknown) => surprises.push(reasonOf(error));
  let isPlaying = true;
  async function sweep() {
    while (isPlaying) {
      await Promise.all([server.jobs.runDueJobs(clock.now()).catch(note), sleep(seconds(0.5))]);
    }
  }
  const sweeps = [sweep(), sweep()];
  const limit = pLimit(stepsAtOnce);
  await Promise.all(steps.map(step => limit(step).catch(note)));
  isPlaying = false;
  await Promise.all(sweeps);
  return surprises;
}

/** Lets every backoff run out. The one thing done by hand: a campaign that died five times is retried. */
async function recover(backend: Backend, shops: Shop[]) {
  for (let hour = 0; hour < 8; hour++) {
    await backend.passTime(hours(1));
    for (const {business} of shops) {
      for (const {id} of await business.list('failedJobs', {where: {kind: turnJob.kind}})) {
        await business.run(retryFailedJob, {jobId: id});
      }
    }
  }
}

/** Needs the databases to be running. The caller checks the result, then calls its `stop`. */
export async function runSoak({seed, messages, onProgress = (_line: string) => {}}) {
  const logged: {level: string; event: string; facts: Record<string, unknown>}[] = [];
  const logAs = level => (event, facts) => logged.push({level, event, facts});
  const {backend, stop} = await startIsolatedBackend({
    log: {warn: logAs('warn'), error: logAs('error')},
  });
  const [dice, liveDice] = [new Dice(`${seed}`), new Dice(`${seed}/live`)];
  const size = sizeOf(messages);

  backend.clock.set(startedAt);
  const shops: Shop[] = [];
  while (shops.length < size.shops) {
    shops.push(await openShop(backend, shops.length + 1, size));
  }
  const waiting: Step[] = shops.flatMap(({business, campaignIds}) =>
    campaignIds.map(campaignId => () => insist(business, launchCampaign, {campaignId})),
  );
  const visits = planVisits({
    shops,
    messages,
    dice,
    startedAt,
    postpone: step => waiting.push(step),
  });
  const rounds = chunked(visits, Math.ceil(visits.length / size.rounds));
  const surprises: string[] = [];

  async function playRound(steps: Step[]) {
    const receipts = await Promise.all(shops.map(shop => newReceipts(shop, liveDice)));
    surprises.push(
      ...(await play(
        backend,
        liveDice.shuffled([...steps, ...waiting.splice(0), ...receipts.flat()]),
      )),
    );
    backend.clock.advance(timeBetweenRounds);
  }

  const providers = providerFaults(backend, dice);
  const workers = killWorkers(backend, liveDice);
  for (const [index, round] of rounds.entries()) {
    onProgress(`round ${index + 1} of ${rounds.length}`);
    if (index + 1 === roundOfLongHangs) {
      await providers.hangPastTimeout();
    }
    const faults = Array.from(
      {length: Math.ceil(messages / rounds.length / messagesPerFault)},
      providers.planOne,
    );
    await playRound([...round, ...faults]);
  }
  workers.stop();
  const faults = {atProviders: await providers.stop(), ...workers.deaths};

  onProgress('recovering');
  await playRound([]);
  await recover(backend, shops);
  return {backend, stop, shops, messages, logged, surprises, faults};
}
