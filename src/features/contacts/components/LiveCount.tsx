import {refusalText} from '@core/i18n/pooledText';
import {countMatches} from '@domain/segments/commands';
import type {TypedRule} from '@domain/segments/rules';
import {seconds} from '@domain/time/durations';
import {Text} from '@shared/components';
import {useCommandResult, useDebounced} from '@shared/hooks';
import {useContactsText} from '../locales';

export function LiveCount({rules}: {rules: TypedRule[]}) {
  const t = useContactsText();
  const settled = useDebounced(JSON.stringify({rules}), seconds(0.5));
  const input = countMatches.input.safeParse(JSON.parse(settled)).data;
  const {record, refusal} = useCommandResult(countMatches, input ?? null);

  function sentence() {
    if (record) {
      const {isEstimate, ...figures} = record;
      return t(isEstimate ? 'segment.estimate' : 'segment.matches', figures);
    }
    return refusal ? refusalText(refusal) : t(input ? 'segment.counting' : 'segment.incomplete');
  }

  return (
    <Text
      role="status"
      variant={record ? 'strong' : 'body'}
      color={record ? 'text' : 'secondary'}
      align="center">
      {sentence()}
    </Text>
  );
}
