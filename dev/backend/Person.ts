import type {Command, InputOf, ResultOf} from '@domain/kernel/defineCommand';
import {newId} from '@domain/kernel/newId';
import type {Caller} from '@server/core/commands/handle';
import type {Server} from '@server/server';

export interface Login {
  uid: string;
  name: string;
  email: string;
}

/** Someone signed in, who sends commands through the real router. */
export class Person implements Login {
  readonly uid: string;
  readonly name: string;
  readonly email: string;

  constructor(
    readonly server: Server,
    login: Login,
    readonly workspaceId: string | null,
  ) {
    this.uid = login.uid;
    this.name = login.name;
    this.email = login.email;
  }

  run<Of extends Command>(
    {name}: Of,
    input: InputOf<Of>,
    {requestId = newId(), ...token}: Partial<Caller> & {requestId?: string} = {},
  ): Promise<ResultOf<Of>> {
    const {uid, email, server, workspaceId} = this;
    const caller = {
      uid,
      email,
      emailVerified: true,
      signedInAt: server.database.services.clock(),
      ...token,
    };
    return server.runCommand(caller, {name, workspaceId, requestId, input}) as Promise<
      ResultOf<Of>
    >;
  }
}
