import fc from 'fast-check';
import {listNodes, replaceNode} from '@test/fuzz/jsonPaths';

const nested = (depth: number, open: string, close: string) =>
  JSON.parse(`${open.repeat(depth)}1${close.repeat(depth)}`);

const awkwardKeys = ['__proto__', 'constructor', 'toString', '__name__', 'a.b', 'a/b', ''];
const awkwardTexts = [
  ...awkwardKeys,
  'NoSuchRecord12345678',
  '\ud83d',
  'a\udc00b',
  '\0',
  '..',
  '`',
  '😀',
  '{{x}}',
  '0000-00-00',
  '9999-12-31',
  '0001-01-01T00:00',
  '9999-12-31T23:59',
  '1e999',
  '-1',
];
/** Near the usual limits: one grows when it is normalised, and a cut splits the other's emoji. */
const longTexts = [40, 120, 500, 2000].flatMap(length => [
  '한'.repeat(length),
  `a${'😀'.repeat(length / 2 - 1)}`,
]);
const awkwardNumbers = [0, -1, 0.5, 99_999, 2 ** 31, Number.MAX_SAFE_INTEGER, Number.MAX_VALUE];
const wrongTypes = [undefined, null, true, 7, 'text', [], {}, [[]], [null]];
const oversized = [
  'x'.repeat(1_100_000),
  Array(20_000).fill('x'),
  nested(2000, '[', ']'),
  nested(2000, '{"a":', '}'),
];

/** Values of the same type, which are the ones that get past a schema. */
function lookalikesOf(value): unknown[] {
  if (Array.isArray(value)) {
    return [[], [...value, ...value], Array(5000).fill(value[0])];
  }
  if (value === null || typeof value === 'string') {
    return [...awkwardTexts, `${value}\ud83d`, ...longTexts];
  }
  return typeof value === 'object'
    ? awkwardKeys.flatMap(key => [
        {...value, [key]: 'text'},
        {...value, [key]: {isPolluted: true}},
      ])
    : awkwardNumbers;
}

/** Returns every single-node mutation of `input`, shuffled by the global seed and `turn`. */
export function mutationsOf(input: unknown, turn: number) {
  const all = listNodes(input).flatMap(({path, value}) =>
    [...lookalikesOf(value), ...wrongTypes, ...oversized].map(replacement => ({
      path: path.join('.'),
      replacement,
      input: replaceNode(input, path, () => replacement),
    })),
  );
  const seed = fc.readConfigureGlobal().seed! + 7919 * turn;
  return fc.sample(fc.shuffledSubarray(all, {minLength: all.length}), {numRuns: 1, seed})[0];
}
