import {mkdtempSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {replayCase} from '@dev/replay/replayCase';

const folder = 'test/cases/webhooks';
const cases = readdirSync(folder).filter(name => name.endsWith('.json'));

test.each(cases)('%s', async name => {
  expect(await replayCase(join(folder, name))).toEqual([]);
});

test('a wrong expectation and an unknown key are both reported', async () => {
  const path = join(mkdtempSync(join(tmpdir(), 'case-')), 'wrong.json');
  const recorded = JSON.parse(readFileSync(join(folder, cases[0]), 'utf8'));
  writeFileSync(path, JSON.stringify({...recorded, expect: {contacts: 2, mood: 'good'}}));
  expect(await replayCase(path)).toEqual([
    'contacts: expected 2, found 1',
    'unknown key "mood" in expect',
  ]);
});
