/** Returns `value` and every value nested in it, each with its key path. */
export function listNodes(value: unknown, path: string[] = []): {path: string[]; value: unknown}[] {
  const entries = value && typeof value === 'object' ? Object.entries(value) : [];
  return [{path, value}, ...entries.flatMap(([key, child]) => listNodes(child, [...path, key]))];
}

/** Returns a copy of `value` in which the node at the key path is `replace(node)`. */
export function replaceNode(value, [key, ...rest]: string[], replace: (node: unknown) => unknown) {
  if (key === undefined) {
    return replace(value);
  }
  const child = replaceNode(value[key], rest, replace);
  return Array.isArray(value) ? value.with(Number(key), child) : {...value, [key]: child};
}
