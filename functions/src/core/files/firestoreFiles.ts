import {filePurposes, type StoredFile} from '@domain/files/records';
import {essenceOf, isPhoto, requireSizeWithin} from '@domain/files/uploadRules';
import {newId} from '@domain/kernel/newId';
import type {Scope} from '../store/Unit';
import {expireUnlessKept} from './fileLifetime';
import type {FileStore, NewFile} from './FileStore';
import {preparePhoto} from './preparePhoto';

/** A document holds 1 MiB. */
const chunkSize = 900_000;

const chunkId = (fileId: string, part: number | 'thumbnail') => `${fileId}-${part}`;

const writeChunk = (scope: Scope, fileId: string, part: number | 'thumbnail', bytes: Buffer) =>
  scope.batch(({store}) => store.fileChunks.overwrite({id: chunkId(fileId, part), fileId, bytes}));

async function readChunk(scope: Scope, fileId: string, part: number | 'thumbnail') {
  const chunk = await scope.batch(({store}) => store.fileChunks.get(chunkId(fileId, part)));
  return chunk && Buffer.from(chunk.bytes);
}

async function* inChunks(content: NewFile['content']): AsyncGenerator<Buffer> {
  let pieces: Buffer[] = [];
  let length = 0;
  for await (const piece of Buffer.isBuffer(content) ? [content] : content) {
    pieces.push(Buffer.isBuffer(piece) ? piece : Buffer.from(piece));
    length += Buffer.byteLength(piece);
    if (length >= chunkSize) {
      let rest = Buffer.concat(pieces);
      for (; rest.length >= chunkSize; rest = rest.subarray(chunkSize)) {
        yield rest.subarray(0, chunkSize);
      }
      [pieces, length] = [[rest], rest.length];
    }
  }
  if (length > 0) {
    yield Buffer.concat(pieces);
  }
}

/** Files as chunks in Firestore, a commit each. The manifest comes last, so none is seen half-made. */
export const firestoreFiles: FileStore = {
  async save(scope, {purpose, content, ...given}) {
    const id = newId();
    const limit = filePurposes[purpose].mostMegabytes;
    const prepared =
      Buffer.isBuffer(content) && isPhoto(essenceOf(given.mimeType))
        ? await preparePhoto(content)
        : null;
    await scope.batch(unit => expireUnlessKept(unit, id));

    let size = 0;
    for await (const chunk of inChunks(prepared?.photo ?? content)) {
      requireSizeWithin(size + chunk.length, limit);
      await writeChunk(scope, id, size / chunkSize, chunk);
      size += chunk.length;
    }
    if (prepared) {
      await writeChunk(scope, id, 'thumbnail', prepared.thumbnail);
    }
    const described: Pick<StoredFile, 'name' | 'mimeType' | 'dimensions'> = prepared
      ? {
          name: given.name.replace(/(\.\w+)?$/, '.jpg'),
          mimeType: 'image/jpeg',
          dimensions: prepared.dimensions,
        }
      : {name: given.name, mimeType: essenceOf(given.mimeType), dimensions: null};
    return scope.batch(({store, now}) =>
      store.files.create({...described, id, purpose, size, isKept: false, createdAt: now}),
    );
  },

  async *read(scope, file, {start, end} = {start: 0, end: file.size - 1}) {
    for (let part = Math.floor(start / chunkSize); part * chunkSize <= end; part++) {
      const chunk = await readChunk(scope, file.id, part);
      if (!chunk) {
        throw new Error(`File ${file.id} lacks part ${part}`);
      }
      yield chunk.subarray(Math.max(0, start - part * chunkSize), end - part * chunkSize + 1);
    }
  },

  readThumbnail: (scope, fileId) => readChunk(scope, fileId, 'thumbnail'),

  remove: (scope, fileId) =>
    scope.batch(async ({store}) => {
      (await store.fileChunks.ids({where: {fileId}})).forEach(id => store.fileChunks.discard(id));
      store.files.discard(fileId);
    }),
};
