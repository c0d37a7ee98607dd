import {httpsCallable, type Functions} from 'firebase/functions';
import type {CommandEnvelope} from '@domain/kernel/commandEnvelope';
import type {Command, InputOf, ResultOf} from '@domain/kernel/defineCommand';
import {Refusal, type RefusalDetails} from '@domain/kernel/Refusal';
import {minutes} from '@domain/time/durations';
import {connection, type ClientStore} from '../state/slices';

/** Exports and catalogues take a while; anything longer has lost its connection. */
const timeout = minutes(3);

export type CommandClient = <Of extends Command>(
  command: Of,
  input: InputOf<Of>,
  request: Pick<CommandEnvelope, 'workspaceId' | 'requestId'>,
) => Promise<ResultOf<Of>>;

/** Every failure of the returned function is a `Refusal`; no answer at all is `offline`. */
export function createCommandClient(functions: Functions, store: ClientStore): CommandClient {
  return async <Of extends Command>(
    {name}: Of,
    input: InputOf<Of>,
    request: Parameters<CommandClient>[2],
  ) => {
    const call = httpsCallable<CommandEnvelope, ResultOf<Of>>(functions, 'commands', {timeout});
    try {
      // Through JSON, because the SDK would send an undefined field as null.
      return (await call(JSON.parse(JSON.stringify({name, input, ...request})))).data;
    } catch (error) {
      const {code, details}: {code?: string; details?: RefusalDetails} = Object(error);
      if (details) {
        throw new Refusal(details.code, {
          field: details.field ?? undefined,
          values: details.values ?? undefined,
        });
      }
      if (code === 'functions/unauthenticated') {
        throw new Refusal('signed-out');
      }
      store.dispatch(connection.actions.changed(false));
      throw new Refusal('offline');
    }
  };
}

/** What to tell the user about anything that was thrown. */
export function refusalOf(error: unknown): RefusalDetails {
  if (error instanceof Refusal) {
    return error.details;
  }
  console.error(error);
  return {code: 'unexpected'};
}
