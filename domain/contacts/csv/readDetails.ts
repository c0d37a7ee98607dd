import {z} from 'zod';
import type {MappedRow} from '../../csv/MappedRow';
import {groupBy, isPresent, unique} from '../../kernel/lists';
import {fold} from '../../search/searchKeys';
import {choiceNamed, type CustomField} from '../customFields';
import {distinctPhones, handlesFrom, tagsIn, type ContactDetails} from '../details';
import * as limits from '../limits';
import {readPhone} from '../readPhone';
import {columnKeyOf, newFieldColumns} from './columns';
import {readOptOuts} from './readConsent';
import {contactReasons} from './reasons';

export interface ContactContext {
  /** Whose local format phones are in. */
  country: string;
  fields: readonly CustomField[];
}

const scientificNotation = /^\d([.,]\d+)?e\+?\d+$/i;
/** What people type to say that there is none. */
const placeholder = /^([-–—.?0]+|n\/?[ad]|s\/[nd]|null|none|no|no tiene|ninguno|nenhum|#n\/[ad])$/i;
const longestEmail = 254;

const filled = (row: MappedRow, key: string) =>
  row.texts(key).filter(text => !placeholder.test(text));

export function firstFew(row: MappedRow, values: string[]) {
  if (values.length > limits.mostListed) {
    row.report(contactReasons.tooMany(limits.mostListed));
  }
  return values.slice(0, limits.mostListed);
}

const oneLine = (text: string) => text.replace(/[\s\p{Cc}]+/gu, ' ').trim();

function readNames(row: MappedRow) {
  const [whole, first] = [row.text('names'), row.text('firstName')];
  const rest = [row.text('middleName'), ...row.texts('lastName')];
  // Beside a surname, "Nombre" may hold the first name or the whole one.
  const isWhole =
    whole !== '' &&
    (first !== '' || fold(oneLine(whole)).endsWith(` ${fold(oneLine(rest.join(' ')))}`));
  return oneLine(isWhole ? whole : [whole || first, ...rest].join(' '));
}

function readPhones(row: MappedRow, country: string) {
  return filled(row, 'phones').flatMap(cell => {
    if (scientificNotation.test(cell)) {
      row.report(contactReasons.scientificNotation(cell));
      return [];
    }
    // A spreadsheet may have grouped its digits in thousands.
    const single = readPhone(
      /^\d{1,3}(,\d{3})+$/.test(cell) ? cell.replace(/,/g, '') : cell,
      country,
    );
    const parts = single
      ? []
      : firstFew(
          row,
          cell.split(/:::|[,;/|\n]| (?:-|[yoe]|or|ou|and) /).filter(part => part.trim()),
        );
    const phones = single ? [single] : parts.map(part => readPhone(part.trim(), country));
    parts
      .filter((_, index) => !phones[index])
      .forEach(part => row.report(contactReasons.notAPhone(part.trim())));
    return phones.filter(isPresent);
  });
}

function readEmails(row: MappedRow) {
  const written = filled(row, 'emails')
    .flatMap(cell => cell.split(/:::|[,;/|\n]/))
    .map(part => part.trim())
    .filter(Boolean);
  return firstFew(row, unique(written)).flatMap(text => {
    const email = (/<([^<>]+)>$/.exec(text)?.[1] ?? text).replace(/^mailto:/i, '').toLowerCase();
    if (email.length <= longestEmail && z.regexes.email.test(email)) {
      return email;
    }
    row.report(contactReasons.notAnEmail(text));
    return [];
  });
}

/** Address books give several addresses, each in parts and perhaps also whole. The first is taken. */
function readAddress(row: MappedRow) {
  const [cells = []] = groupBy(
    row.cells('address'),
    ({header}) => /^(business|home|other|billing|shipping|address \d+ -)/i.exec(header)?.[0],
  ).values();
  return cells
    .map(({text}) => text.split('\n').map(oneLine).filter(Boolean).join(', '))
    .reduce(
      (address, part) =>
        `, ${address},`.includes(`, ${part},`)
          ? address
          : [address, part].filter(Boolean).join(', '),
      '',
    );
}

function readPlace(row: MappedRow) {
  const written = [row.text('lat'), row.text('lng')];
  const [lat = NaN, lng = NaN] = written.map(text =>
    text ? Number(text.replace(',', '.').replace('−', '-')) : NaN,
  );
  if (Math.abs(lat) <= 90 && Math.abs(lng) <= 180) {
    return {lat, lng};
  }
  if (written.some(Boolean)) {
    row.report(contactReasons.notAPlace(written.join(' ').trim()));
  }
  return {lat: null, lng: null};
}

function readCustomValue(
  row: MappedRow,
  key: string,
  field: Omit<CustomField, 'id'>,
): string | number | null {
  const text = row.text(key);
  switch (field.type) {
    case 'text':
      // Without the plus sign it may be a real code, such as the part number `1E5`.
      if (scientificNotation.test(text) && text.includes('+')) {
        row.report(contactReasons.scientificNotation(text));
        return null;
      }
      return row.within(text, limits.longestFieldValue) || null;
    case 'number': {
      const decimal = row.decimal(key);
      return decimal === null ? null : Number(decimal);
    }
    case 'date':
      return row.date(key);
    case 'choice': {
      const choice = choiceNamed(field, text);
      if (text && !choice) {
        row.report(contactReasons.notAChoice(text, field.name));
      }
      return choice ?? null;
    }
  }
}

/** Fields that the import will create are validated too, so that the preview reports their problems. */
function validateNewFields(row: MappedRow) {
  for (const {key, type} of newFieldColumns) {
    for (const columnKey of row.getColumnKeys(key)) {
      readCustomValue(row, columnKey, {name: '', type, choices: []});
    }
  }
}

function readScore(row: MappedRow) {
  return Math.min(100, Math.max(0, Math.round(Number(row.decimal('leadScore')))));
}

/**
 * Reports and omits invalid values. Returns null when that leaves no phone or email: a contact stored
 * by name alone would be duplicated by an import of the corrected file.
 */
export function readDetails(
  row: MappedRow,
  {country, fields}: ContactContext,
): ContactDetails | null {
  const phones = firstFew(row, distinctPhones(readPhones(row, country)));
  const emails = unique(readEmails(row));
  if (row.hasProblems && phones.length + emails.length === 0) {
    return null;
  }
  validateNewFields(row);
  // Google marks its own groups, such as "* myContacts", with an asterisk.
  const tags = tagsIn(row.texts('tags')).filter(
    tag => !tag.startsWith('* ') && row.within(tag, limits.longestTag),
  );
  return {
    names: row.within(readNames(row), limits.longestName),
    phones,
    emails,
    company: row.within(oneLine(row.text('company')), limits.longestName),
    address: row.within(readAddress(row), limits.longestAddress),
    tags: firstFew(row, tags),
    optOuts: readOptOuts(row),
    customFields: Object.fromEntries(
      fields.flatMap(field => {
        const value = readCustomValue(row, columnKeyOf(field), field);
        return value === null ? [] : [[field.id, value]];
      }),
    ),
    leadScore: readScore(row),
    ...handlesFrom(
      row
        .within(row.text('handles'), limits.longestFieldValue)
        .split(/\s+/)
        .filter(key => !key.endsWith(':')),
    ),
    ...readPlace(row),
  };
}
