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
  files: {kind: 'image' | 'document'; url: string; name?: string}[];
  /** The request as the provider got it. */
  request: unknown;
  at: number;
}

/** What a delivery shows; whatever is left out is empty. */
export type Shown = Partial<Pick<Delivery, 'text' | 'choices' | 'files'>>;

export class Deliveries {
  private readonly all: Delivery[] = [];

  readonly router = Router().get('/deliveries/:accountId', ({params}, response) =>
    response.json(this.all.filter(({accountId}) => accountId === params.accountId)),
  );

  add(delivery: Shown & Omit<Delivery, 'at' | keyof Shown>): void {
    this.all.push({text: '', choices: [], files: [], ...delivery, at: Date.now()});
  }
}
