/** The format of a recorded webhook case. Unknown keys are errors, so that nothing passes unchecked. */
import {z} from 'zod';
import {channelTypes} from '@domain/channels/channelTypes';

const time = z.iso.datetime().transform(Date.parse);

const given = z.strictObject({
  contacts: z
    .array(
      z.strictObject({
        name: z.string(),
        phones: z.array(z.string()).default([]),
        handles: z.partialRecord(z.enum(channelTypes), z.string()).default({}),
      }),
    )
    .default([]),
  conversations: z
    .array(
      z.strictObject({
        contact: z.string(),
        status: z.enum(['open', 'closed']),
        aiEnabled: z.boolean().default(false),
        csatSent: z.boolean().default(false),
        lastCustomerMessageAt: time.optional(),
        postId: z.string().optional(),
      }),
    )
    .default([]),
  messages: z
    .array(
      z.strictObject({
        id: z.string(),
        contact: z.string(),
        direction: z.enum(['in', 'out']),
        text: z.string(),
        status: z.enum(['pending', 'sent', 'delivered', 'failed']),
        at: time,
        providerId: z.string().optional(),
      }),
    )
    .default([]),
  now: time.prefault('2027-01-07T15:10:00Z'),
  deliverConcurrently: z.boolean().default(false),
  sendResponseAfterDeliveries: z
    .strictObject({message: z.string(), providerId: z.string()})
    .optional(),
  profileLookupFails: z.boolean().default(false),
});

export const caseFile = z.strictObject({
  about: z.string().optional(),
  channel: z.enum(channelTypes),
  given: given.prefault({}),
  deliveries: z.array(z.unknown()),
  expect: z.record(z.string(), z.unknown()),
});

export type Given = z.infer<typeof given>;
