/** Runs an importer's reader on a file with its suggested mapping, and prints the result as JSON. */
import {readFileSync} from 'node:fs';
import {resolve} from 'node:path';
import {parseArgs} from 'node:util';
import {createInstance} from 'i18next';
import {isSupportedCountry} from 'libphonenumber-js';
import {previewProducts} from '@domain/catalogue/productImport';
import {contactFormat} from '@domain/contacts/csv/contactFormat';
import type {ContactContext} from '@domain/contacts/csv/readDetails';
import {createFieldId, fieldTypes, type CustomField} from '@domain/contacts/customFields';
import {previewFile} from '@domain/imports/ImportFormat';
import {Refusal} from '@domain/kernel/Refusal';
import {prospectFormat} from '@domain/prospects/prospectFormat';
import {en as importTexts} from '@features/imports/locales/en';
import {reasonOf} from '@server/core/services';
import {loadGazetteer} from '@server/features/prospector/gazetteer';
import {en as commonTexts} from '@shared/locales/en';

const previews = new Map<string, (bytes: Buffer, context: ContactContext) => Promise<object>>([
  ['contacts', async (bytes, context) => previewFile(bytes, contactFormat(context))],
  [
    'prospects',
    async (bytes, context) =>
      previewFile(bytes, prospectFormat({...context, gazetteer: await loadGazetteer()})),
  ],
  ['products', async bytes => previewProducts(bytes)],
]);

const usage = `Usage: npm run -s csv:preview -- ${[...previews.keys()].join('|')} FILE [--country PE] [--field NAME:text|number|date]…`;

function parseFieldOption(option: string): CustomField {
  const [name = '', typeName = 'text'] = option.split(':');
  const type = fieldTypes.find(each => each === typeName);
  if (!type) {
    throw new Error(usage);
  }
  return {id: createFieldId(name, []), name, type, choices: []};
}

async function preview() {
  const {values, positionals} = parseArgs({
    options: {
      country: {type: 'string', default: ''},
      field: {type: 'string', multiple: true, default: []},
    },
    allowPositionals: true,
  });
  const [kind = '', file] = positionals;
  const read = previews.get(kind);
  const country = values.country.toUpperCase();
  if (!read || !file || (country && !isSupportedCountry(country))) {
    throw new Error(usage);
  }
  // npm runs scripts from the project's root, and says in INIT_CWD where it was called.
  return read(readFileSync(resolve(process.env.INIT_CWD ?? '', file)), {
    country,
    fields: values.field.map(parseFieldOption),
  });
}

const print = (result: object) => console.log(JSON.stringify(result, null, 2));

async function fail(error: unknown) {
  process.exitCode = 1;
  if (error instanceof Refusal) {
    const translation = {...commonTexts.refusals, ...importTexts.refusals};
    const word = await createInstance().init({lng: 'en', resources: {en: {translation}}});
    const {code, values} = error.details;
    print({rows: [], errors: [{row: values?.row ?? null, reason: word(code, {...values})}]});
  } else {
    console.error(reasonOf(error));
  }
}

preview().then(print, fail);
