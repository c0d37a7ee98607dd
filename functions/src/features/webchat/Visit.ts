import {z} from 'zod';
import {chatLimits, type ChatLine, type ChatUpdate} from '@domain/channels/webchat';
import {essenceOf, isPhoto, requireSizeWithin, requireUploadable} from '@domain/files/uploadRules';
import type {Message, MessageContent} from '@domain/inbox/message';
import {instant, optionalText, recordId, requiredText} from '@domain/kernel/fields';
import {Refusal} from '@domain/kernel/Refusal';
import {parseOrRefuse} from '@domain/kernel/refusalFromIssue';
import {days, seconds} from '@domain/time/durations';
import type {ChannelEvent} from '@server/core/channels/ChannelEvent';
import type {Feature} from '@server/core/Feature';
import {linkToFile} from '@server/core/files/fileLinks';
import {spend} from '@server/core/store/allowances';
import {stableId} from '@server/core/store/stableId';
import {saveReceived} from '../inbox/media/copyMedia';
import {applyEvents} from '../inbox/receiving/applyEvents';
import type {OpenChat} from './openChat';

const historyLength = 100;
/** A message's time is taken before its commit, so each poll looks back this far. */
const overlap = seconds(15);
const mostFilesPerDay = 500;

const written = z.object({
  id: recordId,
  text: requiredText(chatLimits.text),
  choiceId: z.string().max(64).optional(),
  name: optionalText(chatLimits.detail),
  reachAt: optionalText(chatLimits.detail),
});
const upload = z.object({
  id: recordId,
  name: requiredText(255),
  mimeType: z.string().max(255).transform(essenceOf),
});
const polled = z.object({since: z.coerce.number().min(0).default(0)});
const seen = z.object({upTo: instant});

/**
 * One browser in one chat. The browser keeps a random key, and its hash is the visitor's whole
 * identity: nothing that they type is used to find a contact or a message.
 */
export class Visit {
  private readonly visitorId: string;

  constructor(
    private readonly chat: OpenChat,
    private readonly features: readonly Feature[],
    key = '',
  ) {
    if (!/^[0-9a-f]{32}$/.test(key)) {
      throw new Refusal('signed-out');
    }
    this.visitorId = stableId(chat.channel.id, key);
  }

  async read(query: unknown): Promise<ChatUpdate> {
    const {since} = parseOrRefuse(polled, query);
    return this.chat.scope.batch(async ({store, now}) => {
      const messages = await store.messages.find({
        where: {visitorId: this.visitorId, createdAt: {gt: since}},
        orderBy: '-createdAt',
        limit: historyLength,
      });
      return {
        lines: messages
          .filter(({status}) => status !== 'failed')
          .reverse()
          .map(message => this.lineOf(message)),
        cursor: now - overlap,
      };
    });
  }

  write(body: unknown) {
    const {id, name, reachAt, ...said} = parseOrRefuse(written, body);
    // Anyone can type anyone's number, so it is shown to the agent and never saved as an identifier.
    return this.say(
      id,
      reachAt ? {...said, contactCards: [{name, phones: [reachAt]}]} : said,
      name,
    );
  }

  async sendFile(query: unknown, bytes: Buffer) {
    const {scope} = this.chat;
    const {id, name, mimeType} = parseOrRefuse(upload, query);
    requireSizeWithin(bytes.length, chatLimits.fileMegabytes);
    requireUploadable('received', {size: bytes.length, mimeType});
    if (!(await scope.batch(unit => spend(unit, {key: 'chat-files', most: mostFilesPerDay})))) {
      throw new Refusal('too-many-attempts');
    }
    await this.say(id, {
      text: '',
      attachments: [
        await saveReceived(
          scope,
          {kind: isPhoto(mimeType) ? 'image' : 'document', name, mimeType},
          bytes,
        ),
      ],
    });
  }

  markSeen(body: unknown) {
    return this.apply({
      ...parseOrRefuse(seen, body),
      kind: 'watermark',
      status: 'read',
      channelId: this.chat.channel.id,
      customer: {handle: this.visitorId},
    });
  }

  private say(id: string, content: MessageContent, name?: string) {
    const {scope, channel} = this.chat;
    return this.apply({
      kind: 'message',
      channelId: channel.id,
      providerId: `${this.visitorId}:${id}`,
      customer: {handle: this.visitorId, name},
      at: scope.services.clock(),
      content,
    });
  }

  private apply(event: ChannelEvent) {
    return applyEvents(this.chat.scope, this.features, this.chat.channel, [event]);
  }

  private lineOf({
    id,
    direction,
    author,
    text,
    choices = [],
    attachments = [],
    createdAt,
  }: Message): ChatLine {
    return {
      id,
      isMine: direction === 'in',
      isFromAssistant: author === 'ai',
      text,
      choices,
      files: attachments.flatMap(({fileId, kind, name, mimeType}) =>
        fileId
          ? {
              isPhoto: kind === 'image',
              name,
              url: linkToFile(this.chat.scope, {id: fileId, name, mimeType}, days(1)).url,
            }
          : [],
      ),
      at: createdAt,
    };
  }
}
