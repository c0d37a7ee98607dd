import {createHash} from 'node:crypto';

/** The same parts give the same id, so two writers of one thing collide instead of duplicating. */
export const stableId = (...parts: string[]) =>
  createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 24);
