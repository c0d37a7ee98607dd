/** Every collection in the database. The store, the app's reads, the rules and the indexes follow. */
import {auditCollections} from './audit/records';
import {channelCollections} from './channels/records';
import {contactCollections} from './contacts/records';
import {inboxCollections} from './inbox/records';
import type {CollectionDefinition, StoredRecord} from './kernel/defineCollection';
import {surveyCollections} from './surveys/records';
import {systemCollections} from './system/records';
import {teamCollections} from './team/records';
import {workspaceCollections} from './workspace/records';

const collections = {
  ...workspaceCollections,
  ...teamCollections,
  ...auditCollections,
  ...systemCollections,
  ...channelCollections,
  ...contactCollections,
  ...inboxCollections,
  ...surveyCollections,
};

type Types = {[Name in keyof typeof collections]: NonNullable<(typeof collections)[Name]['types']>};

export type CollectionName = keyof Types;
export type RowOf<Name extends CollectionName> = Types[Name]['row'];
/** A record as a writer supplies it: without derived fields, and with an id only if it has one. */
export type DraftOf<Name extends CollectionName> = Types[Name]['draft'];

export const collectionNames = Object.keys(collections) as CollectionName[];

export const definitionOf = (name: CollectionName): CollectionDefinition<StoredRecord, string> =>
  collections[name];

export const collectionPath = (name: CollectionName, workspaceId: string) =>
  definitionOf(name).global ? name : `workspaces/${workspaceId}/${name}`;
