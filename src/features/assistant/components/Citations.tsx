import type {Citation} from '@domain/inbox/message';
import {Text} from '@shared/components';
import {useAssistantText} from '../locales';

export function Citations({citations, align}: {citations: Citation[]; align?: 'right'}) {
  const t = useAssistantText();
  return citations.map(({kind, id, label}) => (
    <Text key={id} variant="meta" color="secondary" align={align}>
      {t(`citation.${kind}`, {label})}
    </Text>
  ));
}
