import {commandEnvelope} from '@domain/kernel/commandEnvelope';
import {Refusal} from '@domain/kernel/Refusal';
import {parseOrRefuse} from '@domain/kernel/refusalFromIssue';
import type {Database} from '../store/Database';
import {stableId} from '../store/stableId';
import {admit, requireAccount} from './admit';
import {commitOnce} from './commitOnce';
import type {Caller, CommandHandler} from './handle';

export type CommandRouter = (caller: Caller | null, envelope: unknown) => Promise<unknown>;

/** Checks the sign-in, the membership, the permission and the input, then runs the handler. */
export function createRouter(
  database: Database,
  handlers: readonly CommandHandler[],
): CommandRouter {
  const byName = new Map(handlers.map(handler => [handler.command.name, handler]));

  return async (caller, envelope) => {
    if (!caller) {
      throw new Refusal('signed-out');
    }
    const {name, workspaceId, requestId, input} = parseOrRefuse(commandEnvelope, envelope);
    const handler = byName.get(name);
    if (!handler) {
      throw new Refusal('unknown-command');
    }
    const {command} = handler;
    const readInput = () => parseOrRefuse(command.input, input);
    if ('forAccount' in handler) {
      await requireAccount(database, caller.uid);
      return handler.forAccount({caller, database, requestId}, readInput());
    }
    if (!workspaceId) {
      throw new Refusal('forbidden');
    }
    const scope = await admit(database, caller.uid, workspaceId, command.permission);
    const receiptId = stableId(caller.uid, name, requestId);
    return handler.inWorkspace(
      {...scope, caller, commit: work => commitOnce(scope, receiptId, work)},
      readInput(),
    );
  };
}
