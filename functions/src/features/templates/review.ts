/** Everything that sets a WhatsApp template's status, which is always Meta's answer. */
import {chunked} from '@domain/kernel/lists';
import {Refusal} from '@domain/kernel/Refusal';
import * as commands from '@domain/templates/commands';
import {unsubmitted, type Template} from '@domain/templates/records';
import {exampleValues} from '@domain/templates/standardDrafts';
import {knownVariables, valuesFor} from '@domain/templates/variables';
import type {
  RemoteTemplate,
  Review,
  Submission,
  WhatsappBusiness,
} from '@domain/templates/WhatsappBusiness';
import {providerNameOf, variablesOf} from '@domain/templates/wording';
import {hours, minutes} from '@domain/time/durations';
import type {Workspace} from '@domain/workspace/records';
import {handleInSteps} from '@server/core/commands/handle';
import {defineJob, schedule, type JobDefinition} from '@server/core/jobs/defineJob';
import {stableId} from '@server/core/store/stableId';
import type {Scope, Unit} from '@server/core/store/Unit';
import {notifyAllWho} from '@server/core/team/notify';
import {connectedAccounts} from './accounts';

const templatesPerCommit = 200;
/** Meta's webhook may be missed, or come before the submission's own answer. */
const askAgainAfter = minutes(10);

async function applyReview(unit: Unit, template: Template, review: Review) {
  const {category = template.category, reason} = review;
  const status = review.status ?? template.status;
  const isChanged = status !== template.status;
  unit.store.templates.update(template, {
    status,
    category,
    reviewNote: reason ?? (isChanged ? null : template.reviewNote),
  });
  if (isChanged && status !== 'pending') {
    await notifyAllWho(unit, 'templates.edit', {
      topic: 'admin',
      kind: status === 'approved' ? 'templateApproved' : 'templateStopped',
      values: {name: template.name},
      link: `/templates/${template.id}`,
    });
  }
}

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

/** Says how many were new. */
async function adopt(
  unit: Unit,
  remotes: RemoteTemplate[],
  channelIds: string[],
  takesNew: boolean,
) {
  const {templates, contactFields} = unit.store;
  const [own, fields] = await Promise.all([
    templates.find({where: {channel: 'whatsapp'}}),
    contactFields.find(),
  ]);
  let added = 0;
  for (const remote of remotes) {
    const {providerId, name, body, buttons, language, category} = remote;
    // Found by name when the answer to its submission was lost.
    const known = own.find(each =>
      each.providerId
        ? each.providerId === providerId
        : providerNameOf(each) === name && each.language === language,
    );
    const link = {providerId, providerName: name, channelIds};
    if (known?.status === 'draft' && known.body !== body) {
      templates.update(known, link);
    } else if (known || takesNew) {
      const base = known ?? {
        ...unsubmitted,
        id: stableId(providerId),
        channel: 'whatsapp' as const,
        name: name.replace(/_/g, ' '),
        subject: '',
        use: null,
        variables: [],
        category,
      };
      const variables = variablesOf({...base, body}, knownVariables(base.use, fields));
      const status = known?.status ?? remote.status;
      await applyReview(
        unit,
        templates.put(known ?? null, {
          ...base,
          ...link,
          body,
          buttons,
          language,
          variables,
          status,
        }),
        remote,
      );
      added += known ? 0 : 1;
    }
  }
  return added;
}

export function templateReview(meta: WhatsappBusiness) {
  async function pull(scope: Scope, {takesNew}: {takesNew: boolean}) {
    const accounts = await scope.batch(connectedAccounts);
    const counts = {added: 0, unsupported: 0};
    for (const {credentials, channelIds} of accounts) {
      const remotes = await meta.listTemplates(credentials);
      const supported = remotes.filter(({isSupported}) => isSupported);
      counts.unsupported += remotes.length - supported.length;
      for (const some of chunked(supported, templatesPerCommit)) {
        counts.added += await scope.batch(unit => adopt(unit, some, channelIds, takesNew));
      }
    }
    return accounts.length > 0 ? counts : null;
  }

  const askAgain = (unit: Unit) =>
    schedule(unit, refreshJob, {}, {key: 'all', at: unit.now + askAgainAfter});

  const refreshJob: JobDefinition<object> = defineJob({
    kind: 'templates.refresh',
    async run(scope) {
      const isAwaited = (unit: Unit) => unit.store.templates.exists({status: 'pending'});
      if ((await scope.batch(isAwaited)) && (await pull(scope, {takesNew: false}))) {
        await scope.batch(askAgain);
      }
    },
  });

  const submit = handleInSteps(
    commands.submitTemplate,
    async ({batch, commit, workspace}, {templateId, channelId}) => {
      const [template, accounts] = await batch(unit =>
        Promise.all([unit.store.templates.require(templateId), connectedAccounts(unit)]),
      );
      if (template.status !== 'draft') {
        return;
      }
      const account = accounts.find(({channelIds}) => channelIds.includes(channelId));
      if (!account) {
        throw new Refusal('whatsapp-not-connected');
      }
      const {credentials, channelIds} = account;
      const isInAccount = template.channelIds.some(id => channelIds.includes(id));
      const submission = submissionOf(
        isInAccount ? template : {...template, providerId: null},
        workspace,
      );
      const review = await meta.submitTemplate(credentials, submission);
      await commit(async unit => {
        const current = unit.store.templates.update(
          await unit.store.templates.require(templateId),
          {providerId: review.providerId, providerName: submission.name, channelIds},
        );
        if (current.body === template.body) {
          await applyReview(unit, current, review);
          askAgain(unit);
        }
      });
    },
  );

  const pullAll = handleInSteps(commands.pullTemplates, async scope => {
    const counts = await pull(scope, {takesNew: true});
    if (!counts) {
      throw new Refusal('whatsapp-not-connected');
    }
    return counts;
  });

  async function onNotice(unit: Unit, payload: unknown) {
    const review = meta.readReview(payload);
    const template =
      review && (await unit.store.templates.first({where: {providerId: review.providerId}}));
    if (review && template) {
      // A draft has been reworded since, so this verdict is about words that it no longer has.
      await applyReview(
        unit,
        template,
        template.status === 'draft' ? {...review, status: undefined, reason: undefined} : review,
      );
    }
  }

  return {commands: [submit, pullAll], jobs: [refreshJob], onNotice};
}
