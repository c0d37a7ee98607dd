import {newId} from '@domain/kernel/newId';
import {dispatch} from '@server/core/messaging/deliver';
import {checks, problemsOf} from '@test/soak/checks';
import {runSoak, type Soak} from '@test/soak/runSoak';

let soak: Soak;

beforeAll(async () => {
  soak = await runSoak({seed: Number(process.env.SEED ?? 1), messages: 120});
}, 180_000);
afterAll(() => soak?.stop());

test('a short soak passes every check', async () => {
  expect(Object.values(await problemsOf(soak)).flat()).toEqual([]);
});

/** A record, and ways to change it behind the store's back. */
async function find(collection, where = {}) {
  const {business} = soak.shop;
  const [row] = await business.list(collection, {where});
  const raw = soak.backend.services.firestore.collection(
    `workspaces/${business.workspaceId}/${collection}`,
  );
  return {
    row,
    ref: raw.doc(row.id),
    copy: (changes = {}) => raw.doc(newId()).set({...row, ...changes}),
  };
}

const sentReply = () =>
  find('messages', {
    author: 'agent',
    status: 'sent',
    channelType: {in: ['whatsapp', 'messenger', 'instagram', 'telegram']},
  });

async function sendAgain() {
  const {row} = await sentReply();
  await soak.shop.business.write(unit =>
    dispatch(unit, unit.store.messages.update(row, {status: 'pending'})),
  );
}

const warn = reason => soak.backend.services.log.warn('job failed', {reason});

/** Each is a check, what it must then say, and the harm that is done. */
const harms: [keyof typeof checks, RegExp, () => unknown][] = [
  [
    'every acknowledged message is stored once',
    /stored 0 times/,
    async () => (await find('messages', {direction: 'in'})).ref.delete(),
  ],
  [
    'every acknowledged message is stored once',
    /stored 2 times/,
    async () => (await find('messages', {direction: 'in'})).copy(),
  ],
  ['nobody got anything twice', /got .* 2 times/, sendAgain],
  [
    'nothing is pending for ever',
    /still pending/,
    async () => (await sentReply()).ref.update({status: 'pending'}),
  ],
  [
    "each reply's status is true",
    /failed, but arrived/,
    async () => (await sentReply()).ref.update({status: 'failed'}),
  ],
  [
    'stock equals its movements',
    /holds 999/,
    async () => (await find('stockLevels')).ref.update({qty: 999}),
  ],
  [
    'no appointments overlap',
    /overlap/,
    async () => {
      const {copy} = await find('appointments');
      await Promise.all(['One', 'Another'].map(note => copy({note, status: 'booked'})));
    },
  ],
  ['totals equal a recount', /is off by/, async () => (await find('totals')).ref.delete()],
  [
    'totals equal a recount',
    /999 sent/,
    async () => (await find('campaigns')).ref.update({sent: 999}),
  ],
  [
    'every change has its audit entry',
    /the names of contacts/,
    async () => (await find('contacts')).ref.update({names: 'Someone else'}),
  ],
  [
    'every change has its audit entry',
    /products\/.* 0 create/,
    async () => (await find('auditEntries', {entity: 'products', action: 'create'})).ref.delete(),
  ],
  [
    'logs carry no message text or secrets',
    /About the scarf/,
    async () => warn((await find('messages', {direction: 'in'})).row.text),
  ],
  ['logs carry no message text or secrets', /Bearer/, () => warn('Bearer EAA-local-token')],
  [
    'nothing failed but what was made to',
    /request failed/,
    () => soak.backend.services.log.error('request failed', {reason: 'Unforeseen'}),
  ],
  [
    'the whole load ran, and every kind of fault struck',
    /no fault/,
    () => Object.assign(soak.faults, {atProviders: 0}),
  ],
];

describe('after harm is done to what it left', () => {
  let problems: Record<string, string[]>;

  beforeAll(async () => {
    for (const [, , harm] of harms) {
      await harm();
    }
    problems = await problemsOf(soak);
  });

  test.each(harms)('"%s" fails with %s', (name, complaint) => {
    expect(problems[name]).toContainEqual(expect.stringMatching(complaint));
  });

  test('no check passes', () => {
    expect(Object.keys(checks).filter(name => problems[name].length === 0)).toEqual([]);
  });
});
