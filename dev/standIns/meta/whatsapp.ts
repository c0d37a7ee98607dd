import {Router} from 'express';
import {z} from 'zod';
import {newId} from '@domain/kernel/newId';
import type {Deliveries, Shown} from '../Deliveries';
import {limited} from '../limited';
import {originOf, serveMedia} from '../media';
import {graphError} from './graphError';
import {getButtonLabels, type TemplateStore} from './templates';

const option = (titleLength: number) =>
  z
    .object({id: z.string(), title: limited(titleLength)})
    .transform(({id, title}) => ({id, label: title}));

const addressing = z.object({
  messaging_product: z.literal('whatsapp'),
  to: z
    .string()
    .regex(/^\+\d+$/)
    .optional(),
  recipient: z
    .string()
    .regex(/^[A-Z]{2}\./)
    .optional(),
});

const templateComponent = z.object({
  type: z.string(),
  parameters: z.array(
    z.object({
      text: z
        .string()
        .regex(/^[^\n\t]+$/)
        .optional(),
      payload: z.string().optional(),
    }),
  ),
});

const linked = z.object({
  link: z.url(),
  caption: limited(1024).default(''),
  filename: z.string().optional(),
});
const media: z.ZodType<Shown> = z.union([
  z
    .object({type: z.literal('image'), image: linked})
    .transform(({type, image}) => ({text: image.caption, files: [{kind: type, url: image.link}]})),
  z.object({type: z.literal('document'), document: linked}).transform(({type, document}) => ({
    text: document.caption,
    files: [{kind: type, url: document.link, name: document.filename}],
  })),
]);

/** Each kind of message, within WhatsApp's limits, as the customer sees it. */
const content: z.ZodType<Shown> = z.union([
  media,
  z
    .object({type: z.literal('text'), text: z.object({body: limited(4096)})})
    .transform(({text}) => ({text: text.body, choices: []})),
  z
    .object({
      type: z.literal('interactive'),
      interactive: z.object({
        header: media.optional(),
        body: z.object({text: limited(1024)}),
        action: z.union([
          z
            .object({buttons: z.array(z.object({reply: option(20)})).max(3)})
            .transform(({buttons}) => buttons.map(({reply}) => reply)),
          z
            .object({
              button: limited(20),
              sections: z.tuple([z.object({rows: z.array(option(24)).max(10)})]),
            })
            .transform(({sections}) => sections[0].rows),
        ]),
      }),
    })
    .transform(({interactive}) => ({
      ...interactive.header,
      text: interactive.body.text,
      choices: interactive.action,
    })),
  z
    .object({
      type: z.literal('template'),
      template: z.object({name: z.string(), components: z.array(templateComponent)}),
    })
    .transform(({template}) => {
      const parameters = template.components.flatMap(component => component.parameters);
      return {
        text: `Template ${template.name}: ${parameters.flatMap(({text}) => text ?? []).join(', ')}`,
        choices: parameters.flatMap(({payload}) =>
          payload ? [{id: payload, label: payload}] : [],
        ),
      };
    }),
]);

export const whatsappStandIn = (deliveries: Deliveries, templates: TemplateStore) =>
  Router()
    .get('/:phoneNumberId', ({params, query}, response, next) =>
      String(query.fields).includes('display_phone_number')
        ? response.json({
            id: params.phoneNumberId,
            verified_name: 'WhatsApp Business',
            display_phone_number: `+1 555-010-${params.phoneNumberId.slice(-4)}`,
          })
        : next(),
    )
    .get('/media/:name', serveMedia)
    .get('/:mediaId', (request, response, next) =>
      request.query.fields
        ? next()
        : response.json({url: `${originOf(request)}/meta/media/${request.params.mediaId}`}),
    )
    .post('/:phoneNumberId/messages', ({params, body}, response, next) => {
      if (!body.messaging_product) {
        return next();
      }
      const address = addressing.safeParse(body).data;
      const to = address?.to ?? address?.recipient;
      const shown: Shown | undefined = content.safeParse(body).data;
      if (!to || !shown) {
        return response.status(400).json(graphError(100, 'Invalid parameter'));
      }
      const providerId = `wamid.${newId()}`;
      const buttonLabels = getButtonLabels(templates, body.template?.name);
      const choices = (shown.choices ?? []).map((choice, index) => ({
        ...choice,
        label: buttonLabels[index] ?? choice.label,
      }));
      deliveries.add({
        ...shown,
        choices,
        accountId: params.phoneNumberId,
        to,
        providerId,
        request: body,
      });
      return response.json({messaging_product: 'whatsapp', messages: [{id: providerId}]});
    });
