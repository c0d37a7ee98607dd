import type {CollectionName, RowOf} from '@domain/collections';
import type {Permission} from '@domain/team/permissions';
import type {PageQuery} from '@server/core/store/Table';
import {automatic, type Work} from '@server/core/store/Unit';
import type {Server} from '@server/server';
import {Person, type Login} from './Person';

/** A workspace and its owner: `run` acts as the owner, and the rest looks behind the scenes. */
export class Business extends Person {
  constructor(
    server: Server,
    owner: Login,
    override readonly workspaceId: string,
  ) {
    super(server, owner, workspaceId);
  }

  /** Works on the store directly, as the system. */
  async write<Result>(work: Work<Result>): Promise<Result> {
    const {database} = this.server;
    const workspace = await database.peek().workspaces.require(this.workspaceId);
    return database.scope(workspace, automatic('system')).batch(work);
  }

  list<Name extends CollectionName>(
    name: Name,
    query?: PageQuery<RowOf<Name>>,
  ): Promise<RowOf<Name>[]> {
    return this.server.database.peek(this.workspaceId)[name].find(query);
  }

  get<Name extends CollectionName>(name: Name, id: string): Promise<RowOf<Name>> {
    return this.server.database.peek(this.workspaceId)[name].require(id);
  }

  /** Makes someone a member, in an existing role or in a new one with just these permissions. */
  async addMember(login: Login, role: string | Permission[]): Promise<Person> {
    const {server, workspaceId} = this;
    const {uid, name, email} = login;
    await this.write(({store, now}) => {
      const roleId =
        typeof role === 'string'
          ? role
          : store.roles.create({name: 'Custom', permissions: role}).id;
      store.members.create({
        id: uid,
        uid,
        workspaceId,
        roleId,
        displayName: name,
        email,
        status: 'active',
        joinedAt: now,
      });
    });
    return new Person(server, login, workspaceId);
  }
}
