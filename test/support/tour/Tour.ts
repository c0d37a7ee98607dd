import type {Person} from '@dev/backend/Person';
import {uploadFile} from '@dev/backend/uploadFile';
import type {Customer} from '@dev/customers/Line';
import {drawProduct} from '@dev/sample/productPictures';
import type {Sample} from '@dev/sample/Sample';
import type {FilePurpose} from '@domain/files/records';
import type {Command, InputOf} from '@domain/kernel/defineCommand';
import type {Job} from '@domain/system/records';
import {chatWith} from '../selling';

export type Step =
  | {kind: 'command'; name: string; command: Command; input: unknown; person: Person}
  | {kind: 'page'; name: string; method: string; url: string}
  | {kind: 'webhook' | 'job'; name: string};

/** Is handed each step, and gives back its result. What the tour does between steps is set-up. */
export type Observer = <Result>(step: Step, take: () => Promise<Result>) => Promise<Result>;

let customers = 0;
let picture: Promise<Buffer> | undefined;

export const smallPhoto = () => (picture ??= drawProduct('scarf', '#B9573A'));

export const newCustomer = (): Customer => ({
  name: `Visitor ${++customers}`,
  id: String(51944000000 + customers),
});

export class Tour {
  constructor(
    readonly sample: Sample,
    readonly observe: Observer,
  ) {}

  run<Of extends Command>(command: Of, input: InputOf<Of>, person: Person = this.sample.business) {
    return this.observe({kind: 'command', name: command.name, command, input, person}, () =>
      person.run(command, input),
    );
  }

  webhook(name: string, line, payload: object): Promise<void> {
    return this.observe({kind: 'webhook', name}, () => line.deliver(payload));
  }

  page(name: string, url: string, {method = 'GET', ...request}: RequestInit = {}) {
    return this.observe({kind: 'page', name, method, url}, async () => {
      const response = await fetch(url, {method, ...request});
      const body = await response.text();
      if (!response.ok) {
        throw new Error(`${name} answered ${response.status}: ${body}`);
      }
      return body;
    });
  }

  /** Runs the queued jobs and those that they queue, one at a time, and `most` at most. */
  async runJobs(most = Infinity) {
    for (let count = 0; count < most; count++) {
      const [job] = await this.waitingIn('jobs');
      if (!job) {
        return;
      }
      await this.runJob(job);
    }
  }

  /** For a job that visits every contact: its slices are alike, so the rest are dropped. */
  async runFirstSlice() {
    await this.runJobs(1);
    await this.sample.business.write(async ({store: {jobs}}) =>
      (await jobs.find()).forEach(job => jobs.remove(job)),
    );
  }

  /** Runs the next timer of this kind alone, as of its due time. */
  async runTimer(kind: string) {
    const timer = (await this.waitingIn('timers')).find(each => each.kind === kind);
    if (!timer) {
      throw new Error(`No ${kind} is scheduled`);
    }
    await this.sample.business.write(({store}) => {
      store.timers.remove(timer);
      store.jobs.create(timer);
    });
    await this.runJob(timer);
  }

  /** Someone new who has just written on WhatsApp. */
  async chat(text?: string) {
    const customer = newCustomer();
    return {customer, ...(await chatWith(this.sample.whatsapp, customer, text))};
  }

  async upload(purpose: FilePurpose, mimeType: string, content: Buffer | string) {
    return (await uploadFile(this.sample.business, {purpose, name: 'upload', mimeType, content}))
      .id;
  }

  async uploadPhoto(purpose: FilePurpose) {
    return this.upload(purpose, 'image/jpeg', await smallPhoto());
  }

  private async waitingIn(queue: 'jobs' | 'timers') {
    return (await this.sample.business.list(queue)).sort((a, b) => a.dueAt - b.dueAt);
  }

  private async runJob({id, kind, dueAt}: Job) {
    const {backend, business} = this.sample;
    const wait = Math.max(0, dueAt - backend.clock.now());
    backend.clock.advance(wait);
    await this.observe({kind: 'job', name: kind}, () =>
      backend.server.jobs.runNewJob(business.workspaceId, id, dueAt),
    );
    backend.clock.advance(-wait);
    const {jobs, failedJobs} = backend.server.database.peek(business.workspaceId);
    if ((await Promise.all([jobs.get(id), failedJobs.exists({})])).some(Boolean)) {
      throw new Error(`${kind} failed`);
    }
  }
}
