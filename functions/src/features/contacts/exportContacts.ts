import * as commands from '@domain/contacts/commands';
import {exportTable} from '@domain/contacts/csv/exportTable';
import {csvWriter} from '@domain/csv/writeCsv';
import {wordsOf} from '@domain/search/searchKeys';
import {toLocalDate} from '@domain/time/zonedTime';
import {handleInSteps} from '@server/core/commands/handle';
import {linkToFile} from '@server/core/files/fileLinks';
import {membersOf} from '../segments/membersOf';

const pageSize = 1000;
const everyone = {en: 'contacts', es: 'contactos'};

export const exportContacts = handleInSteps(commands.exportContacts, async (scope, {segmentId}) => {
  const {workspace, services} = scope;
  const [fields, segment] = await scope.batch(({store}) =>
    Promise.all([
      store.contactFields.find({orderBy: 'name'}),
      segmentId ? store.segments.require(segmentId) : null,
    ]),
  );

  async function* content() {
    const csv = csvWriter(workspace);
    const {headers, rowOf} = exportTable(fields, workspace.language);
    yield csv.header(headers);
    for await (const contacts of membersOf(scope, segment, pageSize)) {
      yield csv.lines(contacts.map(rowOf));
    }
  }

  const name = [
    ...wordsOf(segment?.name ?? everyone[workspace.language]),
    toLocalDate(services.clock(), workspace.timeZone),
  ].join('-');
  return linkToFile(
    scope,
    await services.files.save(scope, {
      purpose: 'export',
      name: `${name}.csv`,
      mimeType: 'text/csv',
      content: content(),
    }),
  );
});
