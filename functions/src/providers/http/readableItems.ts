import {z} from 'zod';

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
