import isEqual from 'fast-deep-equal';
import {FieldPath, type Query as FirestoreQuery} from 'firebase-admin/firestore';
import {collectionPath, definitionOf, type CollectionName} from '@domain/collections';
import type {StoredRecord} from '@domain/kernel/defineCollection';
import {isPresent, unique} from '@domain/kernel/lists';
import {newId} from '@domain/kernel/newId';
import {filtersOf, orderOf, type Query, type Where} from '@domain/kernel/query';
import {Refusal} from '@domain/kernel/Refusal';
import type {Amounts, Ledger} from './Ledger';

export interface PageQuery<Row> extends Query<Row> {
  limit?: number;
  /** The last row of the page before: its id, and the field that the query is ordered by. */
  after?: (Partial<Row> & StoredRecord) | null;
}

/**
 * One collection within a unit of work. Writes are held until the unit commits. Reads by id see
 * them; queries select by what is committed, and return those records as the unit has left them.
 */
export class Table<Row extends StoredRecord, Draft extends {id?: string}> {
  constructor(
    private readonly name: CollectionName,
    private readonly ledger: Ledger,
  ) {}

  async get(id: string): Promise<Row | null> {
    return (await this.ledger.load(this.name, id)).after as Row | null;
  }

  /** `field` is the input that named the record, so that the refusal shows beside it. */
  async require(id: string, field?: string): Promise<Row> {
    const row = await this.get(id);
    if (!row) {
      throw new Refusal('not-found', {field});
    }
    return row;
  }

  /** Those that exist. */
  async getMany(ids: readonly string[]): Promise<Row[]> {
    const rows: (Row | null)[] = await Promise.all(unique(ids).map(id => this.get(id)));
    return rows.filter(isPresent);
  }

  async find(query: PageQuery<Row> = {}): Promise<Row[]> {
    const entries = await this.ledger.run(this.name, this.toFirestore(query));
    return entries.map(entry => entry.after as Row | null).filter(isPresent);
  }

  async first(query: Query<Row>): Promise<Row | null> {
    return (await this.find({...query, limit: 1}))[0] ?? null;
  }

  /** Only the ids, for records too large to fetch just to delete them. */
  ids(query: PageQuery<Row>): Promise<string[]> {
    return this.ledger.ids(this.toFirestore(query));
  }

  async exists(where: Where<Row>): Promise<boolean> {
    return (await this.first({where})) !== null;
  }

  count(where: Where<Row> = {}): Promise<number> {
    return this.ledger.count(this.toFirestore({where}));
  }

  /** The commit conflicts, and the unit runs again, if someone else creates this id first. */
  create(draft: Draft): Row {
    const row = this.complete({...draft, id: draft.id ?? newId()});
    const entry = this.ledger.entryFor(this.name, row.id, null);
    if (entry.after) {
      throw new Error(`${entry.path} already exists`);
    }
    entry.after = row;
    return row;
  }

  /** Applies the patch on top of any earlier change in this unit, and returns the result. */
  update(row: Row, patch: Partial<Omit<Row, 'id'>>): Row {
    const entry = this.ledger.entryFor(this.name, row.id, row);
    if (!entry.after) {
      throw new Error(`${entry.path} was removed`);
    }
    const updated = this.complete({...entry.after, ...patch, id: row.id});
    // A patch that changes nothing wakes no reaction.
    if (!isEqual(updated, entry.after)) {
      entry.after = updated;
    }
    return updated;
  }

  /** Creates the record, or updates the one that was found. */
  put(existing: Row | null, draft: Draft): Row {
    return existing ? this.update(existing, {...existing, ...draft}) : this.create(draft);
  }

  /** Refuses when the collection already holds as many records as it may. */
  async requireRoom(limit: number): Promise<void> {
    if ((await this.count()) >= limit) {
      throw new Refusal('too-many', {values: {limit}});
    }
  }

  remove(row: Row): void {
    this.ledger.entryFor(this.name, row.id, row).after = null;
  }

  /** For bookkeeping: writes without reading, whatever is there. */
  overwrite(draft: Draft & StoredRecord): void {
    this.writeBlind(draft.id, this.complete(draft));
  }

  /** For bookkeeping: deletes without reading, whether or not it is there. */
  discard(id: string): void {
    this.writeBlind(id, null);
  }

  /** For bookkeeping: adds to numbers without reading, so that writers never conflict. */
  increment(id: string, amounts: Amounts, fields: Partial<Row> = {}): void {
    this.requireUnaudited();
    const path = this.ledger.pathOf(this.name, id);
    const earlier = this.ledger.increments.get(path);
    this.ledger.increments.set(path, {
      collection: this.name,
      path,
      amounts: added(earlier?.amounts ?? {}, amounts),
      fields: {...earlier?.fields, ...fields},
    });
  }

  private writeBlind(id: string, after: Row | null) {
    this.requireUnaudited();
    Object.assign(this.ledger.entryFor(this.name, id, null), {after, blind: true});
  }

  private requireUnaudited() {
    if (definitionOf(this.name).audit) {
      throw new Error(`${this.name} is audited, so its records must be read before they change`);
    }
  }

  private complete(row: StoredRecord): Row {
    return {...row, ...definitionOf(this.name).derive?.(row)} as Row;
  }

  private toFirestore({where, orderBy, limit, after}: PageQuery<Row>): FirestoreQuery {
    const {services, workspaceId} = this.ledger;
    let query: FirestoreQuery = services.firestore.collection(
      collectionPath(this.name, workspaceId),
    );
    for (const filter of filtersOf(where)) {
      query = query.where(...filter);
    }
    const [field, direction] = orderBy ? orderOf(orderBy) : [];
    if (field) {
      query = query.orderBy(field, direction);
    }
    if (after) {
      const position = field ? [after[field as keyof Row]] : [];
      query = query.orderBy(FieldPath.documentId(), direction).startAfter(...position, after.id);
    }
    return limit === undefined ? query : query.limit(limit);
  }
}

function added(total: Amounts, more: Amounts): Amounts {
  for (const [field, amount] of Object.entries(more)) {
    const soFar = total[field];
    total[field] =
      typeof amount === 'number'
        ? Number(soFar ?? 0) + amount
        : added(typeof soFar === 'object' ? soFar : {}, amount);
  }
  return total;
}
