import {channelTraits} from '@domain/channels/channelTypes';
import type {StoredFile} from '@domain/files/records';
import type {Conversation} from '@domain/inbox/conversation';
import type {Message} from '@domain/inbox/message';
import {Refusal} from '@domain/kernel/Refusal';
import {keepFile} from '../files/fileLifetime';
import {reply} from '../messaging/reply';
import type {Scope, Unit} from '../store/Unit';

/** The title becomes a file's name on other people's devices, so it keeps only what all allow. */
export const savePdf = (
  scope: Scope,
  purpose: 'catalogue' | 'quote',
  title: string,
  content: Buffer,
) =>
  scope.services.files.save(scope, {
    purpose,
    content,
    name: `${title.replace(/[^\p{L}\p{N}-]+/gu, ' ').trim()}.pdf`,
    mimeType: 'application/pdf',
  });

/** Sends a saved PDF as the agent's reply. From then on the file belongs to that message. */
export async function sendPdf(
  unit: Unit,
  conversation: Conversation,
  {id, name, mimeType, purpose}: StoredFile,
  {text = '', origin}: {text?: string; origin?: Message['origin']} = {},
): Promise<void> {
  if (channelTraits[conversation.channelType].isPublic) {
    throw new Refusal('not-private');
  }
  await keepFile(unit, id, purpose);
  await reply(unit, conversation, {
    content: {text, attachments: [{kind: 'document', fileId: id, name, mimeType}]},
    origin,
  });
}
