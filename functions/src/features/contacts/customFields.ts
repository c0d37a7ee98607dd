import * as commands from '@domain/contacts/commands';
import {columnKeyOf, customMark, newFieldColumns} from '@domain/contacts/csv/columns';
import {createFieldId, type CustomField, type FieldType} from '@domain/contacts/customFields';
import {longestFieldName, mostCustomFields} from '@domain/contacts/limits';
import type {Mapping} from '@domain/csv/columns';
import {Refusal} from '@domain/kernel/Refusal';
import {fold} from '@domain/search/searchKeys';
import {handle} from '@server/core/commands/handle';
import {enqueue} from '@server/core/jobs/defineJob';
import type {Unit} from '@server/core/store/Unit';
import {setInUse} from '@server/core/store/workspaceUses';
import {contactSweep} from './contactSweep';

const fieldNamed = (fields: readonly CustomField[], name: string) =>
  fields.find(field => fold(field.name) === fold(name));

/**
 * Prefixes a deleted field's id in `workspace.uses` until its values are cleared. A new field that
 * took the id before then would inherit them, whatever their type.
 */
const clearingPrefix = 'clearing-field:';

function createField(
  {store, workspace}: Unit,
  existing: readonly CustomField[],
  field: Omit<CustomField, 'id'>,
) {
  if (existing.length >= mostCustomFields) {
    throw new Refusal('too-many-fields', {values: {limit: mostCustomFields}});
  }
  const clearingIds = workspace.uses
    .filter(entry => entry.startsWith(clearingPrefix))
    .map(entry => entry.slice(clearingPrefix.length));
  const usedIds = [...existing.map(({id}) => id), ...clearingIds];
  return store.contactFields.create({...field, id: createFieldId(field.name, usedIds)});
}

/** Returns the field named `name`, and creates it with `type` if there is none. */
export const ensureField = (
  unit: Unit,
  existing: readonly CustomField[],
  name: string,
  type: FieldType,
) => fieldNamed(existing, name) ?? createField(unit, existing, {name, type, choices: []});

/** Creates a field for each column that is mapped to a new one, and returns the final mapping. */
export async function createMappedFields(
  unit: Unit,
  headers: readonly string[],
  mapping: Mapping,
): Promise<Mapping> {
  const fields = new Set(await unit.store.contactFields.find());
  const names = headers.map(header => header.replace(customMark, '').slice(0, longestFieldName));
  return mapping.map((key, index) => {
    const type = newFieldColumns.find(column => column.key === key)?.type;
    if (!type) {
      return key;
    }
    const field = ensureField(unit, [...fields], getUniqueName(names, index), type);
    fields.add(field);
    return columnKeyOf(field);
  });
}

/** An empty or repeated name gets its column number, so that no two columns share a field. */
function getUniqueName(names: readonly string[], index: number): string {
  const name = names[index] ?? '';
  const isUsable = name !== '' && names.map(fold).indexOf(fold(name)) === index;
  const suffix = ` #${index + 1}`;
  return isUsable ? name : (name.slice(0, longestFieldName - suffix.length) + suffix).trim();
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
  finish: (unit, fieldId) => setInUse(unit, clearingPrefix + fieldId, false),
});

export const deleteCustomField = handle(commands.deleteCustomField, async (unit, {fieldId}) => {
  const {contactFields} = unit.store;
  const [field] = await Promise.all([
    contactFields.require(fieldId),
    setInUse(unit, clearingPrefix + fieldId, true),
  ]);
  contactFields.remove(field);
  enqueue(unit, clearFieldJob, {subject: fieldId});
});
