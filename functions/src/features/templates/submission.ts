import {Refusal} from '@domain/kernel/Refusal';
import {isSubmittable, type Template} from '@domain/templates/records';
import {exampleValues} from '@domain/templates/standardDrafts';
import {valuesFor} from '@domain/templates/variables';
import type {Submission, WhatsappBusiness} from '@domain/templates/WhatsappBusiness';
import {providerNameOf} from '@domain/templates/wording';
import {hours} from '@domain/time/durations';
import type {Workspace} from '@domain/workspace/records';
import type {Scope} from '@server/core/store/Unit';
import {connectedAccounts, type WhatsappAccount} from './accounts';
import {applyReview} from './review';
import {scheduleReviewPoll, syncTemplates} from './sync';

function submissionOf(template: Template, workspace: Workspace): Submission {
  const contact = {names: 'Ana Ruiz', company: '', customFields: {}};
  const values = valuesFor(template, {
    workspace,
    contact,
    values: exampleValues[workspace.language],
  });
  return {
    ...template,
    name: providerNameOf(template),
    examples: [...values].map(([name, example]) => ({name, example})),
    // A reminder that arrives after its appointment does harm. Meta allows this only for utility.
    lifetime: template.use === 'reminder' && template.category === 'utility' ? hours(1) : undefined,
  };
}

async function submitToAccount(
  {workspace, transact}: Scope,
  meta: WhatsappBusiness,
  template: Template,
  {credentials, channelIds}: WhatsappAccount,
): Promise<void> {
  const isInAccount = template.channelIds.some(id => channelIds.includes(id));
  const submission = submissionOf(
    isInAccount ? template : {...template, providerId: null},
    workspace,
  );
  const review = await meta.submitTemplate(credentials, submission);
  await transact(async unit => {
    const {templates} = unit.store;
    const current = templates.update(await templates.require(template.id), {
      providerId: review.providerId,
      providerName: submission.name,
      channelIds,
    });
    if (current.body === template.body) {
      await applyReview(unit, current, review);
      scheduleReviewPoll(unit);
    }
  });
}

/** Submits to the account of number `channelId`. Idempotent: templates that Meta has are skipped. */
export async function submitTemplates(
  scope: Scope,
  meta: WhatsappBusiness,
  templateIds: readonly string[],
  channelId: string,
): Promise<void> {
  const accounts = await scope.batch(connectedAccounts);
  const account = accounts.find(({channelIds}) => channelIds.includes(channelId));
  if (!account) {
    throw new Refusal('whatsapp-not-connected');
  }
  // Meta rejects a duplicate name, so templates that the account already holds are linked first.
  await syncTemplates(scope, meta, [account]);
  const connectedChannelIds = accounts.flatMap(({channelIds}) => channelIds);
  for (const templateId of templateIds) {
    const template = await scope.batch(({store}) => store.templates.require(templateId));
    if (isSubmittable(template, connectedChannelIds)) {
      await submitToAccount(scope, meta, template, account);
    }
  }
}
