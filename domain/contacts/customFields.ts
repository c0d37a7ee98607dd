import {Refusal} from '../kernel/Refusal';
import {readingsOf} from '../money/decimal';
import {fold} from '../search/searchKeys';
import {isLocalDate} from '../time/zonedTime';
import type {Formats} from '../workspace/formats';

export const fieldTypes = ['text', 'number', 'date', 'choice'] as const;
export type FieldType = (typeof fieldTypes)[number];

export interface CustomField {
  /** Its key in a contact's `customFields`, and its variable in templates. A rename keeps it. */
  id: string;
  name: string;
  type: FieldType;
  choices: string[];
}

/** The variables that templates have beside the custom fields. */
export const builtInVariables = [
  'first_name',
  'name',
  'company',
  'business',
  'service',
  'date',
  'time',
  'product',
] as const;

/** `constructor` is the one lower-case key that every object inherits. */
const reservedIds = [...builtInVariables, 'constructor'];

/** `Talla de poncho` becomes `talla_de_poncho`, with a numeric suffix if that is in `usedIds`. */
export function createFieldId(name: string, usedIds: readonly string[]): string {
  const base = (fold(name).match(/[a-z][a-z0-9]*/g) ?? ['field']).join('_');
  const unavailableIds = [...reservedIds, ...usedIds];
  let id = base;
  for (let suffix = 2; unavailableIds.includes(id); suffix++) {
    id = `${base}_${suffix}`;
  }
  return id;
}

export const choiceNamed = ({choices}: Pick<CustomField, 'choices'>, text: string) =>
  choices.find(choice => fold(choice) === fold(text));

/** What someone typed, as a value of this type. `input` is where a refusal shows. */
export function typedValue(
  field: Pick<CustomField, 'type' | 'choices'>,
  text: string,
  input: string,
): string | number {
  switch (field.type) {
    case 'text':
      return text;
    case 'number': {
      const [reading, other] = readingsOf(text);
      if (!reading || other) {
        throw new Refusal(other ? 'ambiguous-number' : 'not-a-number', {
          field: input,
          values: {text},
        });
      }
      return Number(reading);
    }
    case 'date':
      if (!isLocalDate(text)) {
        throw new Refusal('invalid-date', {field: input});
      }
      return text;
    case 'choice': {
      const choice = choiceNamed(field, text);
      if (!choice) {
        throw new Refusal('invalid-value', {field: input});
      }
      return choice;
    }
  }
}

export function formatCustomValue(
  value: string | number | undefined,
  type: FieldType,
  formats: Pick<Formats, 'date' | 'number'>,
): string {
  if (typeof value === 'number') {
    // `formats.number` rounds to two decimals, which would misstate a value such as 0.125.
    const decimalMark = formats.number(0.5).charAt(1);
    return Number(value.toFixed(2)) === value
      ? formats.number(value)
      : String(value).replace('.', decimalMark);
  }
  return value && type === 'date' ? formats.date(value) : (value ?? '');
}
