import {z} from 'zod';
import {Refusal} from '@domain/kernel/Refusal';
import {requestJson} from '../http/requestJson';

const refused = z.object({
  error_code: z.number(),
  description: z.string().catch(''),
  parameters: z.object({retry_after: z.number().optional()}).optional(),
});

export type BotAnswer<Data> =
  | {kind: 'ok'; data: Data}
  | {kind: 'error'; error: z.infer<typeof refused>}
  | {kind: 'unreachable' | 'lost'};

interface BotRequest<Data> {
  token: string;
  method: string;
  body?: object;
  expect: z.ZodType<Data>;
}

/** An unknown token gets 401, and one of the wrong shape 404. */
export const isBadToken = (code: number) => code === 401 || code === 404;

export class BotApi {
  constructor(private readonly baseUrl: string) {}

  async call<Data>({token, method, body = {}, expect}: BotRequest<Data>): Promise<BotAnswer<Data>> {
    const answer = await requestJson(`${this.baseUrl}/bot${token}/${method}`, {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify(body),
    });
    if (answer.kind !== 'answered') {
      return answer;
    }
    const {data: error} = refused.safeParse(answer.body);
    if (error) {
      // A server's fault does not say whether Telegram acted.
      return error.error_code < 500 ? {kind: 'error', error} : {kind: 'lost'};
    }
    const accepted = z
      .object({ok: z.literal(true), result: z.unknown()})
      .transform(({result}) => result)
      .pipe(expect)
      .safeParse(answer.body);
    return accepted.success ? {kind: 'ok', data: accepted.data} : {kind: 'lost'};
  }

  /** For calls that an admin is waiting on. */
  async callOrRefuse<Data>(request: BotRequest<Data>): Promise<Data> {
    const answer = await this.call(request);
    if (answer.kind === 'ok') {
      return answer.data;
    }
    if (answer.kind === 'error' && answer.error.error_code !== 429) {
      const values = {message: answer.error.description};
      throw isBadToken(answer.error.error_code)
        ? new Refusal('token-refused', {field: 'accessToken', values})
        : new Refusal('provider-said', {values});
    }
    throw new Refusal('provider-unreachable');
  }

  /** It holds the token, so it is never stored or shown. */
  fileUrl(token: string, path: string): string {
    return `${this.baseUrl}/file/bot${token}/${path}`;
  }
}
