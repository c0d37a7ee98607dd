import {Text} from '@shared/components';

/** In the largest type, a longer amount wraps mid-number on a small phone. */
const maxLargeLength = 16;

/** The main amount of a card, already formatted. */
export function HeadlineAmount({children}: {children: string}) {
  return <Text variant={children.length > maxLargeLength ? 'header' : 'greeting'}>{children}</Text>;
}
