import type {Network} from '@domain/channels/channelTypes';
import type {Choice} from '@domain/inbox/message';
import {newId} from '@domain/kernel/newId';
import type {Delivery} from '../standIns/Deliveries';
import {Line, newAccountId, type Customer, type CustomerFile} from './Line';

/** Credentials that the stand-in accepts for a page or an Instagram account. */
export const newMetaCredentials = (network: Network, accountId = newAccountId()) => ({
  accessToken: `${network === 'facebook' ? 'EAA' : 'IGAA'}-${accountId}`,
  appSecret: 'local-app-secret',
});

/** Messenger or Instagram Direct. */
export class DirectLine extends Line {
  override async write(customer: Customer, said: string | Choice) {
    await this.backend.standIns.call('PUT', `/profiles/${customer.id}`, customer);
    await super.write(customer, said);
  }

  messageFrom({id}: Customer, said: string | Choice) {
    const content =
      typeof said === 'string' ? {text: said} : {text: said.label, quick_reply: {payload: said.id}};
    return this.event(id, {message: {mid: `m_${newId()}`, ...content}});
  }

  fileFrom({id}: Customer, {kind, name}: CustomerFile) {
    const attachment = {
      type: kind === 'document' ? 'file' : kind,
      payload: {url: this.addressOfFile(name)},
    };
    return this.event(id, {message: {mid: `m_${newId()}`, attachments: [attachment]}});
  }

  /** What Meta reports when the business sends something, through us or from Meta's own app. */
  echoOf({to, providerId: mid, text}: Pick<Delivery, 'to' | 'providerId' | 'text'>) {
    return this.event(this.channel.externalId, {
      recipient: {id: to},
      message: {mid, text, is_echo: true},
    });
  }

  override async markRead({to, providerId: mid}: Delivery) {
    await this.post(
      this.event(to, {
        read: this.channel.type === 'instagram' ? {mid} : {watermark: this.backend.clock.now()},
      }),
    );
  }

  event(senderId: string, fields: object) {
    const {externalId: id, type} = this.channel;
    const time = this.backend.clock.now();
    return {
      object: type === 'instagram' ? type : 'page',
      entry: [
        {
          id,
          time,
          messaging: [{sender: {id: senderId}, recipient: {id}, timestamp: time, ...fields}],
        },
      ],
    };
  }
}
