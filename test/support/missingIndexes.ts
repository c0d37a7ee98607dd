import {indexConfiguration} from '../../scripts/firestore/indexes';

const spell = ({fieldPath, order}) =>
  order ? `${order === 'DESCENDING' ? '-' : ''}${fieldPath}` : `[]${fieldPath}`;

/** Firestore joins indexes that end in the same order and between them hold every filtered field. */
function isServedBy(needed: string[], declared: string[][]) {
  const usable = declared.filter(
    index => index.at(-1) === needed.at(-1) && index.every(field => needed.includes(field)),
  );
  return needed.every(field => usable.some(index => index.includes(field)));
}

/** The emulator runs any query, but lists the composite indexes that production would ask for. */
export async function missingIndexes(projectId: string): Promise<string[]> {
  const project = `projects/${projectId}`;
  const response = await fetch(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  if (!response.ok) {
    throw new Error(`The emulator did not report its index usage: ${response.status}`);
  }
  const {reports = []} = await response.json();
  return reports.flatMap(({index}) => {
    const collection = /collectionGroups\/([^/]+)/.exec(index.name)![1];
    const needed = index.fields.filter(({fieldPath}) => fieldPath !== '__name__').map(spell);
    const declared = indexConfiguration()
      .indexes.filter(
        each => each.collectionGroup === collection && each.queryScope === index.queryScope,
      )
      .map(each => each.fields.map(spell));
    return isServedBy(needed, declared) ? [] : `${collection}: [${needed.join(', ')}]`;
  });
}
