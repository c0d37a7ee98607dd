import {randomInt} from 'node:crypto';
import {Router} from 'express';
import {z} from 'zod';
import {graphError} from './graphError';

const component = z
  .looseObject({
    type: z.string(),
    text: z.string().max(1024).optional(),
    example: z.looseObject({}).optional(),
    buttons: z
      .array(z.looseObject({text: z.string().max(25)}))
      .max(10)
      .optional(),
  })
  .refine(({text = '', example}) => !text.includes('{{') || example);

const wording = z.object({components: z.array(component).min(1)});
const creation = wording.extend({
  name: z.string().regex(/^[a-z0-9_]{1,512}$/),
  language: z.string(),
  category: z.enum(['MARKETING', 'UTILITY', 'AUTHENTICATION']),
});

type Stored = z.infer<typeof creation> & {
  id: string;
  accountId: string;
  status: string;
  rejected_reason: string;
};

/** Keyed by template id. */
export type TemplateStore = Map<string, Stored>;

/** Empty for a template that was submitted to an earlier stand-in process. */
export function getButtonLabels(templates: TemplateStore, templateName: unknown): string[] {
  const template = [...templates.values()].findLast(({name}) => name === templateName);
  return template?.components.flatMap(({buttons = []}) => buttons.map(({text}) => text)) ?? [];
}

const defaultPageSize = 25;

/** Message templates and the daily tier. `POST /:id/review` and `POST /:id/tier` are ours, to act as Meta. */
export function templatesStandIn(templates: TemplateStore): Router {
  const tiers = new Map<string, string>();
  const ofAccount = (accountId: string) =>
    [...templates.values()].filter(each => each.accountId === accountId);

  return Router()
    .post('/:accountId/message_templates', ({params: {accountId}, body}, response) => {
      const {data} = creation.safeParse(body);
      if (
        !data ||
        ofAccount(accountId).some(
          ({name, language}) => name === data.name && language === data.language,
        )
      ) {
        return response.status(400).json(graphError(100, 'Invalid parameter'));
      }
      const id = String(randomInt(1e14, 2e14));
      templates.set(id, {...data, id, accountId, status: 'PENDING', rejected_reason: 'NONE'});
      return response.json({id, status: 'PENDING', category: data.category});
    })
    .get('/:accountId/message_templates', ({params, query, originalUrl}, response) => {
      const all = ofAccount(params.accountId);
      const start = Number(query.after ?? 0);
      const end = start + Number(query.limit ?? defaultPageSize);
      response.json({
        data: all.slice(start, end),
        paging: {
          cursors: {after: String(end)},
          next: end < all.length ? `${originalUrl}&after=${end}` : undefined,
        },
      });
    })
    .post('/:templateId/review', ({params, body}, response) =>
      response.json(
        Object.assign(templates.get(params.templateId) ?? {}, {
          status: body.event,
          rejected_reason: body.reason,
        }),
      ),
    )
    .post('/:phoneNumberId/tier', ({params, body}, response) =>
      response.json(tiers.set(params.phoneNumberId, body.tier).size),
    )
    .post('/:templateId', ({params, body}, response, next) => {
      const {data} = wording.safeParse(body);
      if (!data) {
        return next();
      }
      // The dev database outlives this process, so an id from an earlier run is taken too.
      Object.assign(templates.get(params.templateId) ?? {}, data, {
        status: 'PENDING',
        rejected_reason: 'NONE',
      });
      return response.json({success: true});
    })
    .get('/:templateId', ({params: {templateId: id}, query}, response, next) =>
      query.fields === 'components'
        ? response.json({id, components: templates.get(id)?.components ?? [{type: 'BODY'}]})
        : next(),
    )
    .get('/:phoneNumberId', ({params: {phoneNumberId: id}, query}, response, next) =>
      query.fields === 'whatsapp_business_manager_messaging_limit'
        ? response.json({id, [query.fields]: tiers.get(id) ?? 'TIER_2K'})
        : next(),
    );
}
