import {useLiveList} from '@core/live/useLiveList';
import {useLiveRecord} from '@core/live/useLiveRecord';
import type {Deal} from '@domain/deals/records';
import {Notice, SectionTitle, Stack} from '@shared/components';
import {useSellingText} from '../locales';
import {HoldCard} from './HoldCard';

/** What an accepted quote holds, or a warning that it holds nothing. */
export function DealHold({deal: {id: dealId, quoteId, status}}: {deal: Deal}) {
  const t = useSellingText();
  const {record: quote} = useLiveRecord('quotes', status === 'open' ? quoteId : null);
  const [hold] = useLiveList(
    'holds',
    quote && {where: {dealId, status: 'active'}, orderBy: 'until', pageSize: 1},
  ).rows;
  return (
    <>
      {quote?.shortOf ? (
        <Notice
          tone="warning"
          title={t('holds.nothingHeld')}
          text={t('holds.shortOf', {item: quote.shortOf})}
        />
      ) : null}
      {hold && (
        <Stack gap="sm">
          <SectionTitle>{t('records.holds')}</SectionTitle>
          <HoldCard hold={hold} />
        </Stack>
      )}
    </>
  );
}
