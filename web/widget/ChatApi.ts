import type {ChatIntro, ChatUpdate, VisitorMessage} from '@domain/channels/webchat';

export const randomId = () =>
  Array.from(crypto.getRandomValues(new Uint8Array(16)), byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');

export class HttpError extends Error {
  constructor(readonly status: number) {
    super(`HTTP ${status}`);
  }
}

/** What the browser keeps. Nothing is stored until the visitor writes. */
interface Visitor {
  key: string;
  seenUpTo: number;
}

export class ChatApi {
  private remembered: Visitor | null = null;

  constructor(private readonly url: string) {}

  /** Read afresh each time, so that tabs agree. Where storage is blocked, it lasts as long as the page. */
  get visitor(): Visitor | null {
    try {
      return JSON.parse(localStorage.getItem(this.url) ?? '');
    } catch {
      return this.remembered;
    }
  }

  async intro(): Promise<ChatIntro> {
    return (await this.request('intro')).json();
  }

  async read(since: number): Promise<ChatUpdate> {
    return (await this.request(`messages?since=${since}`, {headers: this.identify()})).json();
  }

  write(message: VisitorMessage) {
    return this.post('messages', JSON.stringify(message));
  }

  sendFile(file: File) {
    return this.post(
      `files?${new URLSearchParams({id: randomId(), name: file.name, mimeType: file.type})}`,
      file,
      'application/octet-stream',
    );
  }

  markSeen(upTo: number) {
    this.remember({seenUpTo: upTo});
    return this.post('seen', JSON.stringify({upTo}));
  }

  private remember(changes: Partial<Visitor>): Visitor {
    this.remembered = {key: randomId(), seenUpTo: 0, ...this.visitor, ...changes};
    try {
      localStorage.setItem(this.url, JSON.stringify(this.remembered));
    } catch {
      // The copy in memory serves instead.
    }
    return this.remembered;
  }

  private identify() {
    return {'X-Visitor-Key': (this.visitor ?? this.remember({})).key};
  }

  private post(path: string, body: string | File, type = 'application/json') {
    return this.request(path, {
      method: 'POST',
      body,
      headers: {...this.identify(), 'Content-Type': type},
    });
  }

  private async request(path: string, init?: RequestInit) {
    const response = await fetch(`${this.url}/${path}`, init);
    if (!response.ok) {
      throw new HttpError(response.status);
    }
    return response;
  }
}
