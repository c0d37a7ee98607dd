import isEqual from 'fast-deep-equal';
import {
  FieldValue,
  type DocumentData,
  type DocumentReference,
  type Precondition,
  type SetOptions,
} from 'firebase-admin/firestore';
import {definitionOf, type CollectionName} from '@domain/collections';
import type {Instant} from '@domain/kernel/fields';
import {unique} from '@domain/kernel/lists';
import {days} from '@domain/time/durations';
import type {Amounts, Entry, Ledger} from './Ledger';

/** What a transaction and a write batch have in common. */
interface Writer {
  create(ref: DocumentReference, data: DocumentData): unknown;
  set(ref: DocumentReference, data: DocumentData, options: SetOptions): unknown;
  update(ref: DocumentReference, data: DocumentData, precondition: Precondition): unknown;
  delete(ref: DocumentReference, precondition?: Precondition): unknown;
}

/** Hands the ledger's changes to Firestore, and says how many documents they touch. */
export function flush(ledger: Ledger, writer: Writer, now: Instant): number {
  const {firestore} = ledger.services;
  let written = 0;
  for (const entry of ledger.entries.values()) {
    if (entry.blind || entry.before !== entry.after) {
      written += Number(writeEntry(writer, firestore.doc(entry.path), entry, now));
    }
  }
  for (const {collection, path, amounts, fields} of ledger.increments.values()) {
    writer.set(
      firestore.doc(path),
      {...fields, ...asIncrements(amounts), ...expiry(collection, now)},
      {merge: true},
    );
  }
  return written + ledger.increments.size;
}

function writeEntry(writer: Writer, ref: DocumentReference, entry: Entry, now: Instant): boolean {
  const {collection, before, after, updateTime, blind} = entry;
  const unchangedSinceRead = updateTime ? {lastUpdateTime: updateTime} : {exists: true};
  if (!after) {
    writer.delete(ref, blind ? undefined : unchangedSinceRead);
  } else if (blind) {
    writer.set(ref, {...after, ...expiry(collection, now)}, {merge: false});
  } else if (!before) {
    writer.create(ref, {...after, ...expiry(collection, now)});
  } else {
    const patch = changedFields(before, after);
    if (Object.keys(patch).length === 0) {
      return false;
    }
    writer.update(ref, {...patch, ...expiry(collection, now)}, unchangedSinceRead);
  }
  return true;
}

function changedFields(before: DocumentData, after: DocumentData): DocumentData {
  return Object.fromEntries(
    unique([...Object.keys(before), ...Object.keys(after)])
      .filter(field => !isEqual(before[field], after[field]))
      .map(field => [field, after[field] === undefined ? FieldValue.delete() : after[field]]),
  );
}

function asIncrements(amounts: Amounts): DocumentData {
  return Object.fromEntries(
    Object.entries(amounts).map(([field, amount]) => [
      field,
      typeof amount === 'number' ? FieldValue.increment(amount) : asIncrements(amount),
    ]),
  );
}

/** Firestore's time-to-live policy reads `purgeAt`, which must be a timestamp. */
function expiry(collection: CollectionName, now: Instant) {
  const {keepForDays} = definitionOf(collection);
  return keepForDays ? {purgeAt: new Date(now + days(keepForDays))} : {};
}
