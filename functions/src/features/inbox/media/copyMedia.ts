/** Providers keep files only for a while, so each is copied into our store after its message. */
import type {StoredFile} from '@domain/files/records';
import {essenceOf} from '@domain/files/uploadRules';
import type {Attachment, Message} from '@domain/inbox/message';
import {Refusal} from '@domain/kernel/Refusal';
import {accessTo} from '@server/core/channels/channelAccess';
import {dropFile, keepFile} from '@server/core/files/fileLifetime';
import {defineJob, enqueue} from '@server/core/jobs/defineJob';
import {react, type Scope, type Unit} from '@server/core/store/Unit';
import {opusToWav} from './opusToWav';

const awaitsCopy = ({source, problem}: Attachment) => source !== undefined && !problem;
const fileIdsOf = (message: Message | null) =>
  message?.attachments?.flatMap(({fileId}) => fileId ?? []) ?? [];
const isRefusal = (error: unknown, code: string) => error instanceof Refusal && error.code === code;

/** Keeps the files that came with a new message, and sends for those that did not. */
export async function takeMedia(unit: Unit, message: Message) {
  await Promise.all(fileIdsOf(message).map(fileId => keepFile(unit, fileId, 'received')));
  if (message.attachments?.some(awaitsCopy)) {
    enqueue(unit, copyMediaJob, {messageId: message.id});
  }
}

export function copyMediaAgain(unit: Unit, message: Message) {
  const hasFailed = ({problem}: Attachment) => problem === 'download-failed';
  if (message.attachments?.some(hasFailed)) {
    unit.store.messages.update(message, {
      attachments: message.attachments.map(each =>
        hasFailed(each) ? {...each, problem: undefined} : each,
      ),
    });
    enqueue(unit, copyMediaJob, {messageId: message.id});
  }
}

/** Stores a customer's file in a form that every device opens. */
export async function saveReceived(
  scope: Scope,
  {kind, name, mimeType}: Pick<Attachment, 'kind' | 'name' | 'mimeType'>,
  bytes: Buffer,
): Promise<Attachment> {
  async function save(as: Attachment['kind'], type: string, content: Buffer): Promise<Attachment> {
    const file = await scope.services.files.save(scope, {
      purpose: 'received',
      name: name || as,
      mimeType: type,
      content,
    });
    return {kind: as, fileId: file.id, name: file.name, mimeType: file.mimeType};
  }
  const wav = kind === 'audio' && essenceOf(mimeType) === 'audio/ogg' && (await opusToWav(bytes));
  return wav
    ? save(kind, 'audio/wav', wav)
    : save(kind, mimeType, bytes).catch((error: unknown) =>
        isRefusal(error, 'not-a-photo')
          ? save('document', 'application/octet-stream', bytes)
          : Promise.reject(error),
      );
}

async function copyOf(
  scope: Scope,
  channelId: string,
  attachment: Attachment,
): Promise<Attachment> {
  const access = await scope.batch(unit => accessTo(unit, channelId));
  try {
    const file = await access?.provider.download?.(attachment.source ?? '', access.credentials);
    return file
      ? await saveReceived(
          scope,
          {...attachment, mimeType: attachment.mimeType || file.mimeType},
          file.bytes,
        )
      : {...attachment, problem: 'download-failed'};
  } catch (error) {
    if (isRefusal(error, 'file-too-large')) {
      return {...attachment, problem: 'too-large'};
    }
    throw error;
  }
}

export const copyMediaJob = defineJob<{messageId: string}>({
  kind: 'inbox.copyMedia',
  async run(scope, {messageId}) {
    const replace = (index: number, attachment: Attachment) =>
      scope.batch(async unit => {
        const current = await unit.store.messages.get(messageId);
        // If it was unsent meanwhile, nothing takes the copy and it expires.
        if (current?.attachments?.[index]?.fileId === null) {
          unit.store.messages.update(current, {
            attachments: current.attachments.with(index, attachment),
          });
          await (attachment.fileId && keepFile(unit, attachment.fileId, 'received'));
        }
      });

    const {attachments = [], channelId = ''} =
      (await scope.batch(({store}) => store.messages.get(messageId))) ?? {};
    const failures: unknown[] = [];
    for (const [index, attachment] of [...attachments.entries()].filter(([, each]) =>
      awaitsCopy(each),
    )) {
      try {
        await replace(index, await copyOf(scope, channelId, attachment));
      } catch (error) {
        failures.push(error);
        if (scope.isLastAttempt) {
          await replace(index, {...attachment, problem: 'download-failed'});
        }
      }
    }
    if (failures.length > 0) {
      throw failures[0];
    }
  },
});

/** A product's photo belongs to its product, and outlives the message. */
const belongsToMessage = ({purpose}: StoredFile) => purpose !== 'productPhoto';

export const dropUnusedMedia = react('messages', async ({before, after}, unit) => {
  const gone = fileIdsOf(before).filter(id => !fileIdsOf(after).includes(id));
  if (gone.length > 0) {
    (await unit.store.files.getMany(gone))
      .filter(belongsToMessage)
      .forEach(({id}) => dropFile(unit, id));
  }
});
