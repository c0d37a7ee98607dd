/** What a field holds, told from its name, so that the audit log can word any record. */
import {collectionNames, type CollectionName} from '../collections';

export const holdsMember = (field: string) => /(^uid|Uids?|^ownerId)$/.test(field);

export const holdsInstant = (field: string) => /(At|Until|^at|^start|^end|^until)$/.test(field);

/** `stageId` names one of the `stages`. */
export function referencedCollection(field: string): CollectionName | undefined {
  const plural = /^(from|to)Wh$/.test(field)
    ? 'warehouses'
    : /Ids?$/.test(field) && field.replace(/Ids?$/, 's');
  return collectionNames.find(name => name === plural);
}
