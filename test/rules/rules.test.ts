/**
 * Each file in `access/` says, apart from the collections' own declarations, who should reach what:
 * `read` is 'nobody', 'members', 'owner' (with `ownerNeeds`) or a list of permissions. `ownerWrites`
 * gives one `valid` and some `invalid` documents for a collection that members write themselves.
 */
import {readdirSync} from 'node:fs';
import {initializeTestEnvironment} from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  setLogLevel,
  updateDoc,
  where,
} from 'firebase/firestore';
import {collectionNames, collectionPath} from '@domain/collections';
import {newId} from '@domain/kernel/newId';
import {allPermissions} from '@domain/team/permissions';
import {securityRules} from '../../scripts/firestore/securityRules';

const table = Object.assign(
  {},
  ...readdirSync(`${__dirname}/access`).map(file => require(`./access/${file}`).default),
);
const shop = 'workspaces/shop';
const clients = new Map();
let environment;

const seed = (documents: Record<string, object>) =>
  environment.withSecurityRulesDisabled(async context => {
    const db = context.firestore();
    await Promise.all(Object.entries(documents).map(([path, data]) => setDoc(doc(db, path), data)));
  });

const member = (uid, permissions, {status = 'active', workspace = shop} = {}) => ({
  [`${workspace}/members/${uid}`]: {uid, roleId: uid, status},
  [`${workspace}/roles/${uid}`]: {permissions},
});

function as(uid) {
  if (!clients.has(uid)) {
    clients.set(
      uid,
      (uid === 'signedOut'
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(uid)
      ).firestore(),
    );
  }
  return clients.get(uid);
}

const isAllowed = attempt =>
  attempt.then(
    () => true,
    error => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );

/** Which of the five operations `uid` gets through, on a document that belongs to `ownerUid`. */
async function allowedTo(uid, name, ownerUid = uid) {
  const {read, ownerWrites} = table[name];
  const path = collectionPath(name, 'shop');
  const isOwned = read === 'owner' || ownerWrites;
  const id = name === 'workspaces' ? 'shop' : isOwned ? ownerUid : 'record';
  const data = ownerWrites?.valid(ownerUid) ?? {
    uid: isOwned ? ownerUid : 'someone',
    deletedAt: null,
  };
  await seed({[`${path}/${id}`]: data});

  const db = as(uid);
  const operations = {
    get: () => getDoc(doc(db, path, id)),
    list: () =>
      getDocs(
        query(collection(db, path), ...(read === 'owner' ? [where('uid', '==', ownerUid)] : [])),
      ),
    update: () => updateDoc(doc(db, path, id), data),
    delete: () => deleteDoc(doc(db, path, id)),
    create: () => setDoc(doc(db, path, ownerWrites ? id : newId()), data),
  };
  const allowed = [];
  for (const [operation, attempt] of Object.entries(operations)) {
    allowed.push(...((await isAllowed(attempt())) ? [operation] : []));
  }
  return allowed;
}

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: `demo-rules-${process.pid}`,
    firestore: {rules: securityRules()},
  });
  await seed({
    [shop]: {deletedAt: null},
    'workspaces/rival': {deletedAt: null},
    'workspaces/gone': {deletedAt: 1},
    ...member('admin', allPermissions),
    ...member('disabled', allPermissions, {status: 'disabled'}),
    ...member('stranger', allPermissions, {workspace: 'workspaces/rival'}),
    ...member('orphan', allPermissions, {workspace: 'workspaces/gone'}),
  });
});

afterAll(() => environment.cleanup());

test('every collection has a row', () => {
  expect(Object.keys(table).sort()).toEqual([...collectionNames].sort());
});

describe.each(Object.keys(table))('%s', name => {
  const {read, ownerWrites, ownerNeeds = []} = table[name];
  const needed = Array.isArray(read) ? read : ownerNeeds;
  const reads = read === 'nobody' ? [] : name === 'workspaces' ? ['get'] : ['get', 'list'];
  const writes = ownerWrites ? ['update', 'delete', 'create'] : [];

  test.each(['signedOut', 'stranger', 'disabled'])('is closed to %s', async uid => {
    expect(await allowedTo(uid, name)).toEqual([]);
  });

  test('is open to a member with the permission, as far as the table says', async () => {
    for (const permissions of needed.length > 0 ? needed.map(each => [each]) : [[]]) {
      await seed(member('holder', permissions));
      expect(await allowedTo('holder', name)).toEqual([...reads, ...writes]);
    }
  });

  test("gives a member with every other permission no more, and nothing of a colleague's", async () => {
    await seed(
      member(
        'other',
        allPermissions.filter(permission => !needed.includes(permission)),
      ),
    );
    expect(await allowedTo('other', name, 'holder')).toEqual(read === 'members' ? reads : []);
  });

  if (ownerNeeds.length > 0) {
    test('is closed to its owner without the permission', async () => {
      await seed(member('holder', []));
      expect(await allowedTo('holder', name)).toEqual([]);
    });
  }

  if (ownerWrites) {
    test('refuses an invalid document from its owner', async () => {
      for (const data of ownerWrites.invalid('admin')) {
        expect([
          data,
          await isAllowed(setDoc(doc(as('admin'), collectionPath(name, 'shop'), 'admin'), data)),
        ]).toEqual([data, false]);
      }
    });
  }
});

test('not even an admin writes their own membership or role', async () => {
  expect(await isAllowed(updateDoc(doc(as('admin'), `${shop}/members/admin`), {roleId: 'x'}))).toBe(
    false,
  );
  expect(
    await isAllowed(updateDoc(doc(as('admin'), `${shop}/roles/admin`), {permissions: []})),
  ).toBe(false);
});

test('a deleted workspace is closed to its members', async () => {
  expect(await isAllowed(getDoc(doc(as('orphan'), 'workspaces/gone')))).toBe(false);
  expect(await isAllowed(getDocs(collection(as('orphan'), 'workspaces/gone/contacts')))).toBe(
    false,
  );
});

test('a person lists their own memberships and nobody else’s', async () => {
  const membershipsOf = uid =>
    getDocs(
      query(
        collectionGroup(as('admin'), 'members'),
        where('uid', '==', uid),
        where('status', '==', 'active'),
      ),
    );
  expect((await membershipsOf('admin')).size).toBe(1);
  expect(await isAllowed(membershipsOf('stranger'))).toBe(false);
});

test('a profile is read and written by its owner alone, and holds only preferences', async () => {
  const profile = uid => doc(as(uid), 'users/admin');
  expect(await isAllowed(setDoc(profile('admin'), {language: 'es', appearance: 'dark'}))).toBe(
    true,
  );
  expect(await isAllowed(getDoc(profile('admin')))).toBe(true);
  for (const invalid of [{language: 'xx'}, {role: 'admin'}, {hidesChecklist: 7}]) {
    expect(await isAllowed(setDoc(profile('admin'), invalid))).toBe(false);
  }
  for (const uid of ['stranger', 'signedOut']) {
    expect(await isAllowed(getDoc(profile(uid)))).toBe(false);
    expect(await isAllowed(setDoc(profile(uid), {language: 'en'}))).toBe(false);
    expect(await isAllowed(deleteDoc(profile(uid)))).toBe(false);
  }
});
