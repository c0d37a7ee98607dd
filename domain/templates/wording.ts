import type {MessageContent} from '../inbox/message';
import {Refusal} from '../kernel/Refusal';
import {fold} from '../search/searchKeys';
import type {Template, Variable} from './records';
import {
  certainVariables,
  fillText,
  valuesFor,
  variablePattern,
  variablesIn,
  type Filling,
} from './variables';

const longestWhatsappBody = 1024;

type Draft = Pick<Template, 'channel' | 'subject' | 'body' | 'variables' | 'use'>;

/** Refuses wording that could not be filled in, or that Meta would reject for its form. */
export function requireSoundWording(draft: Draft, known: readonly string[]): void {
  for (const field of ['subject', 'body'] as const) {
    const unknown = variablesIn(draft[field]).find(name => !known.includes(name));
    if (unknown !== undefined) {
      throw new Refusal('unknown-variable', {field, values: {name: unknown}});
    }
    if (/\{\{|\}\}|\{\w+\}/.test(draft[field].replace(variablePattern, ''))) {
      throw new Refusal('unclosed-variable', {field});
    }
  }
  if (draft.channel === 'whatsapp' && [...draft.body].length > longestWhatsappBody) {
    throw new Refusal('too-long', {field: 'body', values: {limit: longestWhatsappBody}});
  }
  if (draft.channel === 'whatsapp' && /^[\s¡¿]*\{\{|\}\}[\s.!?]*$|\}\}\s*\{\{/.test(draft.body)) {
    throw new Refusal('variable-misplaced', {field: 'body'});
  }
}

/** One for each variable in the wording, with whatever has been said about it. */
export const variablesOf = (
  {subject, body, variables}: Pick<Draft, 'subject' | 'body' | 'variables'>,
  known: readonly string[],
): Variable[] =>
  variablesIn(subject, body).map(name => {
    const {source = '', fallback = ''} = variables.find(each => each.name === name) ?? {};
    return {name, fallback, source: [name, source].find(each => known.includes(each)) ?? ''};
  });

/** WhatsApp takes no empty value, so whatever a contact may lack needs a fallback there. */
export const lackingFallback = ({channel, variables, use}: Draft) =>
  variables.find(
    ({source, fallback}) =>
      channel === 'whatsapp' && !fallback && !certainVariables(use).includes(source),
  );

/** Meta takes lower case, digits and underscores, and a name only once. */
export const providerNameOf = ({id, name, providerName}: Template) =>
  providerName ??
  [...(fold(name).match(/[a-z0-9]+/g) ?? []), id.slice(0, 6).toLowerCase()].join('_');

export function whatsappContent(template: Template, filling: Filling): MessageContent {
  const values = valuesFor(template, filling);
  const parameters = [...values].map(([name, text]) => {
    if (!text) {
      throw new Refusal('value-missing', {values: {name}});
    }
    return /^\d+$/.test(name) ? {text} : {name, text};
  });
  return {
    text: fillText(template.body, values),
    template: {name: providerNameOf(template), language: template.language, parameters},
  };
}
