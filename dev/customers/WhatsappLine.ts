import {connectWhatsapp, type WhatsappCredentials} from '@domain/channels/commands';
import type {Choice} from '@domain/inbox/message';
import {newId} from '@domain/kernel/newId';
import type {Backend} from '../backend/Backend';
import type {Business} from '../backend/Business';
import type {Delivery} from '../standIns/Deliveries';
import {Line, newAccountId, type Customer, type CustomerFile} from './Line';

/** Credentials that the stand-in accepts, for a number that no workspace has yet. */
export const newWhatsappCredentials = (phoneNumberId = newAccountId()): WhatsappCredentials => ({
  phoneNumberId,
  businessAccountId: newAccountId(),
  accessToken: 'EAA-local-token',
  appSecret: 'local-app-secret',
});

export class WhatsappLine extends Line {
  static async connect(
    backend: Backend,
    business: Business,
    credentials = newWhatsappCredentials(),
  ): Promise<WhatsappLine> {
    const {channelId} = await business.run(connectWhatsapp, credentials);
    return new WhatsappLine(
      backend,
      business.workspaceId,
      await business.get('channels', channelId),
    );
  }

  messageFrom(customer: Customer, said: string | Choice) {
    const content =
      typeof said === 'string'
        ? {type: 'text', text: {body: said}}
        : {
            type: 'interactive',
            interactive: {type: 'list_reply', list_reply: {id: said.id, title: said.label}},
          };
    return this.contentFrom(customer, content);
  }

  fileFrom(customer: Customer, {kind, name, mimeType}: CustomerFile) {
    return this.contentFrom(customer, {
      type: kind,
      [kind]: {id: name, mime_type: mimeType, filename: kind === 'document' ? name : undefined},
    });
  }

  contentFrom({name, id}: Customer, content: object) {
    const userId = `PE.${id}`;
    return this.change({
      contacts: [{profile: {name}, wa_id: id, user_id: userId}],
      messages: [
        {
          from: id,
          from_user_id: userId,
          id: `wamid.${newId()}`,
          timestamp: this.timestamp(),
          ...content,
        },
      ],
    });
  }

  statusOf({providerId, to}: Delivery, status: string, errorCode?: number) {
    const errors = errorCode && [{code: errorCode, title: 'Message undeliverable'}];
    return this.change({
      statuses: [
        {id: providerId, status, timestamp: this.timestamp(), recipient_id: to.slice(1), errors},
      ],
    });
  }

  override async markRead(delivery: Delivery) {
    await this.post(this.statusOf(delivery, 'read'));
  }

  change(value: object, field = 'messages') {
    const metadata = {
      display_phone_number: this.channel.address,
      phone_number_id: this.channel.externalId,
    };
    return {
      object: 'whatsapp_business_account',
      entry: [
        {
          id: '900800700600500',
          changes: [{field, value: {messaging_product: 'whatsapp', metadata, ...value}}],
        },
      ],
    };
  }

  private timestamp() {
    return String(this.timeInSeconds());
  }
}
