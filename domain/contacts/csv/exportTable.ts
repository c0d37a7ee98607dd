import type {CsvCell} from '../../csv/writeCsv';
import type {Language} from '../../kernel/fields';
import type {CustomField} from '../customFields';
import {handleKeysOf} from '../details';
import type {Contact} from '../records';
import {builtInColumns, customMark} from './columns';

/** By the key of the column that reads each back. */
const cells: Record<string, (contact: Contact) => CsvCell> = {
  names: ({names}) => names,
  phones: ({phones}) => phones.join(' | '),
  emails: ({emails}) => emails.join(' | '),
  company: ({company}) => company,
  address: ({address}) => address,
  tags: ({tags}) => tags.join(', '),
  optOuts: ({optOuts}) => optOuts.join(', '),
  leadScore: ({leadScore}) => leadScore,
  lat: ({lat}) => lat,
  lng: ({lng}) => lng,
  handles: contact => handleKeysOf(contact).join(' '),
  id: ({id}) => id,
};

export const exportTable = (fields: readonly CustomField[], language: Language) => ({
  headers: [
    ...Object.keys(cells).map(
      key => builtInColumns.find(column => column.key === key)?.label[language] ?? key,
    ),
    ...fields.map(({name}) => name + customMark),
  ],
  rowOf: (contact: Contact): CsvCell[] => [
    ...Object.values(cells).map(cell => cell(contact)),
    ...fields.map(({id}) => contact.customFields[id]),
  ],
});
