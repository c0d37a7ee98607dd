import {PassThrough, Readable} from 'node:stream';
import {collectionNames, isSharedCollection, type CollectionName} from '@domain/collections';
import {Refusal} from '@domain/kernel/Refusal';
import * as commands from '@domain/workspace/commands';
import {handleInSteps} from '@server/core/commands/handle';
import {linkToFile} from '@server/core/files/fileLinks';
import {pagesOf} from '@server/core/store/reading';
import type {Scope} from '@server/core/store/Unit';

const exportedCollections = collectionNames.filter(isSharedCollection);

async function* jsonLines(scope: Scope, name: CollectionName) {
  for await (const rows of pagesOf(scope, name)) {
    yield Buffer.from(rows.map(row => `${JSON.stringify(row)}\n`).join(''));
  }
}

/** Each entry is read only when its turn comes, so memory does not grow with the workspace. */
async function archiveOf(scope: Scope): Promise<Readable> {
  const zip = new (await import('yazl')).ZipFile();
  const output = zip.outputStream.pipe(new PassThrough());
  const fail = (error: Error) => output.destroy(error);
  const add = (path: string, open: () => AsyncIterable<Buffer>) =>
    zip.addReadStreamLazy(path, provide => provide(null, Readable.from(open()).on('error', fail)));

  zip.addBuffer(Buffer.from(JSON.stringify(scope.workspace)), 'workspace.json');
  exportedCollections.forEach(name => add(`${name}.jsonl`, () => jsonLines(scope, name)));
  for await (const files of pagesOf(scope, 'files', {where: {isKept: true}})) {
    files.forEach(file =>
      add(`files/${file.id}-${file.name.replace(/[^\w.-]+/g, '_')}`, () =>
        scope.services.files.read(scope, file),
      ),
    );
  }
  zip.end();
  return output;
}

export const exportWorkspace = handleInSteps(commands.exportWorkspace, async steps => {
  if (steps.actor.uid !== steps.workspace.ownerId) {
    throw new Refusal('forbidden');
  }
  const file = await steps.services.files.save(steps, {
    purpose: 'export',
    name: 'hilanda-export.zip',
    mimeType: 'application/zip',
    content: await archiveOf(steps),
  });
  return linkToFile(steps, file);
});
