import {Refusal} from '@domain/kernel/Refusal';
import {hours, minutes} from '@domain/time/durations';
import {enqueue, schedule, unschedule} from '@server/core/jobs/defineJob';
import {JobRunner} from '@server/core/jobs/JobRunner';
import {testBackend} from '@test/support/testBackend';

async function withJob(run, options = {}) {
  const backend = await testBackend();
  const business = await backend.createBusiness();
  await backend.settle();
  const job = {kind: 'test.job', run: jest.fn(run), ...options};
  const runner = new JobRunner(backend.server.database, [job]);
  const sweepAfter = (wait = 0) => {
    backend.clock.advance(wait);
    return runner.runDueJobs(backend.clock.now());
  };
  return {business, job, sweepAfter};
}

test('workers that sweep at once run a job once between them', async () => {
  const {business, job, sweepAfter} = await withJob(async () => {});
  await business.write(unit => enqueue(unit, job, {order: 7}));
  await Promise.all([sweepAfter(), sweepAfter(), sweepAfter()]);
  expect(job.run.mock.calls.map(([, payload]) => payload)).toEqual([{order: 7}]);
  expect(await business.list('jobs')).toEqual([]);
});

test('a timer waits for its time, and can be replaced or cancelled by key', async () => {
  const {business, job, sweepAfter} = await withJob(async () => {});
  const set = (key, payload, wait) =>
    business.write(unit => schedule(unit, job, payload, {key, at: unit.now + wait}));
  await set('a', 'replaced', hours(1));
  await set('a', 'kept', hours(2));
  await set('b', 'cancelled', hours(1));
  await business.write(unit => unschedule(unit, job, 'b'));
  expect(await sweepAfter(minutes(90))).toBe(0);
  await sweepAfter(hours(1));
  expect(job.run.mock.calls.map(([, payload]) => payload)).toEqual(['kept']);
});

test('a failing job backs off, and finally shows as failed with its reason', async () => {
  const {business, job, sweepAfter} = await withJob(
    () => Promise.reject(new Error('receiver is down')),
    {attempts: 2},
  );
  await business.write(unit => enqueue(unit, job, {}));
  expect([
    await sweepAfter(),
    await sweepAfter(),
    await sweepAfter(minutes(1)),
    await sweepAfter(hours(9)),
  ]).toEqual([1, 0, 1, 0]);
  expect(await business.list('failedJobs')).toMatchObject([
    {kind: 'test.job', attempts: 2, reason: 'receiver is down'},
  ]);
});

test('a refusal is not tried again', async () => {
  const {business, job, sweepAfter} = await withJob(() => Promise.reject(new Refusal('not-found')));
  await business.write(unit => enqueue(unit, job, {}));
  await sweepAfter();
  expect(await business.list('failedJobs')).toMatchObject([{attempts: 1, reason: 'not-found'}]);
});

test("a dead worker's job is taken over only when its lease ends", async () => {
  const {business, job, sweepAfter} = await withJob(async () => {});
  await business.write(unit => enqueue(unit, job, {}));
  await new Promise(hasStarted => {
    job.run.mockImplementationOnce(() => new Promise(() => hasStarted(true)));
    void sweepAfter();
  });
  expect([await sweepAfter(minutes(9)), await sweepAfter(minutes(2))]).toEqual([0, 1]);
});

test("a deleted workspace's jobs are dropped", async () => {
  const {business, job, sweepAfter} = await withJob(async () => {});
  await business.write(unit => {
    enqueue(unit, job, {});
    unit.store.workspaces.update(unit.workspace, {deletedAt: unit.now});
  });
  await sweepAfter();
  expect(job.run).not.toHaveBeenCalled();
  expect(await business.list('jobs')).toEqual([]);
});
