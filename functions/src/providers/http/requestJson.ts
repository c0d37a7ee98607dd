import {seconds} from '@domain/time/durations';

export type Answer =
  | {kind: 'answered'; status: number; body: unknown}
  /** The request never left, so repeating it is safe. */
  | {kind: 'unreachable'}
  /** The request may have been acted on. */
  | {kind: 'lost'};

const timeout = seconds(20);
const failuresBeforeSending = new Set<unknown>([
  'ECONNREFUSED',
  'ENOTFOUND',
  'EAI_AGAIN',
  'ENETUNREACH',
  'UND_ERR_CONNECT_TIMEOUT',
]);

/** Calls a provider, and tells a request that never left from one whose answer was lost. */
export async function requestJson(url: string, init: RequestInit): Promise<Answer> {
  try {
    const response = await fetch(url, {...init, signal: AbortSignal.timeout(timeout)});
    return {
      kind: 'answered',
      status: response.status,
      body: await response.json().catch(() => null),
    };
  } catch (error) {
    const cause: {code?: unknown} = Object(Object(error).cause);
    return {kind: failuresBeforeSending.has(cause.code) ? 'unreachable' : 'lost'};
  }
}
