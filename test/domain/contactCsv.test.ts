import {readdirSync, readFileSync} from 'node:fs';
import fc from 'fast-check';
import {contactFormat} from '@domain/contacts/csv/contactFormat';
import {readDateWith} from '@domain/csv/dates';
import {readCsv} from '@domain/csv/readCsv';
import {csvWriter} from '@domain/csv/writeCsv';
import {previewFile, readItems} from '@domain/imports/ImportFormat';

const fields = [
  {id: 'birthday', name: 'Birthday', type: 'date', choices: []},
  {id: 'credit', name: 'Credit', type: 'number', choices: []},
];
const format = contactFormat({country: 'PE', fields});
const read = text => previewFile(Buffer.from(text), format);

const folder = 'test/cases/csv';
test.each(readdirSync(folder).filter(name => name.endsWith('.csv')))(
  '%s gives its expected result',
  name => {
    const {country, rows, errorRows} = JSON.parse(
      readFileSync(`${folder}/${name.replace('.csv', '.json')}`, 'utf8'),
    );
    const result = previewFile(
      readFileSync(`${folder}/${name}`),
      contactFormat({country, fields: []}),
    );
    expect(result.rows).toMatchObject(rows);
    expect(result.errors.map(({row}) => row)).toEqual(errorRows);
  },
);

test.each([
  'Name,Phone,Birthday,Credit\nInés Peña,+51987000201,1990-03-25,1234.5',
  '\ufeffsep=;\r\nNOME;Celular;BIRTHDAY;credit\r\nInés Peña;987 000 201;25/03/1990;1.234,50\r\n',
  'Clientes\n\nNombre\tApellidos\tNº de teléfono\tBirthday\tCredit\n\nInés\tPeña\t(+51) 987-000-201\t25 de marzo de 1990\t1234,5',
  'FirstName,last_name,Mobile Phone,Birthday,Credit\rInés,Peña,0051987000201,"Mar 25, 1990","1,234.50"',
  '```csv\nname,whatsapp,birthday,credit\nInés Peña,51987000201.0,3/25/90 12:00 AM,1.2345E+3\n```',
])('a file as people save it gives the clean result: %j', text => {
  expect(read(text)).toMatchObject({
    rows: [
      {
        names: 'Inés Peña',
        phones: ['+51987000201'],
        customFields: {birthday: '1990-03-25', credit: 1234.5},
      },
    ],
    errors: [],
  });
});

test('an ambiguous date is settled by its column or by a choice, and otherwise named', () => {
  const text = 'Name,Birthday\nAna,03/04/1990';
  expect(read(text).errors).toEqual([
    {row: 2, reason: expect.stringContaining('day or the month')},
  ]);
  expect(read(`${text}\nLuis,25/04/1990`).rows[0].customFields).toEqual({birthday: '1990-04-03'});
  expect(
    readItems(Buffer.from(text), format, {dateOrder: 'monthFirst'}).items[0].customFields,
  ).toEqual({birthday: '1990-03-04'});
});

test('an ambiguous date is reported for a field that the import will create', () => {
  const {problems} = readItems(Buffer.from('Name,First,Last\nAna,25/04/2026,03/04/2026'), format, {
    mapping: ['names', 'newDateField', 'newDateField'],
  });
  expect(problems).toMatchObject([{row: 2, reason: {asks: 'dateOrder'}}]);
});

test('a code that the spreadsheet turned into scientific notation is reported', () => {
  const {problems} = readItems(Buffer.from('Name;Tax id\nAna;2,05E+13'), format, {
    mapping: ['names', 'newField'],
  });
  expect(problems).toMatchObject([{row: 2, reason: {en: expect.stringContaining('scientific')}}]);
});

test('the headers of a business customer list are recognised', () => {
  expect(read('Persona de contacto;Dirección fiscal\nAna Ruiz;Av. Iquitos 100').rows).toMatchObject(
    [{names: 'Ana Ruiz', address: 'Av. Iquitos 100'}],
  );
});

