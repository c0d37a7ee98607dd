export const unique = <Item>(items: Iterable<Item>): Item[] => [...new Set(items)];

export const isPresent = <Item>(item: Item | null | undefined | false): item is Item =>
  item !== null && item !== undefined && item !== false;

export const sum = (numbers: readonly number[]) => numbers.reduce((total, each) => total + each, 0);

export function chunked<Item>(items: readonly Item[], size: number): Item[][] {
  return Array.from({length: Math.ceil(items.length / size)}, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

export function groupBy<Item, Key>(items: Iterable<Item>, keyOf: (item: Item) => Key) {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

/** The list with the item added, or taken out if it was there. */
export const toggled = <Item>(items: readonly Item[], item: Item): Item[] =>
  items.includes(item) ? items.filter(each => each !== item) : [...items, item];
