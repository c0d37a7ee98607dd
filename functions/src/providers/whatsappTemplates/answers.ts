/** What Meta says about templates and preferences, in answers and in webhooks. */
import {z} from 'zod';
import type {RemoteTemplate, Review, ReviewStatus} from '@domain/templates/WhatsappBusiness';
import {wellFormed} from '@domain/text/wellFormed';
import {ifReadable, providerId, readableItems} from '../http/readableItems';

/** `FLAGGED` is only a warning, so it is not here and changes nothing. */
const statuses = new Map<string | undefined, ReviewStatus>([
  ['APPROVED', 'approved'],
  ['REINSTATED', 'approved'],
  ['PENDING', 'pending'],
  ['IN_APPEAL', 'pending'],
  ['REJECTED', 'rejected'],
  ['PAUSED', 'paused'],
  ['DISABLED', 'disabled'],
  ['ARCHIVED', 'disabled'],
  ['PENDING_DELETION', 'disabled'],
  ['DELETED', 'disabled'],
]);

const longestReason = 1000;

const id = z.union([providerId, z.number()]).transform(String);
const category = z.string().transform(name => (name === 'UTILITY' ? 'utility' : 'marketing'));
const reason = z
  .string()
  .nullish()
  .transform(text =>
    text && text !== 'NONE' ? wellFormed(text.slice(0, longestReason)) : undefined,
  );

export const creation = z
  .object({id, status: z.string(), category: category.optional()})
  .transform((answer): Review => ({
    providerId: answer.id,
    status: statuses.get(answer.status) ?? 'pending',
    category: answer.category,
  }));

export const reviewNotice = z
  .object({
    message_template_id: id,
    event: z.string().optional(),
    reason,
    rejection_info: z.object({reason}).optional().catch(undefined),
    new_category: category.optional(),
  })
  .transform((notice): Review => ({
    providerId: notice.message_template_id,
    status: statuses.get(notice.event),
    category: notice.new_category,
    reason: notice.rejection_info?.reason ?? notice.reason,
  }));

const component = z.object({
  type: z.string(),
  format: z.string().default('TEXT'),
  text: z.string().default(''),
  buttons: z
    .array(z.object({type: z.string(), text: z.string().default(''), url: z.string().default('')}))
    .default([]),
});

function needsNoValues({type, format, text, buttons}: z.infer<typeof component>) {
  return type === 'BUTTONS'
    ? buttons.every(
        button =>
          ['QUICK_REPLY', 'PHONE_NUMBER', 'URL'].includes(button.type) &&
          !button.url.includes('{{'),
      )
    : ['HEADER', 'FOOTER'].includes(type) && format === 'TEXT' && !text.includes('{{');
}

const template = z
  .object({
    id,
    name: z.string(),
    language: z.string(),
    status: z.string(),
    category: z.string(),
    rejected_reason: reason,
    components: z.array(component),
  })
  .transform(({components, ...listed}): RemoteTemplate => ({
    providerId: listed.id,
    name: listed.name,
    language: listed.language,
    category: category.parse(listed.category),
    status: statuses.get(listed.status) ?? 'disabled',
    reason: listed.rejected_reason,
    body: components.find(({type}) => type === 'BODY')?.text ?? '',
    buttons: components
      .flatMap(({buttons}) => buttons)
      .filter(({type}) => type === 'QUICK_REPLY')
      .map(({text}) => text),
    isSupported:
      listed.category !== 'AUTHENTICATION' &&
      components.every(each => each.type === 'BODY' || needsNoValues(each)),
  }));

export const templatePage = z.object({
  data: readableItems(template),
  paging: z
    .object({next: z.string().optional(), cursors: z.object({after: z.string()}).optional()})
    .optional(),
});

const preference = z
  .object({
    wa_id: ifReadable(providerId),
    user_id: ifReadable(providerId),
    category: z.literal('marketing_messages'),
    value: z.enum(['stop', 'resume']),
  })
  .refine(each => each.wa_id ?? each.user_id)
  .transform(each => ({
    sender: {handle: each.user_id, phone: each.wa_id && `+${each.wa_id}`},
    wantsMarketing: each.value === 'resume',
  }));

export const preferenceNotice = z.object({user_preferences: readableItems(preference)});

/** `TIER_250`, `TIER_2K` and so on, up to `TIER_UNLIMITED`. */
export const messagingLimit = z
  .object({whatsapp_business_manager_messaging_limit: z.string()})
  .transform(({whatsapp_business_manager_messaging_limit: tier}) => {
    const [, count, thousands] = /^TIER_(\d+)(K)?$/.exec(tier) ?? [];
    if (count) {
      return Number(count) * (thousands ? 1000 : 1);
    }
    return tier === 'TIER_UNLIMITED' ? Number.MAX_SAFE_INTEGER : null;
  });
