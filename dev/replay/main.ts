/** `npm run -s replay -- FILE…` */
import {basename, resolve} from 'node:path';
import {reasonOf} from '@server/core/services';
import {startDatabases} from '../stack/startDatabases';
import {replayCase} from './replayCase';

async function main(paths: string[]) {
  if (paths.length === 0) {
    console.error('Usage: npm run -s replay -- FILE…');
    return 2;
  }
  const databases = await startDatabases();
  let failed = 0;
  for (const path of paths) {
    const problems = await replayCase(resolve(process.env.INIT_CWD ?? '', path)).catch(
      (error: unknown) => [reasonOf(error)],
    );
    failed += Number(problems.length > 0);
    console.log(
      [`${problems.length > 0 ? 'FAIL' : 'ok  '} ${basename(path)}`, ...problems].join('\n     '),
    );
  }
  await databases.stop();
  console.log(`${paths.length - failed} passed, ${failed} failed`);
  return failed > 0 ? 1 : 0;
}

void main(process.argv.slice(2)).then(process.exit);
