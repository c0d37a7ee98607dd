import type {z} from 'zod';
import type {Permission} from '../team/permissions';

/** Beside permissions: any active member of the workspace, or anyone who is signed in. */
export type CommandAccess = Permission | 'member' | 'signed-in';

export interface Command<Input extends z.ZodType = z.ZodType, Result = unknown> {
  name: string;
  permission: CommandAccess;
  input: Input;
  result?: Returns<Result>;
}

export type InputOf<Of extends Command> = z.input<Of['input']>;
export type ParsedInputOf<Of extends Command> = z.output<Of['input']>;
export type ResultOf<Of extends Command> =
  Of extends Command<z.ZodType, infer Result> ? Result : never;

interface Returns<Result> {
  readonly type?: Result;
}

/** States a command's result for the compiler; nothing is checked at run time. */
export const returns = <Result>(): Returns<Result> => ({});

/** The one declaration that the form, the client call and the server's router share. */
export function defineCommand<Input extends z.ZodType, Result = void>(
  command: Command<Input, Result>,
): Command<Input, Result> {
  return command;
}
