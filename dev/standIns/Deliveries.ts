import {Router} from 'express';
import type {Choice} from '@domain/inbox/message';

/** A message that a stand-in accepted: what the customer would see on their phone. */
export interface Delivery {
  /** The business's account at the provider. */
  accountId: string;
  to: string;
  providerId: string;
  text: string;
  choices: Choice[];
  /** The request as the provider got it. */
  request: unknown;
  at: number;
}

export class Deliveries {
  private readonly all: Delivery[] = [];

  readonly router = Router().get('/deliveries/:accountId', ({params}, response) =>
    response.json(this.all.filter(({accountId}) => accountId === params.accountId)),
  );

  add(delivery: Omit<Delivery, 'at'>): void {
    this.all.push({...delivery, at: Date.now()});
  }
}
