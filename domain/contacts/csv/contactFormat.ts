import type {MappedRow} from '../../csv/MappedRow';
import type {ImportFormat, ImportItem} from '../../imports/ImportFormat';
import {recordId} from '../../kernel/fields';
import {filledIn, type ContactDetails} from '../details';
import {matchKeysOf} from '../matching';
import {contactLabel} from '../records';
import {contactColumns} from './columns';
import {firstFew, readDetails, type ContactContext} from './readDetails';
import {contactReasons} from './reasons';

export interface ContactItem extends ContactDetails, ImportItem {
  /** The contact's id, when the file is one of our exports. */
  exportedId?: string;
}

/** A phone typed as a placeholder can join thousands of rows, and the lists must stay within limits. */
function joined(row: MappedRow, earlier: ContactDetails, details: ContactDetails): ContactDetails {
  const all = filledIn(earlier, details);
  for (const list of ['phones', 'emails', 'tags', 'otherHandleKeys'] as const) {
    all[list] = firstFew(row, all[list]);
  }
  return all;
}

/** Rows that share a phone, an email or a handle become one item, and the later ones are reported. */
function readContacts(rows: readonly MappedRow[], context: ContactContext): ContactItem[] {
  const items: ContactItem[] = [];
  const holders = new Map<string, ContactItem>();

  function add(row: MappedRow, details: ContactDetails) {
    const keys = matchKeysOf(details);
    const sharedKey = keys.find(key => holders.has(key)) ?? '';
    const earlier = holders.get(sharedKey);
    const id = row.text('id');
    const item = earlier ?? {
      ...details,
      row: row.number,
      exportedId: id ? recordId.safeParse(id).data : undefined,
    };
    if (earlier) {
      Object.assign(earlier, joined(row, earlier, details));
      row.report(contactReasons.shares(sharedKey.replace(/^(phone|email):/, ''), earlier.row));
    } else if (details.names || keys.length > 0) {
      items.push(item);
    } else {
      row.report(contactReasons.nobody());
    }
    keys.filter(key => !holders.has(key)).forEach(key => holders.set(key, item));
  }

  for (const row of rows) {
    const details = readDetails(row, context);
    if (details) {
      add(row, details);
    }
  }
  return items;
}

export const contactFormat = (context: ContactContext): ImportFormat<ContactItem> => ({
  columns: contactColumns(context.fields),
  read: rows => readContacts(rows, context),
  describe: item => ({
    title: contactLabel(item),
    detail: [...item.phones, ...item.emails, item.company, ...item.tags]
      .filter(text => text && text !== contactLabel(item))
      .join(' · '),
  }),
});
