import {matchesWhere, orderOf} from '@domain/kernel/query';

/** Stands in for the live cache, answering every query from saved documents by their paths. */
export function savedListeners(documents: Record<string, object>) {
  const sources = new Map();
  const rowsAt = isWanted =>
    Object.entries(documents)
      .filter(([path]) => isWanted(path.replace(/\/[^/]+$/, '')))
      .map(([path, data]) => ({...data, id: path.split('/').pop()}));

  function sourceOf(address, findRows) {
    const key = JSON.stringify(address);
    if (!sources.has(key)) {
      const state = {status: 'ready', rows: findRows(), isCached: false, hasMore: false};
      sources.set(key, {
        getState: () => state,
        subscribe: () => () => {},
        retry() {},
        loadMore() {},
      });
    }
    return sources.get(key);
  }

  function select({path, everywhere, where, orderBy = 'id', pageSize}) {
    const [field, direction] = orderOf(orderBy);
    const rows = rowsAt(each => (everywhere ? each.endsWith(`/${path}`) : each === path))
      .filter(row => matchesWhere(row, where))
      .sort((a, b) => (a[field] < b[field] ? -1 : 1));
    return (direction === 'desc' ? rows.reverse() : rows).slice(0, pageSize);
  }

  return {
    list: (_uid, address) => sourceOf(address, () => select(address)),
    record: (_uid, path, id) => sourceOf([path, id], () => select({path, where: {id}})),
    cachedRows: path => select({path}),
    keepOnly() {},
  };
}
