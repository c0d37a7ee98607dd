/** The pieces that providers' payloads are read with. */
import {z} from 'zod';
import type {MessageContent} from '@domain/inbox/message';
import {seconds} from '@domain/time/durations';

/** A list in which an item that cannot be read is left out, instead of failing the rest. */
export const readableItems = <Item extends z.ZodType>(item: Item) =>
  z
    .array(z.unknown())
    .catch([])
    .transform(items =>
      items.flatMap((each): z.output<Item>[] => {
        const parsed = item.safeParse(each);
        return parsed.success ? [parsed.data] : [];
      }),
    );

/** A field that counts as missing when it is not what it should be. */
export const ifReadable = <Schema extends z.ZodType>(schema: Schema) =>
  schema.optional().catch(undefined);

export const textOrEmpty = z.string().catch('');
/** Printable ASCII, which keeps it within the 1,500 bytes that a query can look for. */
export const providerId = z.string().regex(/^[ -~]{1,512}$/);
export const epochSeconds = z.coerce.number().int().positive().transform(seconds);
/** An agent may open it, so it is never a script or another app's address. */
export const webAddress = z.url({protocol: /^https?$/});

export const placeholder: MessageContent = {text: '', unsupported: true};
