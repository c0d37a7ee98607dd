import {channelTypes} from '../channels/channelTypes';
import {typedValue, type CustomField, type FieldType} from '../contacts/customFields';
import {phoneKey} from '../contacts/phones';
import {readPhone} from '../contacts/readPhone';
import {contactSources, type Contact} from '../contacts/records';
import {Refusal} from '../kernel/Refusal';
import {fold} from '../search/searchKeys';
import {toLocalDate} from '../time/zonedTime';

export const operators = ['eq', 'contains', 'gt', 'lt', 'in'] as const;
export type Operator = (typeof operators)[number];

type Value = string | number;

export interface Rule {
  /** A built-in field, or `custom.` and a custom field's id. */
  field: string;
  op: Operator;
  /** A list for `in`. Dates are `LocalDate`s. */
  value: Value | Value[];
}

export const operatorsOf: Record<FieldType, readonly [Operator, ...Operator[]]> = {
  text: ['eq', 'contains', 'in'],
  number: ['gt', 'lt', 'eq', 'in'],
  date: ['gt', 'lt', 'eq'],
  choice: ['eq', 'in'],
};

export interface RuleField extends Pick<CustomField, 'type' | 'choices'> {
  key: string;
}

interface BuiltInField extends RuleField {
  valuesOf(contact: Contact, timeZone: string): Value[];
}

const builtIn = <Key extends string>(
  key: Key,
  type: FieldType,
  valuesOf: BuiltInField['valuesOf'],
  choices: readonly string[] = [],
) => ({key, type, valuesOf, choices: [...choices]});

export const builtInRuleFields = [
  builtIn('tags', 'text', ({tags}) => tags),
  builtIn('names', 'text', ({names}) => [names]),
  builtIn('company', 'text', ({company}) => [company]),
  builtIn('address', 'text', ({address}) => [address]),
  builtIn('phones', 'text', ({phones}) => [...phones, ...phones.map(phoneKey)]),
  builtIn('emails', 'text', ({emails}) => emails),
  builtIn('leadScore', 'number', ({leadScore}) => [leadScore]),
  builtIn('source', 'choice', ({source}) => [source], contactSources),
  builtIn('channel', 'choice', ({handles}) => Object.keys(handles), channelTypes),
  builtIn('createdAt', 'date', ({createdAt}, timeZone) => [toLocalDate(createdAt, timeZone)]),
];

const customPrefix = 'custom.';

export const ruleFieldOf = ({id, type, choices}: CustomField): RuleField => ({
  key: customPrefix + id,
  type,
  choices,
});

/** A rule as the editor holds it. */
export interface TypedRule extends Omit<Rule, 'value'> {
  value: string | string[];
}

/** Gives each value its field's type, or refuses beside the rule that is wrong. */
export function readRules(
  typed: readonly TypedRule[],
  fields: readonly CustomField[],
  country: string,
): Rule[] {
  const ruleFields = [...builtInRuleFields, ...fields.map(ruleFieldOf)];
  return typed.map(({field: key, op, value}, index) => {
    const field = ruleFields.find(each => each.key === key);
    if (!field || !operatorsOf[field.type].includes(op)) {
      throw new Refusal('invalid-value', {field: `rules.${index}.${field ? 'op' : 'field'}`});
    }
    const input = `rules.${index}.value`;
    const values = [value]
      .flat()
      .filter(Boolean)
      .map(text =>
        key === 'phones'
          ? phoneKey(readPhone(text, country) ?? text.replace(/[\s().-]/g, ''))
          : typedValue(field, text, input),
      );
    const [first = ''] = values;
    if (first === '') {
      throw new Refusal('required', {field: input});
    }
    return {field: key, op, value: op === 'in' ? values : first};
  });
}

const comparable = (value: Value) => (typeof value === 'string' ? fold(value) : value);

const tests: Record<Operator, (found: Value, wanted: Value) => boolean> = {
  eq: (found, wanted) => found === wanted,
  in: (found, wanted) => found === wanted,
  contains: (found, wanted) => String(found).includes(String(wanted)),
  gt: (found, wanted) => found > wanted,
  lt: (found, wanted) => found < wanted,
};

function valuesIn(contact: Contact, key: string, timeZone: string): Value[] {
  const field = builtInRuleFields.find(each => each.key === key);
  return field
    ? field.valuesOf(contact, timeZone)
    : [contact.customFields[key.slice(customPrefix.length)] ?? []].flat();
}

/** Case and accents are ignored. Of a list, one value is enough, and a missing value meets no rule. */
export const meetsRules = (contact: Contact, rules: readonly Rule[], timeZone: string) =>
  rules.every(({field, op, value}) => {
    const wanted = [value].flat().map(comparable);
    return valuesIn(contact, field, timeZone)
      .map(comparable)
      .some(found => wanted.some(each => tests[op](found, each)));
  });
