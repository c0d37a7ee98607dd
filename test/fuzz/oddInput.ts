/** Input that nobody should send: malformed, oversized, or both. */
import {createContext, runInContext} from 'node:vm';
import fc from 'fast-check';
import {Refusal} from '@domain/kernel/Refusal';
import {listNodes, replaceNode} from './jsonPaths';

const troublesome = [
  '',
  ' ',
  '\n',
  '\r',
  '\t',
  '\0',
  '\ud83d',
  '\udc00',
  '😀',
  '\u202e',
  '\ufeff',
  '\u0301',
  '٣',
  '漢',
  '"',
  "'",
  '\\',
  '/',
  '..',
  '%',
  '$&',
  '<script>',
  '__proto__',
  'constructor',
  '0',
  '-1',
  '1e999',
  'NaN',
];

/** Short text made of a parser's own vocabulary and of what tends to break one. */
export const oddText = (vocabulary: string[] = troublesome) =>
  fc
    .array(
      fc.oneof(
        {arbitrary: fc.constantFrom(...vocabulary), weight: 6},
        fc.constantFrom(...troublesome),
        fc.string({unit: 'binary', maxLength: 3}),
      ),
      {maxLength: 10},
    )
    .map(pieces => pieces.join(''));

export const filledWith = (piece: string, length: number) =>
  piece.repeat(Math.floor(length / (piece.length || 1)));

/** One or two pieces over and over, which is what makes a pattern backtrack. */
export const longText = (vocabulary: string[], length: number) => {
  const piece = fc.constantFrom(' ', ...vocabulary);
  return fc
    .tuple(piece, fc.array(piece, {minLength: 1, maxLength: 2}), piece)
    .map(([first, repeated, last]) => first + filledWith(repeated.join(''), length) + last);
};

/** A replacement for a JSON value. It prints as its name, since the value may be megabytes. */
const replacement = (name: string, of: (original: unknown) => unknown) => ({
  name,
  of,
  [fc.toStringMethod]: () => name,
});
const fixed = (values: unknown[]) =>
  values.map(value => replacement(fc.stringify(value), () => value));

const ofSameType = {
  string: fc.constantFrom(
    ...fixed([
      ...troublesome,
      '9'.repeat(15),
      'https://',
      'https://example.com/%',
      'data:text/html,x',
    ]),
    replacement('half a character after it', text => `${text}\ud83d`),
    replacement('500 wide characters', () => '漢'.repeat(510)),
    replacement('100 kB longer', text => text + 'x'.repeat(100_000)),
    replacement('larger than a document', text => text + 'x'.repeat(1_100_000)),
  ),
  number: fc.constantFrom(
    ...fixed([0, -1, 0.5, 1e13, -1e15, Number.MAX_SAFE_INTEGER, 1e308, -1e308]),
  ),
};

const ofAnyType = fc.constantFrom(
  ...fixed([
    undefined,
    null,
    true,
    7,
    'seven',
    [],
    [null],
    [[]],
    {},
    {toString: 1, valueOf: 1},
    JSON.parse('{"__proto__": {"text": 1}}'),
  ]),
  replacement('twice, in a list', value => [value, value].flat()),
  replacement('nested 500 deep', value =>
    Array.from({length: 500}).reduce(inner => [inner], value),
  ),
);

/** An arbitrary for a mutation of one node of `body`, which `mutated` applies. */
export const mutationOf = (body: unknown) =>
  fc.noBias(
    fc
      .constantFrom(...listNodes(body))
      .chain(({path, value}) =>
        fc
          .oneof({arbitrary: ofSameType[typeof value] ?? ofAnyType, weight: 4}, ofAnyType)
          .map(change => ({path, change})),
      ),
  );

export const mutated = (body: unknown, {path, change}) => replaceNode(body, path, change.of);

/** Far beyond what any input needs on a busy machine. Jest's own timeout cannot stop a busy loop. */
const hangsAfter = 20_000;
const watched = createContext();

export const withoutHanging = <Result>(work: () => Result): Result =>
  runInContext('work()', Object.assign(watched, {work}), {timeout: hangsAfter});

/** What the parser gives, or undefined for a refusal. Any other throw fails the test. */
export function readOrRefuse<Result>(parse: () => Result): Result | undefined {
  try {
    return parse();
  } catch (error) {
    if (error instanceof Refusal) {
      return undefined;
    }
    throw error;
  }
}
