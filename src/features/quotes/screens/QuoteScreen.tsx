import {useAppNavigation, type ScreenProps} from '@core/features/screens';
import {useLiveRecord} from '@core/live/useLiveRecord';
import {useDevice} from '@core/runtime/Runtime';
import {useMembership} from '@core/session/Membership';
import {recordQuoteAnswer} from '@domain/quotes/commands';
import type {Quote} from '@domain/quotes/records';
import {
  ActionMenu,
  Badge,
  Button,
  Card,
  Group,
  GroupRow,
  Inline,
  Notice,
  Screen,
  ScrollBody,
  Stack,
  Text,
  WithRecord,
} from '@shared/components';
import {useAction, useCommandAction, useFormat} from '@shared/hooks';
import {commonText} from '@shared/locales';
import {HeadlineAmount} from '../components/HeadlineAmount';
import {LineList} from '../components/LineList';
import {Totals} from '../components/Totals';
import {useQuoteLook} from '../hooks/useQuoteLook';
import {useQuotesText} from '../locales';

function QuoteActions({quote}: {quote: Quote}) {
  const t = useQuotesText();
  const navigation = useAppNavigation();
  const {state} = useQuoteLook(quote);
  const {record: deal} = useLiveRecord('deals', quote.dealId);
  const accept = useCommandAction(recordQuoteAnswer);
  const decline = useCommandAction(recordQuoteAnswer, {
    confirm: {
      title: t('decline.title'),
      message: t('decline.message'),
      confirmLabel: t('values.quotes.rejected'),
      isDestructive: true,
    },
  });
  const copy = useAction(useDevice().copyText, {toast: commonText('copied')});
  const awaitsAnswer = state === 'sent';
  return (
    <ActionMenu
      title={quote.number}
      actions={[
        state !== 'replaced' &&
          deal?.status === 'open' && {
            icon: 'edit-2',
            label: t(state === 'draft' ? 'edit' : 'revise'),
            onPress: () => navigation.replace('EditQuote', {dealId: quote.dealId}),
          },
        awaitsAnswer && {
          icon: 'link',
          label: t('copyLink'),
          onPress: () => copy.run(quote.answerUrl),
        },
        awaitsAnswer && {
          icon: 'check-circle',
          label: t('markAccepted'),
          onPress: () => accept.run({quoteId: quote.id, answer: 'accepted'}),
        },
        awaitsAnswer && {
          icon: 'x-circle',
          label: t('markDeclined'),
          onPress: () => decline.run({quoteId: quote.id, answer: 'rejected'}),
        },
      ]}
    />
  );
}

function QuoteDetails({quote}: {quote: Quote}) {
  const t = useQuotesText();
  const format = useFormat();
  const navigation = useAppNavigation();
  const {tone, label, total} = useQuoteLook(quote);
  const {replacedById, sentAt, decidedAt} = quote;
  return (
    <ScrollBody>
      <Card>
        <Stack gap="xs">
          <Inline align="top">
            <Text variant="cardTitle" grow>
              {quote.contactName || commonText('unnamedCustomer')}
            </Text>
            <Badge tone={tone} label={label} />
          </Inline>
          <HeadlineAmount>{total}</HeadlineAmount>
        </Stack>
      </Card>
      <Group>
        {replacedById ? (
          <GroupRow
            label={t('openNewer')}
            onPress={() => navigation.replace('Quote', {quoteId: replacedById})}
          />
        ) : null}
        {sentAt ? (
          <GroupRow label={t('values.quotes.sent')} value={format.dayAndTime(sentAt)} />
        ) : null}
        {decidedAt ? (
          <GroupRow
            label={t(`values.quotes.${quote.status}`)}
            value={format.dayAndTime(decidedAt)}
          />
        ) : null}
        <GroupRow label={t('fields.validUntil')} value={format.date(quote.validUntil)} />
        <GroupRow
          label={t('openDeal')}
          onPress={() => navigation.navigate('Deal', {dealId: quote.dealId}, {pop: true})}
        />
      </Group>
      <LineList title={t('fields.lines')} lines={quote.lines} currency={quote.currency} />
      <Card>
        <Totals priced={quote} currency={quote.currency} />
      </Card>
      {quote.terms ? (
        <Notice tone="secondary" title={t('fields.terms')} text={quote.terms} />
      ) : null}
    </ScrollBody>
  );
}

export function QuoteScreen({
  route: {
    params: {quoteId},
  },
  navigation,
}: ScreenProps<'Quote'>) {
  const t = useQuotesText();
  const {can} = useMembership();
  const live = useLiveRecord('quotes', quoteId);
  const {record} = live;
  return (
    <Screen
      title={record ? t('numbered', {number: record.number}) : t('records.quotes')}
      actions={record && can('quotes.edit') && <QuoteActions quote={record} />}
      footer={
        record && (
          <Button
            icon="file-text"
            label={t('openPdf')}
            onPress={() => navigation.navigate('QuotePdf', {quoteId})}
          />
        )
      }>
      <WithRecord live={live}>{quote => <QuoteDetails quote={quote} />}</WithRecord>
    </Screen>
  );
}
