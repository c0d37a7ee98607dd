import type {Command, ParsedInputOf, ResultOf} from '@domain/kernel/defineCommand';
import type {Instant} from '@domain/kernel/fields';
import type {Database} from '../store/Database';
import type {Scope, Unit, Work} from '../store/Unit';

/** The signed-in person behind a command, as their ID token describes them. */
export interface Caller {
  uid: string;
  email: string;
  emailVerified: boolean;
  /** When they last gave a password or passed a provider's prompt. */
  signedInAt: Instant;
}

export interface Steps extends Scope {
  caller: Caller;
  /** The transaction that makes the command count. A repeat gets its result without running it. */
  commit<Result>(work: Work<Result>): Promise<Result>;
}

export interface AccountContext {
  caller: Caller;
  database: Database;
  /** The same for a repeated request; derive new ids from it to make the repeat harmless. */
  requestId: string;
}

export type CommandHandler =
  | {command: Command; inWorkspace(steps: Steps, input: unknown): Promise<unknown>}
  | {command: Command; forAccount(context: AccountContext, input: unknown): Promise<unknown>};

type Handler<Context, Of extends Command> = (
  context: Context,
  input: ParsedInputOf<Of>,
) => Promise<ResultOf<Of>>;

/** The usual handler: one transaction that states only its own rule. */
export function handle<Of extends Command>(command: Of, run: Handler<Unit, Of>): CommandHandler {
  return handleInSteps(command, ({commit}, input) => commit(unit => run(unit, input)));
}

/** For a command that only reads, calls an outside service, or is too large for one commit. */
export function handleInSteps<Of extends Command>(
  command: Of,
  run: Handler<Steps, Of>,
): CommandHandler {
  return {command, inWorkspace: run};
}

/** For a `signed-in` command, which belongs to no workspace. */
export function handleForAccount<Of extends Command>(
  command: Of,
  run: Handler<AccountContext, Of>,
): CommandHandler {
  return {command, forAccount: run};
}
