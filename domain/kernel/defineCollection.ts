import type {Permission} from '../team/permissions';

export interface StoredRecord {
  id: string;
}

export type FieldOf<Row> = keyof Row & string;

/** Who may read a collection from the app. The security rules are generated from this. */
export type Readers<Field = string> =
  | 'nobody'
  | 'members'
  /** Members with any one of these permissions. */
  | readonly Permission[]
  /** The member whose uid is in this field, while they hold any permission that is named. */
  | {ownerField: Field; permission?: Permission};

/** One field of a composite index: `name` ascending, `-name` descending, `[]name` array-contains. */
export type IndexField<Field extends string> = Field | `-${Field}` | `[]${Field}`;

export interface CollectionDefinition<Row, Field extends string = FieldOf<Row>> {
  readers: Readers<Field>;
  /** Lives at the database's root, not under a workspace. Its records carry a `workspaceId`. */
  global?: true;
  /**
   * Lets a member write the document named after their uid, when it meets this rules expression
   * over `data`. Every other collection is written by the server alone.
   */
  ownerWrites?: string;
  /** `false` for collections that hold only bookkeeping. */
  audit:
    | false
    | {
        /** What a person would call this record. */
        label(row: Row): string;
        /** Fields whose changes are not audited. */
        bookkeeping?: readonly Field[];
        /** Fields whose changes are audited without their values. */
        withheld?: readonly Field[];
      };
  /** Fields that follow from the others, such as search keys. The store sets them on each write. */
  derive?(row: Row): Partial<Row>;
  /**
   * Its records have a `contactId`, and follow that contact when it is merged or deleted. With
   * `copiesName`, their `contactName` follows it too.
   */
  ofContact?: {copiesName?: boolean};
  /** Firestore deletes a record this long after it was written. */
  keepForDays?: number;
  indexes?: readonly (readonly IndexField<Field>[])[];
  /** Indexes for queries over this collection in every workspace at once. */
  groupIndexes?: readonly (readonly IndexField<Field>[])[];
  /** Fields without Firestore's automatic index: long texts, and values that only ever rise. */
  unindexed?: readonly Field[];
}

export interface Collection<
  Row,
  Derived extends keyof Row = never,
> extends CollectionDefinition<Row> {
  /** For the compiler only. */
  readonly types?: {row: Row; draft: Omit<Row, 'id' | Derived> & {id?: string}};
}

/** `Derived` names the fields that `derive` supplies, which a writer therefore leaves out. */
export function defineCollection<Row extends StoredRecord, Derived extends keyof Row = never>(
  definition: CollectionDefinition<Row>,
): Collection<Row, Derived> {
  return definition;
}
