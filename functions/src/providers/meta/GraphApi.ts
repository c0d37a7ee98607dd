import {z} from 'zod';
import {Refusal} from '@domain/kernel/Refusal';
import {requestJson} from '../http/requestJson';

const errorBody = z.object({
  error: z.object({
    code: z.number(),
    error_subcode: z.number().optional(),
    message: z.string().catch(''),
  }),
});

export type GraphError = z.infer<typeof errorBody>['error'];

export type GraphAnswer<Data> =
  {kind: 'ok'; data: Data} | {kind: 'error'; error: GraphError} | {kind: 'unreachable' | 'lost'};

interface GraphRequest<Data> {
  path: string;
  token: string;
  /** Makes the request a POST. */
  body?: object;
  expect: z.ZodType<Data>;
}

const expiredTokenCode = 190;
const mediaOrigins = /^https:\/\/[\w.-]+\.(fbcdn\.net|fbsbx\.com)$/;

/** A rate limit or a temporary fault. */
export const isPassing = ({code}: GraphError) => [2, 4, 17, 32, 613].includes(code);
export const isLostAccess = (code: number) =>
  code === expiredTokenCode || (code >= 200 && code <= 299);

/** Meta's Graph API, which WhatsApp, Messenger and Instagram share. */
export class GraphApi {
  constructor(private readonly baseUrl: string) {}

  async call<Data>({path, token, body, expect}: GraphRequest<Data>): Promise<GraphAnswer<Data>> {
    const answer = await requestJson(`${this.baseUrl}/${path}`, {
      method: body ? 'POST' : 'GET',
      headers: {Authorization: `Bearer ${token}`, 'Content-Type': 'application/json'},
      body: body && JSON.stringify(body),
    });
    if (answer.kind !== 'answered') {
      return answer;
    }
    const refused = errorBody.safeParse(answer.body);
    if (refused.success) {
      return {kind: 'error', error: refused.data.error};
    }
    const accepted = expect.safeParse(answer.body);
    if (answer.status < 300 && accepted.success) {
      return {kind: 'ok', data: accepted.data};
    }
    // A gateway's bare 5xx does not say whether Meta acted; its 429 does.
    return {kind: answer.status === 429 ? 'unreachable' : 'lost'};
  }

  /** For calls that an admin is waiting on: anything but success is a refusal that says why. */
  async callOrRefuse<Data>(request: GraphRequest<Data>): Promise<Data> {
    const answer = await this.call(request);
    if (answer.kind === 'ok') {
      return answer.data;
    }
    if (answer.kind !== 'error' || isPassing(answer.error)) {
      throw new Refusal('provider-unreachable');
    }
    const {code, message} = answer.error;
    throw code === expiredTokenCode
      ? new Refusal('token-refused', {field: 'accessToken', values: {message}})
      : new Refusal('provider-said', {values: {message}});
  }

  /** For details that Meta may withhold: null when it does, and an error when asking again may help. */
  async lookUp<Data>(request: GraphRequest<Data>): Promise<Data | null> {
    const answer = await this.call(request);
    if (answer.kind === 'ok') {
      return answer.data;
    }
    if (answer.kind === 'error' && !isPassing(answer.error)) {
      return null;
    }
    throw new Error('Meta did not answer');
  }

  /** A workspace knows its own app secret and could sign any address, so only Meta's are fetched. */
  servesMediaAt(url: string): boolean {
    const {origin} = new URL(url);
    return origin === new URL(this.baseUrl).origin || mediaOrigins.test(origin);
  }
}
