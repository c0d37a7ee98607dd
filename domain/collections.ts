/** Every collection in the database. The store, the app's reads, the rules and the indexes follow. */
import {agendaCollections} from './agenda/records';
import {assistantCollections} from './assistant/records';
import {auditCollections} from './audit/records';
import {campaignCollections} from './campaigns/records';
import {catalogueCollections} from './catalogue/records';
import {channelCollections} from './channels/records';
import {contactCollections} from './contacts/records';
import {dealCollections} from './deals/records';
import {fileCollections} from './files/records';
import {importCollections} from './imports/records';
import {inboxCollections} from './inbox/records';
import {inventoryCollections} from './inventory/records';
import type {CollectionDefinition, StoredRecord} from './kernel/defineCollection';
import {knowledgeCollections} from './knowledge/records';
import {mailCollections} from './mail/records';
import {notificationCollections} from './notifications/records';
import {prospectCollections} from './prospects/records';
import {quoteCollections} from './quotes/records';
import {reportCollections} from './reports/records';
import {segmentCollections} from './segments/records';
import {sellingCollections} from './selling/records';
import {surveyCollections} from './surveys/records';
import {systemCollections} from './system/records';
import {teamCollections} from './team/records';
import {templateCollections} from './templates/records';
import {ticketCollections} from './tickets/records';
import {webhookCollections} from './webhooks/records';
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
  ...fileCollections,
  ...mailCollections,
  ...notificationCollections,
  ...segmentCollections,
  ...importCollections,
  ...prospectCollections,
  ...catalogueCollections,
  ...inventoryCollections,
  ...dealCollections,
  ...quoteCollections,
  ...templateCollections,
  ...campaignCollections,
  ...agendaCollections,
  ...ticketCollections,
  ...knowledgeCollections,
  ...assistantCollections,
  ...reportCollections,
  ...sellingCollections,
  ...webhookCollections,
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

/** True for a workspace collection that members read by role: not server-only, not owner-only. */
export function isSharedCollection(name: CollectionName): boolean {
  const {global, readers} = definitionOf(name);
  return !global && (readers === 'members' || Array.isArray(readers));
}
