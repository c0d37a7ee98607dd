import {randomBytes} from 'node:crypto';
import {connectWebchat} from '@domain/channels/commands';
import {
  chatPageUrl,
  type ChatLine,
  type ChatUpdate,
  type VisitorMessage,
} from '@domain/channels/webchat';
import type {InputOf} from '@domain/kernel/defineCommand';
import {newId} from '@domain/kernel/newId';
import type {Business} from '../backend/Business';

/** Adds a web chat, and gives the address of its page. */
export async function addWebchat(
  business: Business,
  details: Partial<InputOf<typeof connectWebchat>> = {},
) {
  const chatId = newId();
  await business.run(connectWebchat, {name: 'Website', ...details, chatId});
  return chatPageUrl(business.server.database.services.publicUrl, business.workspaceId, chatId);
}

/** One browser in a web chat. It makes the requests that the widget makes. */
export class ChatVisitor {
  private readonly identity: Record<string, string>;

  /** `address` is where Google's front end says that the browser is. Rate limits count by it. */
  constructor(
    private readonly chatUrl: string,
    address?: string,
  ) {
    this.identity = {
      'X-Visitor-Key': randomBytes(16).toString('hex'),
      ...(address && {'X-Forwarded-For': address}),
    };
  }

  write(text: string, more: Partial<VisitorMessage> = {}) {
    return this.post('messages', JSON.stringify({id: newId(), text, ...more}));
  }

  async lines(): Promise<ChatLine[]> {
    const response = await fetch(`${this.chatUrl}/messages`, {headers: this.identity});
    return ((await response.json()) as ChatUpdate).lines;
  }

  post(path: string, body: string | Buffer, type = 'application/json') {
    return fetch(`${this.chatUrl}/${path}`, {
      method: 'POST',
      body,
      headers: {...this.identity, 'Content-Type': type},
    });
  }
}
