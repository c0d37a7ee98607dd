import type {Attachment, Message} from '@domain/inbox/message';
import {Refusal} from '@domain/kernel/Refusal';
import {transcribeFile} from '@server/core/ai/askModel';
import type {Scope} from '@server/core/store/Unit';

const isUnheard = ({kind, transcript}: Attachment) => kind === 'audio' && !transcript;

export const hasUnheardVoice = ({attachments = []}: Message) => attachments.some(isUnheard);

export const awaitsVoiceFile = ({attachments = []}: Message) =>
  attachments.some(each => isUnheard(each) && !each.fileId && !each.problem);

/** The message with its voice transcribed and stored, or as it was if that cannot be done. */
export async function listenTo(scope: Scope, message: Message): Promise<Message> {
  const fileId = message.attachments?.find(isUnheard)?.fileId;
  const transcript =
    fileId &&
    (await transcribeFile(scope, fileId).catch((error: unknown) =>
      error instanceof Refusal ? '' : Promise.reject(error),
    ));
  if (!transcript) {
    return message;
  }
  const heard = await scope.batch(async ({store}) => {
    const current = await store.messages.require(message.id);
    return store.messages.update(current, {
      attachments: current.attachments?.map(each =>
        each.fileId === fileId ? {...each, transcript} : each,
      ),
    });
  });
  return listenTo(scope, heard);
}
