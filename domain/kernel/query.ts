import type {FieldOf} from './defineCollection';

interface Range<Value> {
  gt?: Value;
  gte?: Value;
  lt?: Value;
  lte?: Value;
}

type Condition<Value> = [Value] extends [readonly (infer Item)[] | undefined]
  ? {contains: Item} | {containsAny: readonly Item[]}
  : Value | {in: readonly Value[]} | Range<NonNullable<Value>>;

/** A bare value means equality. `in` and `containsAny` take at most `mostValuesPerFilter`. */
export type Where<Row> = {[Field in FieldOf<Row>]?: Condition<Row[Field]>};

/** A query as plain data, so that the app and the server describe reads the same way. */
export interface Query<Row> {
  where?: Where<Row>;
  /** A field, with a leading minus for descending order. */
  orderBy?: FieldOf<Row> | `-${FieldOf<Row>}`;
}

export const mostValuesPerFilter = 30;

const operators = {
  gt: '>',
  gte: '>=',
  lt: '<',
  lte: '<=',
  in: 'in',
  contains: 'array-contains',
  containsAny: 'array-contains-any',
} as const;

type Filter = [
  field: string,
  operator: '==' | (typeof operators)[keyof typeof operators],
  value: unknown,
];

export function filtersOf(where: object = {}): Filter[] {
  return Object.entries(where).flatMap(([field, condition]: [string, unknown]): Filter[] =>
    typeof condition === 'object' && condition !== null
      ? Object.entries(condition).map(([name, value]) => [
          field,
          operators[name as keyof typeof operators],
          value,
        ])
      : [[field, '==', condition]],
  );
}

export function orderOf(orderBy: string): [field: string, direction: 'asc' | 'desc'] {
  return orderBy.startsWith('-') ? [orderBy.slice(1), 'desc'] : [orderBy, 'asc'];
}

const listOf = (value: unknown): unknown[] => (Array.isArray(value) ? value : []);

const comparisons: Record<Filter[1], (found: never, wanted: never) => boolean> = {
  '==': (found, wanted) => found === wanted,
  '>': (found, wanted) => found > wanted,
  '>=': (found, wanted) => found >= wanted,
  '<': (found, wanted) => found < wanted,
  '<=': (found, wanted) => found <= wanted,
  in: (found, wanted) => listOf(wanted).includes(found),
  'array-contains': (found, wanted) => listOf(found).includes(wanted),
  'array-contains-any': (found, wanted) =>
    listOf(wanted).some(each => listOf(found).includes(each)),
};

/** Whether a record at hand meets a query's filters. A filter without a value is not set. */
export const matchesWhere = (row: object, where: object | undefined) =>
  filtersOf(where).every(
    ([field, operator, wanted]) =>
      wanted === undefined ||
      comparisons[operator](Reflect.get(row, field) as never, wanted as never),
  );
