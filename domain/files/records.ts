import {defineCollection} from '../kernel/defineCollection';
import type {Instant} from '../kernel/fields';
import type {Permission} from '../team/permissions';

export const megabytes = (count: number) => count * 1024 * 1024;

export interface FilePurposeRules {
  /** Who may upload one. Without it, only the server makes such files. */
  uploaders?: Permission;
  /** Members with any of these may open one. Without it, all members may. */
  readers?: readonly Permission[];
  accepts?: 'image' | 'audio';
  mostMegabytes: number;
}

const purposes = {
  /** What customers send. */
  received: {readers: ['inbox.view'], mostMegabytes: 16},
  replyPhoto: {
    uploaders: 'inbox.reply',
    readers: ['inbox.view'],
    accepts: 'image',
    mostMegabytes: 16,
  },
  voiceNote: {
    uploaders: 'inbox.reply',
    readers: ['inbox.view'],
    accepts: 'audio',
    mostMegabytes: 16,
  },
  productPhoto: {
    uploaders: 'catalogue.edit',
    readers: ['catalogue.view', 'inbox.view'],
    accepts: 'image',
    mostMegabytes: 16,
  },
  logo: {uploaders: 'admin.workspace', accepts: 'image', mostMegabytes: 16},
  contactImport: {uploaders: 'contacts.import', readers: ['contacts.import'], mostMegabytes: 5},
  productImport: {uploaders: 'catalogue.edit', readers: ['catalogue.edit'], mostMegabytes: 5},
  quote: {readers: ['deals.view', 'inbox.view'], mostMegabytes: 16},
  catalogue: {readers: ['catalogue.view', 'inbox.view'], mostMegabytes: 16},
  /** Reached only through the link that its maker is given. */
  export: {readers: [], mostMegabytes: 2048},
} satisfies Record<string, FilePurposeRules>;

export type FilePurpose = keyof typeof purposes;
export const filePurposes: Record<FilePurpose, FilePurposeRules> = purposes;

export interface StoredFile {
  id: string;
  purpose: FilePurpose;
  name: string;
  mimeType: string;
  size: number;
  /** Set for photos, which also have a thumbnail. */
  dimensions: {width: number; height: number} | null;
  /** Until a record takes the file, it is deleted a day after it was made. */
  isKept: boolean;
  createdAt: Instant;
}

export interface FileChunk {
  id: string;
  fileId: string;
  bytes: Uint8Array;
}

/** A file behind a signed link, ready to be opened, saved or shared. */
export interface FileLink {
  url: string;
  name: string;
  mimeType: string;
}

export const fileCollections = {
  files: defineCollection<StoredFile>({readers: 'nobody', audit: false, unindexed: ['createdAt']}),
  fileChunks: defineCollection<FileChunk>({readers: 'nobody', audit: false, unindexed: ['bytes']}),
};
