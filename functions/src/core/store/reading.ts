import type {CollectionName, RowOf} from '@domain/collections';
import type {Query} from '@domain/kernel/query';
import type {Store} from './Store';
import type {Scope, Unit} from './Unit';

/** Walks a collection of any size while holding only one page of it. */
export async function* pagesOf<Name extends CollectionName>(
  scope: Scope,
  name: Name,
  query: Query<RowOf<Name>> = {},
  limit = 500,
): AsyncGenerator<RowOf<Name>[]> {
  let after: RowOf<Name> | undefined;
  do {
    const rows: RowOf<Name>[] = await scope.batch(({store}) =>
      store[name].find({...query, limit, after}),
    );
    if (rows.length > 0) {
      yield rows;
    }
    after = rows[limit - 1];
  } while (after);
}

/** Makes a query run once for a unit of work, however many changes a reaction is shown. */
export function oncePerUnit<Result>(read: (unit: Unit) => Promise<Result>) {
  const results = new WeakMap<Store, Promise<Result>>();
  return (unit: Unit) => {
    const result = results.get(unit.store) ?? read(unit);
    results.set(unit.store, result);
    return result;
  };
}
