import {createHmac, randomInt} from 'node:crypto';
import type {Channel} from '@domain/channels/records';
import {identifiersOf, matchKeysOf} from '@domain/contacts/matching';
import type {Conversation} from '@domain/inbox/conversation';
import type {Attachment, Choice} from '@domain/inbox/message';
import {credentialsId, webhookSetupOf} from '@server/core/channels/channelAccess';
import {readSecret} from '@server/core/secrets/storedSecrets';
import type {Backend} from '../backend/Backend';
import type {Delivery} from '../standIns/Deliveries';

export interface Customer {
  name: string;
  /** Digits: a phone number with its country code, or the provider's id for the person. */
  id: string;
}

/** The stand-ins make up a file's content from its name. */
export type CustomerFile = Pick<Attachment, 'kind' | 'name' | 'mimeType'>;
export const photo: CustomerFile = {kind: 'image', name: 'photo.jpg', mimeType: 'image/jpeg'};
export const voiceMessage: CustomerFile = {
  kind: 'audio',
  name: 'voice.ogg',
  mimeType: 'audio/ogg; codecs=opus',
};

export const newAccountId = () => String(randomInt(1e14, 2e14));

/** The customers' end of one connected channel. It posts signed webhooks to the real endpoint. */
export abstract class Line {
  private appSecret?: Promise<string>;

  constructor(
    protected readonly backend: Backend,
    readonly workspaceId: string,
    readonly channel: Channel,
  ) {}

  /** The webhook that the provider sends when a customer types a text or taps a choice. */
  abstract messageFrom(customer: Customer, said: string | Choice): object;

  abstract fileFrom(customer: Customer, file: CustomerFile): object;

  get webhook() {
    return webhookSetupOf(this.backend.services, this.workspaceId, this.channel.id);
  }

  write(customer: Customer, said: string | Choice): Promise<void> {
    return this.deliver(this.messageFrom(customer, said));
  }

  sendFile(customer: Customer, file: CustomerFile): Promise<void> {
    return this.deliver(this.fileFrom(customer, file));
  }

  async deliver(payload: object): Promise<void> {
    const {status} = await this.post(payload);
    if (status !== 200) {
      throw new Error(`The webhook was answered with ${status}`);
    }
  }

  async post(payload: unknown, url = this.webhook.url): Promise<Response> {
    const body = JSON.stringify(payload);
    return fetch(url, {
      method: 'POST',
      body,
      headers: {'Content-Type': 'application/json', ...(await this.proofOf(body))},
    });
  }

  /** What the business has sent on this channel, to one customer or to all. */
  async received(customer?: Customer): Promise<Delivery[]> {
    const deliveries = await this.backend.standIns.deliveries(this.deliveryAccount);
    return deliveries.filter(({to}) => !customer || to.endsWith(customer.id));
  }

  /** The customer's latest conversation on this channel. */
  async conversationWith({id}: Customer): Promise<Conversation> {
    const {contacts, conversations} = this.backend.server.database.peek(this.workspaceId);
    const keys = matchKeysOf(identifiersOf(this.channel.type, {handle: id, phone: `+${id}`}));
    const contact = await contacts.first({where: {matchKeys: {containsAny: keys}}});
    const conversation =
      contact &&
      (await conversations.first({
        where: {contactId: contact.id, channelId: this.channel.id},
        orderBy: '-createdAt',
      }));
    if (!conversation) {
      throw new Error(`${id} has no conversation`);
    }
    return conversation;
  }

  /** Tells the business that the customer has read this, on channels that have receipts. */
  async markRead(_delivery: Delivery): Promise<void> {}

  protected get deliveryAccount() {
    return this.channel.externalId;
  }

  protected timeInSeconds() {
    return Math.floor(this.backend.clock.now() / 1000);
  }

  protected addressOfFile(name: string) {
    return `${this.backend.standIns.url}/cdn/${name}`;
  }

  /** The headers that show a webhook to be the provider's. */
  protected async proofOf(body: string): Promise<Record<string, string>> {
    const appSecret = await (this.appSecret ??= this.readAppSecret());
    return {
      'X-Hub-Signature-256': `sha256=${createHmac('sha256', appSecret).update(body).digest('hex')}`,
    };
  }

  private async readAppSecret() {
    const {services, server} = this.backend;
    const reader = {
      services,
      store: server.database.peek(this.workspaceId),
      workspace: {id: this.workspaceId},
    };
    return (
      (await readSecret<{appSecret: string}>(reader, credentialsId(this.channel.id)))?.appSecret ??
      ''
    );
  }
}
