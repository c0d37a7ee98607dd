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

const messagesPer = {fault: 15, round: 125, recipient: 12, customerOfAChannel: 80};
const stepsAtOnce = 4;
const timeBetweenSweeps = seconds(2);
/** Shortly before midnight in Lima, so that totals span two days. */
const startedAt = Date.parse('2027-03-02T04:45Z');
/** Longer than a lease, so that each round takes over the jobs of the last one's dead. */
const timeBetweenRounds = minutes(11);

/** Plays the steps while two workers sweep the job queues, and lists what went wrong. */
async function play({server, clock}: Backend, steps: Step[]) {
  const surprises: string[] = [];
  const note = (error: unknown) => surprises.push(reasonOf(error));
  const limit = pLimit(stepsAtOnce);
  const played = Promise.all(steps.map(step => limit(step).catch(note)));
  async function sweep() {
    do {
      await server.jobs.runDueJobs(clock.now()).catch(note);
    } while (!(await Promise.race([played, sleep(timeBetweenSweeps, false, {ref: false})])));
  }
  await Promise.all([sweep(), sweep()]);
  return surprises;
}

/** Lets every backoff run out. The one thing done by hand: a campaign that died five times is retried. */
async function recover(backend: Backend, {business}: Shop) {
  for (let hour = 0; hour < 8; hour++) {
    await backend.passTime(hours(1));
    for (const {id} of await business.list('failedJobs', {where: {kind: turnJob.kind}})) {
      await business.run(retryFailedJob, {jobId: id});
    }
  }
}

/** Soaks one shop, on databases that are running. The caller checks the result, then calls its `stop`. */
export async function runSoak({seed, messages, hangsPastTimeout = false}) {
  const logged: {level: string; event: string; facts: Record<string, unknown>}[] = [];
  const logAs = level => (event, facts) => logged.push({level, event, facts});
  const {backend, stop} = await startIsolatedBackend({
    log: {warn: logAs('warn'), error: logAs('error')},
  });
  // The second is thrown in an order that timing decides, so it stays out of the plan.
  const [dice, liveDice] = [new Dice(`${seed}`), new Dice(`${seed}/live`)];

  backend.clock.set(startedAt);
  const shop = await openShop(backend, {
    audience: Math.ceil(messages / messagesPer.recipient),
    customersPerChannel: Math.ceil(messages / messagesPer.customerOfAChannel),
  });
  const waiting: Step[] = shop.campaignIds.map(
    campaignId => () => insist(shop.business, launchCampaign, {campaignId}),
  );
  const visits = planVisits({
    shop,
    messages,
    dice,
    startedAt,
    postpone: step => waiting.push(step),
  });
  const rounds = chunked(visits, Math.ceil(visits.length / (2 + messages / messagesPer.round)));
  const surprises: string[] = [];

  async function playRound(steps: Step[]) {
    const receipts = await newReceipts(shop, liveDice);
    surprises.push(
      ...(await play(backend, liveDice.shuffled([...steps, ...waiting.splice(0), ...receipts]))),
    );
    backend.clock.advance(timeBetweenRounds);
  }

  const providers = providerFaults(backend, dice);
  const workers = killWorkers(backend, liveDice);
  if (hangsPastTimeout) {
    await providers.hangPastTimeout();
  }
  for (const round of rounds) {
    const length = Math.ceil(messages / rounds.length / messagesPer.fault);
    await playRound([...round, ...Array.from({length}, providers.planOne)]);
  }
  workers.stop();
  const faults = {atProviders: await providers.stop(), ...workers.deaths};

  await playRound([]);
  await recover(backend, shop);
  return {backend, stop, shop, messages, logged, surprises, faults};
}
