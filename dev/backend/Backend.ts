import {deleteApp, initializeApp, type App} from 'firebase-admin/app';
import type {InputOf} from '@domain/kernel/defineCommand';
import {newId} from '@domain/kernel/newId';
import {createWorkspace} from '@domain/workspace/commands';
import {createServer, type Dependencies, type Server} from '@server/server';
import {samplePassword} from '../sample/logins';
import {devDependencies, type ServerAddresses} from '../server/devDependencies';
import {StandInControls} from '../standIns/StandInControls';
import {Business} from './Business';
import {Clock} from './Clock';
import {Person, type Login} from './Person';

type BusinessOptions = Partial<InputOf<typeof createWorkspace>> & {owner?: Partial<Login>};

/** The real server in this process, on the emulators. Samples, tests and benchmarks drive it. */
export class Backend {
  readonly clock = new Clock();
  readonly server: Server;
  readonly standIns: StandInControls;
  private readonly firebase: App;

  constructor(
    readonly projectId: string,
    readonly addresses: ServerAddresses,
    overrides: Partial<Dependencies> = {},
  ) {
    if (!process.env.FIRESTORE_EMULATOR_HOST) {
      throw new Error('The emulators are not running.');
    }
    this.firebase = initializeApp({projectId}, newId());
    this.server = createServer({
      ...devDependencies(this.firebase, addresses),
      clock: this.clock.now,
      ...overrides,
    });
    this.standIns = new StandInControls(addresses.standInsUrl);
  }

  get services() {
    return this.server.database.services;
  }

  /** Someone with a verified account and no workspace. */
  async createPerson({
    name = 'Olivia Ortega',
    email = `${newId().toLowerCase()}@hilanda.test`,
  }: Partial<Login> = {}): Promise<Person> {
    const {uid} = await this.services.auth.createUser({
      email,
      password: samplePassword,
      displayName: name,
      emailVerified: true,
    });
    return new Person(this.server, {uid, name, email}, null);
  }

  async createBusiness({owner, ...details}: BusinessOptions = {}): Promise<Business> {
    const person = await this.createPerson(owner);
    const {workspaceId} = await person.run(createWorkspace, {
      name: 'Test Shop',
      currency: 'PEN',
      timeZone: 'America/Lima',
      country: 'PE',
      language: 'en',
      ownerName: person.name,
      ...details,
    });
    return new Business(this.server, person, workspaceId);
  }

  /** Runs what is due by this clock, and what that makes due, until nothing is. */
  async settle(): Promise<void> {
    let ran: number;
    do {
      ran = await this.server.jobs.runDueJobs(this.clock.now());
    } while (ran > 0);
  }

  async passTime(milliseconds: number): Promise<void> {
    this.clock.advance(milliseconds);
    await this.settle();
  }

  async stop(): Promise<void> {
    await this.services.firestore.terminate();
    await deleteApp(this.firebase);
  }
}
