/** `npm run soak -- [--seed N] [--messages N]` plays a mix of work under faults, then checks it. */
import {parseArgs} from 'node:util';
import {z} from 'zod';
import {startDatabases} from '@dev/stack/startDatabases';
import {sum} from '@domain/kernel/lists';
import {problemsOf} from './checks';
import {runSoak, type Soak} from './runSoak';

const mostShown = 10;

const options = z.object({
  seed: z.coerce.number().int().default(1),
  messages: z.coerce.number().int().min(100).max(50_000).default(5000),
});

const elapsed = () => `${Math.round(performance.now() / 1000)} s`;

function printLoad({shops, faults}: Soak) {
  const counts = Object.keys(shops[0].acknowledged).map(
    kind => `${sum(shops.map(({acknowledged}) => acknowledged[kind].size))} ${kind}`,
  );
  console.log(`\nAcknowledged: ${counts.join(', ')}`);
  console.log(`Faults at providers: ${faults.atProviders}`);
  console.log(
    `Workers killed: ${faults.beforeCommit} before a commit, ${faults.afterCommit} after one, ${faults.betweenSendAndCommit} between a send and its commit\n`,
  );
}

function printVerdict(name: string, problems: string[]) {
  console.log(problems.length === 0 ? `PASS ${name}` : `FAIL ${name} (${problems.length})`);
  problems.slice(0, mostShown).forEach(problem => console.log(`     ${problem}`));
}

async function main() {
  const {values} = parseArgs({options: {seed: {type: 'string'}, messages: {type: 'string'}}});
  const {data: settings, error} = options.safeParse({seed: process.env.SEED, ...values});
  if (!settings) {
    console.error(z.prettifyError(error));
    return 2;
  }
  const databases = await startDatabases();
  try {
    const soak = await runSoak({
      ...settings,
      onProgress: line => console.error(`${elapsed().padStart(6)}  ${line}`),
    });
    const verdicts = Object.entries(await problemsOf(soak));
    await soak.stop();
    printLoad(soak);
    verdicts.forEach(([name, problems]) => printVerdict(name, problems));
    const failed = verdicts.filter(([, problems]) => problems.length > 0).length;
    console.log(`\nSeed ${settings.seed}, ${elapsed()}`);
    console.log(`${verdicts.length - failed} passed, ${failed} failed`);
    return failed > 0 ? 1 : 0;
  } finally {
    await databases.stop();
  }
}

// The Firestore client takes a stack trace for each request, and mapping those is slow.
process.setSourceMapsEnabled(false);
// An ordinary exit stops the emulators, which Ctrl-C alone does not reach.
process.once('SIGINT', () => process.exit(130));
void main().then(process.exit);
