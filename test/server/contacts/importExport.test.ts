import {importCsv} from '@dev/sample/importCsv';
import {
  contactImport,
  exportContacts,
  saveContact,
  saveCustomField,
} from '@domain/contacts/commands';
import {prospectImport} from '@domain/prospects/commands';
import {saveSegment} from '@domain/segments/commands';
import {minutes} from '@domain/time/durations';
import {addContact} from '@test/support/addContact';
import {failCommits} from '@test/support/failCommits';
import {refusalOf, testShop} from '@test/support/testBackend';

async function imported({backend, business}, content, choices?) {
  const importId = await importCsv(business, contactImport, content, choices);
  await backend.settle();
  return business.get('imports', importId);
}

const download = async ({url}) => Buffer.from(await (await fetch(url)).arrayBuffer());

test('a matching row fills in without erasing, and the same file again changes nothing', async () => {
  const shop = await testShop();
  await addContact(shop.business, {phones: ['+51987000201'], company: 'Sol', optOuts: ['email']});
  const file =
    'Name,Phone,Email,Company,Opt-in\nAnita,987000201,ana@example.com,,yes\nLuis Paz,,,,\nLuis Paz,,,,\n,,,Nobody,';
  const first = await imported(shop, file);
  expect(first).toMatchObject({status: 'done', counts: {added: 2, updated: 1, skipped: 1}});
  expect((await imported(shop, file)).counts).toEqual({
    added: 0,
    updated: 0,
    unchanged: 3,
    skipped: 1,
  });

  const [ana] = await shop.business.list('contacts', {orderBy: 'sortName'});
  expect(ana).toMatchObject({
    names: 'Ana Ruiz',
    company: 'Sol',
    emails: ['ana@example.com'],
    optOuts: ['email'],
  });
  const report = await download(
    await shop.business.run(contactImport.exportReport, {importId: first.id, language: 'en'}),
  );
  expect(String(report)).toContain('5,,Skipped,"This row has no name, phone or email."');
  expect(
    (await refusalOf(shop.business.run(prospectImport.readProblems, {importId: first.id}))).code,
  ).toBe('not-found');
});

test('columns become number and date fields', async () => {
  const shop = await testShop();
  await imported(shop, 'Name;Credit;Last order\nAna;S/ 1,500.00;25/03/2026', {
    mapping: ['names', 'newNumberField', 'newDateField'],
  });
  expect(await shop.business.list('contacts')).toMatchObject([
    {customFields: {credit: 1500, last_order: '2026-03-25'}},
  ]);
});

test('two columns with the same header become two fields', async () => {
  const shop = await testShop();
  await imported(shop, 'Name,Note,Note\nAna,first,second', {
    mapping: ['names', 'newField', 'newField'],
  });
  const [{customFields}] = await shop.business.list('contacts');
  expect(Object.values(customFields).sort()).toEqual(['first', 'second']);
});

test('a mobile number is stored before a landline, because WhatsApp uses the first', async () => {
  const shop = await testShop();
  await imported(shop, 'Nombre,Teléfono fijo,Celular\nAna,01 3240000,987000201');
  const [{phones}] = await shop.business.list('contacts');
  expect(phones).toEqual(['+51987000201', '+5113240000']);
});

test('a row that matches two contacts is reported', async () => {
  const shop = await testShop();
  await addContact(shop.business, {phones: ['+51987000201']});
  await addContact(shop.business, {emails: ['ana@example.com']});
  const {id: importId} = await imported(shop, 'Phone,Email\n987000201,ana@example.com');
  const {first} = await shop.business.run(contactImport.readProblems, {importId});
  expect(first).toMatchObject([
    {row: 2, reasons: [{en: expect.stringContaining('more than one')}]},
  ]);
});

test('an interrupted import goes on where it stopped', async () => {
  const shop = await testShop();
  const rows = Array.from({length: 300}, (_, index) => `Person ${index},${987000000 + index}`);
  failCommits(shop.backend, {writingTo: 'importParts'});
  const {id, status} = await imported(shop, ['Name,Phone', ...rows].join('\n'));
  expect(status).toBe('running');
  await shop.backend.passTime(minutes(1));
  expect(await shop.business.get('imports', id)).toMatchObject({
    status: 'done',
    counts: {added: 300, unchanged: 0},
  });
  expect(
    await shop.business.list('auditEntries', {
      where: {entity: 'contacts', uid: shop.business.uid},
      orderBy: '-at',
    }),
  ).toHaveLength(300);
});

test.each([
  {country: 'PE', language: 'en'},
  {country: 'AR', language: 'es'},
])('an export in %j gives the same contacts, here and elsewhere', async region => {
  const {backend} = await testShop();
  const [business, elsewhere] = [
    await backend.createBusiness(region),
    await backend.createBusiness(),
  ];
  for (const each of [business, elsewhere]) {
    await each.run(saveCustomField, {name: 'Rate', type: 'number'});
  }
  await business.run(saveCustomField, {name: 'City', type: 'text'});
  await addContact(business, {
    names: '=HYPERLINK("x")',
    phones: ['+51987000201', '+5215512345678'],
    emails: ['a@example.com', 'b@example.com'],
    company: 'Peña; Hijos',
    address: 'Jr. Lima 1, Cusco',
    tags: ['vip', '@home'],
    optOuts: ['whatsapp'],
    lat: -12.123,
    lng: -77.03,
    leadScore: 40,
    customFields: {rate: 1.234, city: '-Lima'},
  });
  await addContact(business, {
    names: '',
    handles: {instagram: '77'},
    otherHandleKeys: ['instagram:78'],
  });
  await business.run(saveContact, {names: 'Only A Name'});

  const file = await download(await business.run(exportContacts, {}));
  expect((await imported({backend, business}, file)).counts).toMatchObject({
    added: 0,
    unchanged: 3,
  });
  await imported({backend, business: elsewhere}, file);
  const detailsIn = async where =>
    (await where.list('contacts', {orderBy: 'sortName'})).map(
      ({id, source, createdAt, ...details}) => details,
    );
  expect(await detailsIn(elsewhere)).toEqual(await detailsIn(business));
});

test('a segment exports only its contacts, even before it has settled', async () => {
  const {business} = await testShop();
  await addContact(business, {tags: ['vip']});
  await addContact(business, {names: 'Luis Paz'});
  const segment = await business.run(saveSegment, {
    name: 'VIP',
    rules: [{field: 'tags', op: 'eq', value: 'vip'}],
  });
  const text = String(await download(await business.run(exportContacts, segment)));
  expect(text).toContain('Ana Ruiz');
  expect(text).not.toContain('Luis Paz');
});
