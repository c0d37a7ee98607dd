import {collectionNames, definitionOf, type CollectionName} from '@domain/collections';

function indexField(field: string) {
  if (field.startsWith('[]')) {
    return {fieldPath: field.slice(2), arrayConfig: 'CONTAINS'};
  }
  return field.startsWith('-')
    ? {fieldPath: field.slice(1), order: 'DESCENDING'}
    : {fieldPath: field, order: 'ASCENDING'};
}

function compositesOf(collectionGroup: CollectionName) {
  const {indexes = [], groupIndexes = []} = definitionOf(collectionGroup);
  const inScope = (queryScope: string) => (fields: readonly string[]) => ({
    collectionGroup,
    queryScope,
    fields: fields.map(indexField),
  });
  return [...indexes.map(inScope('COLLECTION')), ...groupIndexes.map(inScope('COLLECTION_GROUP'))];
}

function overridesOf(collectionGroup: CollectionName) {
  const {unindexed = [], keepForDays} = definitionOf(collectionGroup);
  return [
    ...unindexed.map(fieldPath => ({collectionGroup, fieldPath, indexes: []})),
    ...(keepForDays ? [{collectionGroup, fieldPath: 'purgeAt', ttl: true, indexes: []}] : []),
  ];
}

const sortedNames = [...collectionNames].sort();

export const indexConfiguration = () => ({
  indexes: sortedNames.flatMap(compositesOf),
  fieldOverrides: sortedNames.flatMap(overridesOf),
});

/** One index to a line, so that a change shows as one line. */
export function indexFile(): string {
  const sections = Object.entries(indexConfiguration()).map(
    ([name, items]) =>
      `  "${name}": [\n${items.map(item => `    ${JSON.stringify(item)}`).join(',\n')}\n  ]`,
  );
  return `{\n${sections.join(',\n')}\n}\n`;
}
