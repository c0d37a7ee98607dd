import type {Backend} from '@dev/backend/Backend';
import {startIsolatedBackend, type BackendOptions} from '@dev/backend/startIsolatedBackend';
import {WhatsappLine} from '@dev/customers/WhatsappLine';
import {Refusal} from '@domain/kernel/Refusal';
import {missingIndexes} from './missingIndexes';

const started: Awaited<ReturnType<typeof startIsolatedBackend>>[] = [];

/** What the server logged as errors. A test that expects some takes them out with `splice(0)`. */
export const loggedErrors: string[] = [];

/** A server, a database and stand-ins for this test alone. */
export async function testBackend(options: BackendOptions = {}): Promise<Backend> {
  const log = {warn() {}, error: (event, facts) => loggedErrors.push(`${event}: ${facts.reason}`)};
  const running = await startIsolatedBackend({log, ...options});
  started.push(running);
  return running.backend;
}

/** "Test Shop" in Lima, with a connected WhatsApp number. */
export async function testShop(options?: BackendOptions) {
  const backend = await testBackend(options);
  const business = await backend.createBusiness();
  return {backend, business, whatsapp: await WhatsappLine.connect(backend, business)};
}

/** The details of the refusal that the work must end in. */
export async function refusalOf(work: Promise<unknown>) {
  const outcome = await work.then(
    () => new Error('It was not refused'),
    error => error,
  );
  if (outcome instanceof Refusal) {
    return outcome.details;
  }
  throw outcome;
}

afterEach(async () => {
  const finished = started.splice(0);
  const missing = await Promise.all(finished.map(({backend}) => missingIndexes(backend.projectId)));
  await Promise.all(finished.map(({stop}) => stop()));
  expect({missingIndexes: missing.flat(), loggedErrors: loggedErrors.splice(0)}).toEqual({
    missingIndexes: [],
    loggedErrors: [],
  });
});
