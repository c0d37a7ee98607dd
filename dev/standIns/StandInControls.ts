import {setTimeout as sleep} from 'node:timers/promises';
import type {Delivery} from './Deliveries';
import type {Fault} from './faults';
import type {ReceivedMail} from './mail';

const mostPolls = 500;

/** Asks the stand-ins what they got and tells them how to misbehave, from any process. */
export class StandInControls {
  constructor(readonly url: string) {}

  async call<Answer>(method: string, path: string, body?: object): Promise<Answer> {
    const response = await fetch(`${this.url}${path}`, {
      method,
      headers: {'Content-Type': 'application/json'},
      body: body && JSON.stringify(body),
    });
    return (await response.json()) as Answer;
  }

  deliveries(accountId: string) {
    return this.call<Delivery[]>('GET', `/deliveries/${accountId}`);
  }

  mailTo(address: string) {
    return this.call<ReceivedMail[]>('GET', `/mail/to/${encodeURIComponent(address)}`);
  }

  inject(fault: Fault) {
    return this.call('POST', '/faults', fault);
  }

  clearFaults() {
    return this.call('DELETE', '/faults');
  }

  async untilHeld(): Promise<void> {
    for (let poll = 0; (await this.call<number>('GET', '/faults/held')) === 0; poll++) {
      if (poll === mostPolls) {
        throw new Error('No request reached the stand-in');
      }
      await sleep(20);
    }
  }

  releaseHeld() {
    return this.call('DELETE', '/faults/held');
  }
}
