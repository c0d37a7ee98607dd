/** `npm run soak -- [--seed N] [--messages N]` plays a mix of work under faults, then checks it. */
import {parseArgs} from 'node:util';
import pLimit from 'p-limit';
import {z} from 'zod';
import {startDatabases} from '@dev/stack/startDatabases';
import {sum} from '@domain/kernel/lists';
import {checks, problemsOf} from './checks';
import {runSoak} from './runSoak';

const mostPerShop = 500;
const shopsAtOnce = 5;
const mostShown = 10;

const options = z.object({
  seed: z.coerce.number().int().default(1),
  messages: z.coerce.number().int().min(120).max(50_000).default(5000),
});

const elapsed = () => `${Math.round(performance.now() / 1000)} s`;

/**
 * Each shop has a project of its own. The emulator scans a collection for each query, and within a
 * transaction locks every collection of that name in the project.
 */
function soakShops({seed, messages}: z.infer<typeof options>) {
  const count = Math.ceil(messages / mostPerShop);
  const limit = pLimit(shopsAtOnce);
  async function soakShop(index: number) {
    const soak = await runSoak({
      seed: `${seed}/${index}`,
      messages: Math.floor((messages + index) / count),
      hangsPastTimeout: index === 0,
    });
    const problems = await problemsOf(soak);
    await soak.stop();
    console.error(`Shop ${index + 1} of ${count} is done, after ${elapsed()}`);
    return {problems, faults: soak.faults, acknowledged: soak.shop.acknowledged};
  }
  return Promise.all(Array.from({length: count}, (_, index) => limit(soakShop, index)));
}
type Results = Awaited<ReturnType<typeof soakShops>>;

function printLoad(results: Results) {
  const taken = kind => `${sum(results.map(({acknowledged}) => acknowledged[kind].size))} ${kind}`;
  const struck = kind => sum(results.map(({faults}) => faults[kind]));
  console.log(`\nAcknowledged: ${Object.keys(results[0].acknowledged).map(taken).join(', ')}`);
  console.log(`Faults at providers: ${struck('atProviders')}`);
  console.log(
    `Workers killed: ${struck('beforeCommit')} before a commit, ${struck('afterCommit')} after one, ${struck('betweenSendAndCommit')} between a send and its commit\n`,
  );
}

/** Says whether the check passed. */
function printVerdict(name: string, results: Results) {
  const found = results.flatMap(({problems}, index) =>
    problems[name].map(problem => `shop ${index + 1}: ${problem}`),
  );
  console.log(found.length === 0 ? `PASS ${name}` : `FAIL ${name} (${found.length})`);
  found.slice(0, mostShown).forEach(problem => console.log(`     ${problem}`));
  return found.length === 0;
}

async function main() {
  const {values} = parseArgs({options: {seed: {type: 'string'}, messages: {type: 'string'}}});
  const {data: settings, error} = options.safeParse({seed: process.env.SEED, ...values});
  if (!settings) {
    console.error(z.prettifyError(error));
    return 2;
  }
  const databases = await startDatabases();
  const results = await soakShops(settings).finally(databases.stop);
  printLoad(results);
  const passed = Object.keys(checks).filter(name => printVerdict(name, results)).length;
  const failed = Object.keys(checks).length - passed;
  console.log(`\nSeed ${settings.seed}, ${elapsed()}\n${passed} passed, ${failed} failed`);
  return failed > 0 ? 1 : 0;
}

// The Firestore client takes a stack trace for each request, and mapping those is slow.
process.setSourceMapsEnabled(false);
// An ordinary exit stops the emulators, which Ctrl-C alone does not reach.
process.once('SIGINT', () => process.exit(130));
void main().then(process.exit);
