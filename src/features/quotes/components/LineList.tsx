import {toMoney} from '@domain/money/decimal';
import type {QuoteLine} from '@domain/quotes/lines';
import {lineAmount} from '@domain/quotes/quoteTotals';
import {lineSum} from '@domain/quotes/wording';
import {Group, GroupRow, Text} from '@shared/components';
import {useFormatsIn} from '../hooks/useQuoteLook';

export function LineList({
  title,
  lines,
  currency,
}: {
  title: string;
  lines: readonly QuoteLine[];
  currency?: string;
}) {
  const formats = useFormatsIn(currency);
  return (
    <Group title={title}>
      {lines.map((line, index) => (
        <GroupRow
          key={index}
          label={line.name}
          hint={lineSum(line, formats)}
          trailing={<Text variant="strong">{formats.money(toMoney(lineAmount(line)))}</Text>}
        />
      ))}
    </Group>
  );
}