test('a custom field named like a built-in column does not replace it', () => {
  const phoneField = {id: 'phone', name: 'Phone', type: 'text', choices: []};
  const {rows} = previewFile(
    Buffer.from('Name,Phone,Phone (custom)\nAna,987000201,Android'),
    contactFormat({country: 'PE', fields: [phoneField]}),
  );
  expect(rows).toMatchObject([{phones: ['+51987000201'], customFields: {phone: 'Android'}}]);
});

test('rows that share a phone become one contact, and the later row is reported', () => {
  expect(
    read('Name,Phone,Email,Opt-in\nAna,987000201,,yes\nAnita,+51 987 000 201,ana@example.com,no'),
  ).toMatchObject({
    rows: [{names: 'Ana', emails: ['ana@example.com'], optOuts: ['whatsapp', 'email']}],
    errors: [{row: 3, reason: expect.stringContaining('with row 2')}],
  });
});

test('only a clear permission or a blank leaves marketing allowed', () => {
  const {rows} = read(
    'Name,Accepts Email Marketing,Unsubscribed\nA,Sí,\nB,,no\nC,maybe,\nD,yes,TRUE',
  );
  expect(rows.map(({optOuts}) => optOuts)).toEqual([[], [], ['email'], ['whatsapp', 'email']]);
});

test('a shifted row, a bad only phone and a line of totals are skipped and reported', () => {
  const {rows, errors} = read(
    'Name,Phone\nRuiz, Ana,987000201\nLuis,12345\nEva,987000202\nTotal,3',
  );
  expect(rows.map(({names}) => names)).toEqual(['Eva']);
  expect(errors.map(({row}) => row)).toEqual([2, 3, 5]);
});

test.each([
  ['csv-not-utf8', Buffer.from('Name\nInés', 'latin1')],
  ['csv-not-utf8', Buffer.from('Name\nAna', 'utf16le')],
  ['csv-too-many-rows', `Name\n${'Ana\n'.repeat(10_001)}`],
  ['file-too-large', `Name\n${'a'.repeat(5 * 1024 * 1024)}`],
  ['csv-bad-quotes', 'Name,Phone\n"Ana,987000201\nLuis,987000202'],
  ['csv-no-header', 'Ana,987000201\nLuis,987000202'],
  ['csv-no-rows', 'Name,Phone\n'],
])('a whole file is refused with %s', (code, content) => expect(() => read(content)).toThrow(code));

test('10,000 rows are taken', () =>
  expect(read(`Title\nName,Phone\n${'Ana,\n'.repeat(10_000)}`).rows).toHaveLength(10_000));

test('whatever is written reads back the same, and no cell starts a formula', () => {
  const cell = fc.string({unit: fc.constantFrom(...'=+-@\'",;|\t\n añ1')}).map(text => text.trim());
  const columns = ['First', 'Second'].map(key => ({key, label: {en: key, es: key}}));
  fc.assert(
    fc.property(
      fc.array(fc.tuple(cell.filter(Boolean), cell), {minLength: 1}),
      fc.constantFrom('PE', 'BR'),
      (rows, country) => {
        const csv = csvWriter({country});
        const text = csv.header(['First', 'Second']) + csv.lines(rows);
        expect(readCsv(Buffer.from(text), columns).rows.map(({cells}) => cells)).toEqual(rows);
        rows.flat().forEach(each => expect(csv.lines([[each]])).not.toMatch(/^"?[=+\-@]/));
      },
    ),
  );
});

test('any date reads the same however it is spelled', () => {
  const spellings = [
    ['en-GB', 'short'],
    ['en-US', 'long'],
    ['es-PE', 'full'],
    ['es-MX', 'medium'],
    ['pt-BR', 'long'],
  ];
  const formatters = spellings.map(
    ([locale, dateStyle]) => new Intl.DateTimeFormat(locale, {dateStyle, timeZone: 'UTC'}),
  );
  fc.assert(
    fc.property(
      fc.date({min: new Date('1930-01-01'), max: new Date('2029-12-31'), noInvalidDate: true}),
      date =>
        formatters.forEach(formatter =>
          expect(readDateWith(formatter.format(date), 'dayFirst')).toBe(
            date.toISOString().slice(0, 10),
          ),
        ),
    ),
  );
});
