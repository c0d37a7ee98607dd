import type {PropsWithChildren} from 'react';
import {useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {useAppNavigation} from '@core/features/screens';
import type {InputOf} from '@domain/kernel/defineCommand';
import {percentage} from '@domain/money/fields';
import {saveQuote} from '@domain/quotes/commands';
import type {TypedLine} from '@domain/quotes/lines';
import type {Quote, TaxSettings} from '@domain/quotes/records';
import {addDays} from '@domain/time/zonedTime';
import {Card, DateField, FormScreen, Inline, Notice, Stack, TextField} from '@shared/components';
import {useCommandForm, useFormat} from '@shared/hooks';
import {useQuotesText} from '../locales';
import {LinesEditor, type LineNote} from './LinesEditor';
import {LiveTotals} from './Totals';

interface Props extends PropsWithChildren {
  subject: InputOf<typeof saveQuote>['for'];
  customerName: string;
  lines: TypedLine[];
  settings: TaxSettings;
  /** The quote that this one changes or revises. */
  current?: Quote | null;
  /** Where it will be sent. */
  conversationId?: string;
  noteFor?: LineNote;
}

export function QuoteEditor({
  subject,
  customerName,
  lines,
  settings,
  current,
  conversationId,
  noteFor,
  children,
}: Props) {
  const t = useQuotesText();
  const navigation = useAppNavigation();
  const today = useFormat().dayOf(Date.now());
  const {pricesIncludeTax, terms} = current ?? settings;
  const form = useCommandForm(saveQuote, {
    defaults: {
      for: subject,
      lines,
      terms,
      taxRate: current?.taxRate ?? settings.defaultRate,
      validUntil:
        current && current.validUntil >= today
          ? current.validUntil
          : addDays(today, settings.validForDays),
    },
    onDone: ({quoteId}) =>
      navigation.replace('QuotePdf', {quoteId, ...(conversationId && {conversationId})}),
  });
  const typedRate = useWatch({control: form.control, name: 'taxRate'});
  const taxing = {pricesIncludeTax, taxRate: percentage.safeParse(typedRate).data ?? '0'};

  return (
    <FormScreen
      form={form}
      title={current ? t('numbered', {number: current.number}) : t('new')}
      subtitle={customerName}
      submitLabel={t('generate')}
      footer={<LiveTotals form={form} {...taxing} onlyTotal />}>
      {current && current.status !== 'draft' && <Notice text={t('makesRevision')} />}
      {children}
      <LinesEditor form={form} noteFor={noteFor} />
      <Card>
        <Inline align="top" gap="md">
          <Stack grow>
            <TextField form={form} name="taxRate" kind="decimal" label={t('fields.taxRate')} />
          </Stack>
          <Stack style={styles.date}>
            <DateField form={form} name="validUntil" label={t('fields.validUntil')} />
          </Stack>
        </Inline>
        <LiveTotals form={form} {...taxing} />
      </Card>
      <Card>
        <TextField form={form} name="terms" lines={4} label={t('fields.terms')} />
      </Card>
    </FormScreen>
  );
}

const styles = StyleSheet.create({date: {width: '60%'}});
