import isEqual from 'fast-deep-equal';
import {filledIn} from '@domain/contacts/details';
import {prospectImport} from '@domain/prospects/commands';
import {prospectFormat, prospectKey, type ProspectItem} from '@domain/prospects/prospectFormat';
import {stableId} from '@server/core/store/stableId';
import type {Unit} from '@server/core/store/Unit';
import {createMappedFields} from '../contacts/customFields';
import {importFlow} from '../imports/importFlow';
import type {Stored} from '../imports/ImportKind';
import {loadGazetteer} from './gazetteer';

async function storeProspect({store: {prospects}}: Unit, item: ProspectItem): Promise<Stored> {
  const id = stableId('prospect', prospectKey(item));
  const {row, ...details} = item;
  const known = await prospects.get(id);
  if (!known) {
    prospects.create({...details, id});
    return {outcome: 'added'};
  }
  const {lat, lng, category, website} = known;
  const updated = prospects.update(known, {
    ...filledIn(known, item),
    lat,
    lng,
    category: category || item.category,
    website: website || item.website,
  });
  return {outcome: isEqual(updated, known) ? 'unchanged' : 'updated'};
}

export const importProspects = importFlow<ProspectItem>({
  definition: prospectImport,
  format: async ({store, workspace: {country}}) =>
    prospectFormat({
      country,
      fields: await store.contactFields.find(),
      gazetteer: await loadGazetteer(),
    }),
  onStart: createMappedFields,
  prepare: async () => (unit, items) => Promise.all(items.map(item => storeProspect(unit, item))),
});
