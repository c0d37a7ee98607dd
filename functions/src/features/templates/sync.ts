/** Copies templates and their review status from Meta. */
import {chunked} from '@domain/kernel/lists';
import {unsubmitted} from '@domain/templates/records';
import {knownVariables} from '@domain/templates/variables';
import type {RemoteTemplate, WhatsappBusiness} from '@domain/templates/WhatsappBusiness';
import {providerNameOf, variablesOf} from '@domain/templates/wording';
import {minutes} from '@domain/time/durations';
import {defineJob, schedule, type JobName} from '@server/core/jobs/defineJob';
import {stableId} from '@server/core/store/stableId';
import type {Scope, Unit} from '@server/core/store/Unit';
import {connectedAccounts, type WhatsappAccount} from './accounts';
import {applyReview} from './review';

const templatesPerCommit = 200;
/** Meta's webhook may be lost, or arrive before the submission's response. */
const pollInterval = minutes(10);

const reviewPollJob: JobName<object> = {kind: 'templates.refresh'};

/** Returns the number of templates created, which is 0 unless `importsNew`. */
async function mergeRemoteTemplates(
  unit: Unit,
  remotes: RemoteTemplate[],
  channelIds: string[],
  importsNew: boolean,
) {
  const {templates, contactFields} = unit.store;
  const [localTemplates, fields] = await Promise.all([
    templates.find({where: {channel: 'whatsapp'}}),
    contactFields.find(),
  ]);
  let addedCount = 0;
  for (const remote of remotes) {
    const {providerId, name, body, buttons, language, category} = remote;
    // Matched by name when the response to its submission was lost.
    const existing = localTemplates.find(each =>
      each.providerId
        ? each.providerId === providerId
        : providerNameOf(each) === name && each.language === language,
    );
    const link = {providerId, providerName: name, channelIds};
    if (existing?.status === 'draft' && existing.body !== body) {
      templates.update(existing, link);
    } else if (existing || importsNew) {
      const base = existing ?? {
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
      const status = existing?.status ?? remote.status;
      await applyReview(
        unit,
        templates.put(existing ?? null, {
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
      addedCount += existing ? 0 : 1;
    }
  }
  return addedCount;
}

export async function syncTemplates(
  scope: Scope,
  meta: WhatsappBusiness,
  accounts: readonly WhatsappAccount[],
  {importsNew = false} = {},
) {
  const counts = {added: 0, unsupported: 0};
  for (const {credentials, channelIds} of accounts) {
    const remotes = await meta.listTemplates(credentials);
    const supported = remotes.filter(({isSupported}) => isSupported);
    counts.unsupported += remotes.length - supported.length;
    for (const chunk of chunked(supported, templatesPerCommit)) {
      counts.added += await scope.batch(unit =>
        mergeRemoteTemplates(unit, chunk, channelIds, importsNew),
      );
    }
  }
  return counts;
}

export const scheduleReviewPoll = (unit: Unit) =>
  schedule(unit, reviewPollJob, {}, {key: 'all', at: unit.now + pollInterval});

export const createReviewPollJob = (meta: WhatsappBusiness) =>
  defineJob<object>({
    kind: reviewPollJob.kind,
    async run(scope) {
      const [hasPending, accounts] = await scope.batch(unit =>
        Promise.all([unit.store.templates.exists({status: 'pending'}), connectedAccounts(unit)]),
      );
      if (hasPending && accounts.length > 0) {
        await syncTemplates(scope, meta, accounts);
        await scope.batch(scheduleReviewPoll);
      }
    },
  });
