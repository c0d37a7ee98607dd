import type {CustomField} from '../contacts/customFields';
import type {Contact} from '../contacts/records';
import {unique} from '../kernel/lists';
import {isLocalDate} from '../time/zonedTime';
import {formatsOf} from '../workspace/formats';
import type {Workspace} from '../workspace/records';
import type {StandardUse, Template} from './records';

export const variablePattern = /\{\{([^{}]*)\}\}/g;

const contactVariables = ['first_name', 'name', 'company'] as const;

/** Whoever sends a standard template supplies these. */
const valuesOfUse: Record<StandardUse, readonly string[]> = {
  confirmation: ['service', 'date', 'time'],
  reminder: ['service', 'date', 'time'],
  cancellation: ['service', 'date', 'time'],
  survey: ['date'],
  backInStock: ['product'],
  slotOffer: ['service', 'date', 'time'],
};

/** These are never empty, so they need no fallback. */
export const certainVariables = (use: StandardUse | null) => [
  'business',
  ...(use ? valuesOfUse[use] : []),
];

export const knownVariables = (use: StandardUse | null, fields: readonly CustomField[]) => [
  ...contactVariables,
  ...certainVariables(use),
  ...fields.map(({id}) => id),
];

const tidyName = (written: string) => written.trim().toLowerCase();

/** `{{ First_Name }}` becomes `{{first_name}}`, which is the only form that Meta takes. */
export const withTidyVariables = (text: string) =>
  text.replace(variablePattern, (_, name: string) => `{{${tidyName(name)}}}`);

/** In order of appearance, except that numbered ones are in the order of their numbers. */
export const variablesIn = (...texts: string[]) =>
  unique(
    texts.flatMap(text =>
      [...text.matchAll(variablePattern)].map(([, name = '']) => tidyName(name)),
    ),
  ).sort((a, b) => Number(a) - Number(b) || 0);

export interface Filling {
  workspace: Workspace;
  contact: Pick<Contact, 'names' | 'company' | 'customFields'> | null;
  /** By variable. They go before anything that the contact has. */
  values?: Record<string, string>;
}

function valueOf(source: string, {workspace, contact}: Filling): string {
  const {names = '', company = '', customFields = {}} = contact ?? {};
  // A profile name may be only an emoji or a number, which greets nobody.
  const firstName = /\p{L}[\p{L}\p{M}'’-]*/u.exec(names)?.[0];
  const value =
    new Map(
      Object.entries({
        ...customFields,
        first_name: firstName,
        name: names,
        company,
        business: workspace.name,
      }),
    ).get(source) ?? '';
  return typeof value === 'string' && isLocalDate(value)
    ? formatsOf(workspace).date(value)
    : String(value);
}

/** What each variable stands for. Each is one line, as WhatsApp and a mail's subject require. */
export function valuesFor(
  {variables}: Pick<Template, 'variables'>,
  filling: Filling,
): Map<string, string> {
  const given = new Map(Object.entries(filling.values ?? {}));
  return new Map(
    variables.map(({name, source, fallback}) => [
      name,
      [given.get(name) ?? '', valueOf(source, filling), fallback]
        .map(text => text.replace(/\s+/g, ' ').trim())
        .find(Boolean) ?? '',
    ]),
  );
}

/** One pass, so that a value which looks like a variable stays text. An unknown one stays as written. */
export const fillText = (text: string, values: ReadonlyMap<string, string>) =>
  text.replace(
    new RegExp(`( ?)${variablePattern.source}`, 'g'),
    (written, space: string, name: string) => {
      const value = values.get(tidyName(name));
      // An empty value takes the space before it along, so that "Hi {{name}}," reads "Hi,".
      return value === undefined ? written : value && space + value;
    },
  );
