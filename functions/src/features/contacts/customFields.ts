import * as commands from '@domain/contacts/commands';
import {columnKeyOf, customMark, newFieldKey} from '@domain/contacts/csv/columns';
import {fieldIdFor, type CustomField} from '@domain/contacts/customFields';
import {longestFieldName, mostCustomFields} from '@domain/contacts/limits';
import type {Mapping} from '@domain/csv/columns';
import {Refusal} from '@domain/kernel/Refusal';
import {fold} from '@domain/search/searchKeys';
import {handle} from '@server/core/commands/handle';
import {enqueue} from '@server/core/jobs/defineJob';
import type {Unit} from '@server/core/store/Unit';
import {contactSweep} from './contactSweep';

const fieldNamed = (fields: readonly CustomField[], name: string) =>
  fields.find(field => fold(field.name) === fold(name));

function createField(
  {store}: Unit,
  existing: readonly CustomField[],
  field: Omit<CustomField, 'id'>,
) {
  if (existing.length >= mostCustomFields) {
    throw new Refusal('too-many-fields', {values: {limit: mostCustomFields}});
  }
  return store.contactFields.create({...field, id: fieldIdFor(field.name, existing)});
}

/** The field with this name, which is made as a text field if there is none. */
export const ensureField = (unit: Unit, existing: readonly CustomField[], name: string) =>
  fieldNamed(existing, name) ?? createField(unit, existing, {name, type: 'text', choices: []});

/** Gives each column that was mapped to a new field a real one. */
export async function createMappedFields(
  unit: Unit,
  headers: readonly string[],
  mapping: Mapping,
): Promise<Mapping> {
  const fields = new Set(
    mapping.includes(newFieldKey) ? await unit.store.contactFields.find() : [],
  );
  return mapping.map((key, index) => {
    if (key !== newFieldKey) {
      return key;
    }
    const name =
      headers[index]?.replace(customMark, '').slice(0, longestFieldName) || `#${index + 1}`;
    const field = ensureField(unit, [...fields], name);
    fields.add(field);
    return columnKeyOf(field);
  });
}

export const saveCustomField = handle(
  commands.saveCustomField,
  async (unit, {fieldId, name, type, choices}) => {
    const {contactFields} = unit.store;
    const fields = await contactFields.find();
    if (
      fieldNamed(
        fields.filter(({id}) => id !== fieldId),
        name,
      )
    ) {
      throw new Refusal('field-name-taken', {field: 'name'});
    }
    const existing = fieldId ? await contactFields.require(fieldId) : null;
    const details = {name, choices: (existing?.type ?? type) === 'choice' ? choices : []};
    const {id} = existing
      ? contactFields.update(existing, details)
      : createField(unit, fields, {...details, type});
    return {fieldId: id};
  },
);

export const clearFieldJob = contactSweep<string>({
  kind: 'contacts.clearField',
  isWanted: async ({store}, fieldId) => !(await store.contactFields.get(fieldId)),
  visit({store}, contact, fieldId) {
    const {[fieldId]: cleared, ...customFields} = contact.customFields;
    if (cleared !== undefined) {
      store.contacts.update(contact, {customFields});
    }
  },
});

export const deleteCustomField = handle(commands.deleteCustomField, async (unit, {fieldId}) => {
  const {contactFields} = unit.store;
  contactFields.remove(await contactFields.require(fieldId));
  enqueue(unit, clearFieldJob, {subject: fieldId});
});
