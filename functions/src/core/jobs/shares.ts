/** A backlog too large for one worker is dealt out in shares, each of which wakes the trigger. */
import {chunked} from '@domain/kernel/lists';
import {hours} from '@domain/time/durations';
import type {Services} from '../services';

export const queues = ['jobs', 'timers'] as const;

export interface JobAddress {
  workspaceId: string;
  queue: (typeof queues)[number];
  id: string;
}

export const jobsPerShare = 200;
/** Stands where a workspace's id would, since a share spans many. No real id starts this way. */
export const holderOfShares = '_shares';

const sharesIn = ({firestore}: Services) =>
  firestore.collection(`workspaces/${holderOfShares}/jobs`);

/** A share only names its jobs. If it is lost, they are still due at the next sweep. */
export async function dealOut(services: Services, due: readonly JobAddress[]): Promise<void> {
  const shares = chunked(due, jobsPerShare);
  // One that nobody took falls due like any job, and is then deleted for having no workspace.
  const expiry = {shard: 0, dueAt: services.clock() + hours(1)};
  await Promise.all(shares.map(payload => sharesIn(services).add({payload, ...expiry})));
  services.meter.written += shares.length;
}

/** Empty when it has been taken already. */
export async function takeShare(services: Services, id: string): Promise<JobAddress[]> {
  const share = await sharesIn(services).doc(id).get();
  await share.ref.delete();
  services.meter.read += 1;
  services.meter.written += 1;
  return share.get('payload') ?? [];
}
