import type {Contact} from '@domain/contacts/records';
import {defineJob, enqueue, type JobDefinition} from '@server/core/jobs/defineJob';
import type {Unit} from '@server/core/store/Unit';

const sliceSize = 500;

interface Sweep<Subject> {
  kind: string;
  /** Asked before each slice. */
  isWanted(unit: Unit, subject: Subject): Promise<boolean>;
  visit(unit: Unit, contact: Contact, subject: Subject): void | Promise<void>;
  /** Commits with the last slice. */
  finish?(unit: Unit, subject: Subject): Promise<void>;
}

/** A job that visits every contact, a slice to a run. */
export function contactSweep<Subject>({kind, isWanted, visit, finish}: Sweep<Subject>) {
  const job: JobDefinition<{subject: Subject; afterId?: string}> = defineJob({
    kind,
    run: (scope, {subject, afterId}) =>
      scope.batch(async unit => {
        if (!(await isWanted(unit, subject))) {
          return;
        }
        const contacts = await unit.store.contacts.find({
          limit: sliceSize,
          after: afterId ? {id: afterId} : null,
        });
        for (const contact of contacts) {
          await visit(unit, contact, subject);
        }
        const last = contacts[sliceSize - 1];
        await (last ? enqueue(unit, job, {subject, afterId: last.id}) : finish?.(unit, subject));
      }),
  });
  return job;
}
