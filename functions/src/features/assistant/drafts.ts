/** Answers that go to a member and not to a customer. */
import * as commands from '@domain/assistant/commands';
import {plainHandoff} from '@domain/assistant/handoff';
import {customerTexts, linesOf} from '@domain/assistant/lines';
import type {Source} from '@domain/assistant/records';
import {handoffText} from '@domain/assistant/wording';
import {blankContact} from '@domain/contacts/records';
import {newId} from '@domain/kernel/newId';
import {Refusal} from '@domain/kernel/Refusal';
import type {Permission} from '@domain/team/permissions';
import {requirePermission} from '@server/core/commands/admit';
import {handleInSteps} from '@server/core/commands/handle';
import type {Scope, Work} from '@server/core/store/Unit';
import {latestMessages} from './history';
import {compose} from './model/compose';
import {readSettings} from './settings';
import type {Finding} from './tools/Tool';

/** A draft shows an agent nothing that their role hides. */
const permissionToSee: Record<Source, Permission> = {
  articles: 'inbox.view',
  catalogue: 'catalogue.view',
  agenda: 'agenda.view',
};

export const suggestReply = handleInSteps(
  commands.suggestReply,
  async (steps, {conversationId}) => {
    requirePermission(steps.actor, 'inbox.view');
    const [{channelType, contactId}, messages, settings] = await steps.batch(unit =>
      Promise.all([
        unit.store.conversations.require(conversationId),
        latestMessages(unit, {conversationId}),
        readSettings(unit),
      ]),
    );
    const allowedSources = settings.allowedSources.filter(source =>
      steps.actor.permissions.includes(permissionToSee[source]),
    );
    const lines = linesOf(
      messages.slice(0, messages.findLastIndex(({direction}) => direction === 'in') + 1),
    );
    const outcome =
      lines.length > 0 &&
      (await compose(
        steps,
        {manner: {...settings, allowedSources}, channelType, lines},
        {contactId},
      ));
    if (!outcome || 'reason' in outcome) {
      throw new Refusal('no-suggestion');
    }
    return outcome;
  },
);

class Undone extends Error {
  constructor(readonly finding: Finding) {
    super();
  }
}

/** Runs a change for a made-up customer, with every real check, and drops it before the commit. */
const withoutCommitting = ({batch}: Scope, contactId: string, work: Work<Finding>) =>
  batch(async unit => {
    unit.store.contacts.create({...blankContact('inbound', unit.now), id: contactId});
    throw new Undone(await work(unit));
  }).catch((error: unknown) => (error instanceof Undone ? error.finding : Promise.reject(error)));

export const rehearse = handleInSteps(commands.rehearse, async (steps, {manner, lines}) => {
  const contactId = newId();
  const said = customerTexts(lines);
  const reason = plainHandoff(said.slice(-1));
  const outcome = reason
    ? {reason}
    : await compose(
        steps,
        {manner, lines, channelType: 'webchat'},
        {contactId, commit: work => withoutCommitting(steps, contactId, work)},
      );
  return 'reason' in outcome
    ? {
        text: handoffText(outcome.reason, said, steps.workspace.language),
        citations: [],
        handoff: outcome.reason,
      }
    : {...outcome, handoff: null};
});
