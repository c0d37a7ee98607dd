/** What the two waiting lists share: joining, being called in order, and being told. */
import {contactLabel} from '@domain/contacts/records';
import type {MessageContent} from '@domain/inbox/message';
import type {Wait} from '@domain/selling/records';
import type {StandardUse} from '@domain/templates/records';
import {defineJob, enqueue, type JobDefinition} from '@server/core/jobs/defineJob';
import {noticeTo} from '@server/core/notices/noticeTo';
import type {Unit} from '@server/core/store/Unit';
import {standardTemplateContent} from '@server/features/templates/standardTemplates';

type Joining = Pick<Wait, 'contactId' | 'kind' | 'listId' | 'subjectId' | 'name'> &
  Partial<Pick<Wait, 'qty' | 'partOfDay'>>;

/** Someone who is already waiting for the same thing keeps their place. */
export async function joinList({store, now}: Unit, joining: Joining): Promise<Wait> {
  const {contactId, subjectId} = joining;
  const [contact, theirs] = await Promise.all([
    store.contacts.require(contactId, 'contactId'),
    store.waits.find({where: {contactId, status: 'waiting'}, orderBy: 'createdAt'}),
  ]);
  const existing = theirs.find(wait => wait.subjectId === subjectId);
  return existing
    ? store.waits.update(existing, joining)
    : store.waits.create({
        qty: 1,
        partOfDay: 'any',
        ...joining,
        contactName: contactLabel(contact),
        status: 'waiting',
        problem: null,
        offers: [],
        acceptance: null,
        createdAt: now,
      });
}

interface News {
  content: MessageContent;
  /** The same as an approved template, for when no reply window is open. */
  template?: {use: StandardUse; values: Record<string, string>};
}

/** Says whether the customer could be told. Opt-outs and reply windows are respected. */
export async function tell(unit: Unit, wait: Wait, {content, template}: News): Promise<boolean> {
  const contact = await unit.store.contacts.get(wait.contactId);
  const {reason = null} = contact
    ? await noticeTo(unit, contact, {
        content,
        purpose: 'marketing',
        origin: {kind: 'wait', id: wait.id},
        whenShut: async channel =>
          template ? standardTemplateContent(unit, {...template, channel, contact}) : null,
      })
    : {reason: 'unreachable' as const};
  unit.store.waits.update(wait, {problem: reason});
  return reason === null;
}

const sliceSize = 20;

interface Call {
  listId: string;
  after?: Pick<Wait, 'id' | 'createdAt'>;
}

/**
 * A job that goes down a list in order of arrival, a slice to a transaction. `callSlice` says
 * whether to go on, and leaves on the records whatever makes a second run harmless.
 */
export function defineCall<Cause = unknown>(
  kind: string,
  callSlice: (unit: Unit, waits: Wait[], call: Call & Cause) => Promise<boolean>,
) {
  const job: JobDefinition<Call & Cause> = defineJob({
    kind,
    run: (scope, call) =>
      scope.transact(async unit => {
        const waits = await unit.store.waits.find({
          where: {listId: call.listId, status: 'waiting'},
          orderBy: 'createdAt',
          after: call.after,
          limit: sliceSize,
        });
        const last = waits[sliceSize - 1];
        if ((await callSlice(unit, waits, call)) && last) {
          enqueue(unit, job, {...call, after: {id: last.id, createdAt: last.createdAt}});
        }
      }),
  });
  return job;
}
