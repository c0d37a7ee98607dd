import type {FilePurpose, StoredFile} from '@domain/files/records';
import type {Scope} from '../store/Unit';

export interface NewFile {
  purpose: FilePurpose;
  name: string;
  mimeType: string;
  /** A stream is stored as it comes, so a large file never sits in memory. */
  content: Buffer | AsyncIterable<Buffer | string>;
}

export interface ByteRange {
  start: number;
  /** Inclusive. */
  end: number;
}

export interface FileStore {
  /** The file is deleted after a day unless a record takes it with `keepFile`. */
  save(scope: Scope, file: NewFile): Promise<StoredFile>;
  read(scope: Scope, file: StoredFile, range?: ByteRange): AsyncIterable<Buffer>;
  /** A small JPEG of a photo. */
  readThumbnail(scope: Scope, fileId: string): Promise<Buffer | null>;
  remove(scope: Scope, fileId: string): Promise<void>;
}
