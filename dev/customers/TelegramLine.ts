import {randomInt} from 'node:crypto';
import type {Choice} from '@domain/inbox/message';
import {newId} from '@domain/kernel/newId';
import {Line, newAccountId, type Customer, type CustomerFile} from './Line';

export const newBotCredentials = (botId = newAccountId()) => ({
  accessToken: `${botId}:AA-local-token`,
});

const chatOf = ({id, name}: Customer) => ({id: Number(id), first_name: name, type: 'private'});
const newNumber = () => randomInt(1e6, 2e9);

export class TelegramLine extends Line {
  messageFrom(customer: Customer, said: string | Choice) {
    if (typeof said === 'string') {
      return this.update(customer, {text: said});
    }
    const {message, ...update} = this.update(customer, {
      reply_markup: {inline_keyboard: [[{text: said.label, callback_data: said.id}]]},
    });
    return {...update, callback_query: {id: newId(), from: message.from, data: said.id, message}};
  }

  fileFrom(customer: Customer, {kind, name, mimeType}: CustomerFile) {
    const file = {file_id: name, file_name: name, mime_type: mimeType};
    return this.update(
      customer,
      kind === 'image'
        ? {photo: [{file_id: name, width: 640}]}
        : {[kind === 'audio' ? 'voice' : kind]: file},
    );
  }

  update(customer: Customer, content: object) {
    const chat = chatOf(customer);
    return {
      update_id: newNumber(),
      message: {message_id: newNumber(), chat, from: chat, date: this.timeInSeconds(), ...content},
    };
  }

  membershipOf(customer: Customer, status: 'kicked' | 'member') {
    return {
      update_id: newNumber(),
      my_chat_member: {
        chat: chatOf(customer),
        date: this.timeInSeconds(),
        new_chat_member: {status},
      },
    };
  }

  protected override async proofOf() {
    return {'X-Telegram-Bot-Api-Secret-Token': this.webhook.verifyToken};
  }
}
