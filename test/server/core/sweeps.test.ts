import {setImmediate} from 'node:timers/promises';
import {hours} from '@domain/time/durations';
import {schedule} from '@server/core/jobs/defineJob';
import {JobRunner} from '@server/core/jobs/JobRunner';
import {holderOfShares, jobsPerShare} from '@server/core/jobs/shares';
import {Sweep} from '@server/core/jobs/Sweep';
import {testBackend} from '@test/support/testBackend';

function gate() {
  let open;
  const opened = new Promise<boolean>(resolve => (open = () => resolve(true)));
  return {open, opened};
}

async function twoWorkspaces(run) {
  const backend = await testBackend();
  const businesses = [await backend.createBusiness(), await backend.createBusiness()];
  await backend.settle();
  const job = {kind: 'test.job', run: (_scope, payload) => run(payload)};
  const makeDue = (business, payloads) =>
    business.write(unit =>
      payloads.forEach((payload, index) =>
        schedule(unit, job, payload, {key: `${index}`, at: unit.now}),
      ),
    );
  return {backend, businesses, makeDue, runner: new JobRunner(backend.server.database, [job])};
}

test("one workspace's slow jobs do not delay another's reminder", async () => {
  const reminded = gate();
  const {
    businesses: [busy, quiet],
    makeDue,
    runner,
  } = await twoWorkspaces(payload => (payload === 'slow' ? reminded.opened : reminded.open()));
  await makeDue(busy, Array(90).fill('slow'));
  await makeDue(quiet, ['reminder']);
  await runner.runSchedule();
  expect([await busy.list('timers'), await quiet.list('timers')]).toEqual([[], []]);
});

describe('Sweep', () => {
  let elapsedMs: number;
  beforeEach(() => {
    elapsedMs = 0;
    jest.spyOn(performance, 'now').mockImplementation(() => elapsedMs);
  });
  afterEach(() => jest.restoreAllMocks());

  test('starts no job near the end of the period', async () => {
    const run = jest.fn(async () => {
      await setImmediate();
      elapsedMs = 550;
      return true;
    });
    expect(await new Sweep(600).run(Array(20).fill({lane: 'slow', run}))).toBe(8);
    expect(run).toHaveBeenCalledTimes(8);
  });

  test('runs the jobs of other lanes while a job outlasts its period', async () => {
    const reminded = gate();
    const slow = {lane: 'slow', run: jest.fn(() => reminded.opened)};
    const reminder = {lane: 'other', run: jest.fn(reminded.open)};
    const dueInEachPeriod = [[slow], [slow, reminder]];
    await new Sweep(10).keepRunning(async () => dueInEachPeriod.shift() ?? []);
    expect(slow.run).toHaveBeenCalledTimes(1);
    expect(reminder.run).toHaveBeenCalledTimes(1);
  });
});

test('a large backlog is dealt out to the trigger, and a share that is lost or repeated does no harm', async () => {
  const ran: number[] = [];
  const {
    backend,
    businesses: [one, other],
    makeDue,
    runner,
  } = await twoWorkspaces(payload => ran.push(payload));
  const numbers = [...Array(jobsPerShare + 5).keys()];
  const shares = async () =>
    (await backend.services.firestore.collection(`workspaces/${holderOfShares}/jobs`).get()).docs;
  await makeDue(one, numbers.slice(0, 100));
  await makeDue(other, numbers.slice(100));

  await runner.runSchedule();
  const full = (await shares()).find(share => share.get('payload').length === jobsPerShare)!;
  const trigger = () => runner.runNewJob(holderOfShares, full.id, full.get('dueAt'));
  expect(ran).toEqual([]);
  await trigger();
  await trigger();
  expect(ran).toHaveLength(jobsPerShare);

  backend.clock.advance(hours(1));
  await runner.runSchedule();
  expect(ran.sort((a, b) => a - b)).toEqual(numbers);
  expect(await shares()).toEqual([]);
});
