import {useWatch} from 'react-hook-form';
import {useLanguage} from '@core/i18n/defineTexts';
import {isPresent} from '@domain/kernel/lists';
import {figuresOf} from '@domain/quotes/lines';
import type {Taxing} from '@domain/quotes/quoteTotals';
import {totalRows} from '@domain/quotes/wording';
import {Inline, Stack, Text} from '@shared/components';
import type {Form} from '@shared/hooks';
import {asLinesForm, type WithLines} from '../hooks/linesForm';
import {useFormatsIn} from '../hooks/useQuoteLook';

interface Props {
  priced: Parameters<typeof totalRows>[0];
  currency?: string;
  onlyTotal?: boolean;
}

export function Totals({priced, currency, onlyTotal}: Props) {
  const {money} = useFormatsIn(currency);
  const rows = totalRows(priced, useLanguage()).filter(({isTotal}) => isTotal || !onlyTotal);
  return (
    <Stack gap="xs">
      {rows.map(({label, amount, isTotal}) => (
        <Inline key={label} spread accessible>
          <Text variant={isTotal ? 'header' : 'body'} color={isTotal ? 'text' : 'secondary'}>
            {label}
          </Text>
          <Text variant={isTotal ? 'header' : 'body'}>{money(amount)}</Text>
        </Inline>
      ))}
    </Stack>
  );
}

/** The totals of the lines that can be read so far. */
export function LiveTotals<Values extends WithLines>({
  form,
  onlyTotal,
  ...taxing
}: Taxing & {form: Form<Values>; onlyTotal?: boolean}) {
  const lines = useWatch({control: asLinesForm(form).control, name: 'lines'});
  return (
    <Totals
      priced={{...taxing, lines: lines.map(figuresOf).filter(isPresent)}}
      onlyTotal={onlyTotal}
    />
  );
}
