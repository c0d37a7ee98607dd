import {useAppNavigation} from '@core/features/screens';
import {useLiveList} from '@core/live/useLiveList';
import {useMembership} from '@core/session/Membership';
import type {Deal} from '@domain/deals/records';
import {Button, SectionTitle, ShowMoreButton, Stack} from '@shared/components';
import {useQuotesText} from '../locales';
import {QuoteRow} from './QuoteRow';

export function DealQuotes({deal: {id: dealId, status, quoteId}}: {deal: Deal}) {
  const t = useQuotesText();
  const navigation = useAppNavigation();
  const canEdit = useMembership().can('quotes.edit') && status === 'open';
  const {rows, hasMore, loadMore} = useLiveList(
    'quotes',
    quoteId ? {where: {dealId}, orderBy: '-createdAt', pageSize: 5} : null,
  );
  const change = rows[0]?.status === 'draft' ? 'edit' : 'revise';
  return (
    (canEdit || rows.length > 0) && (
      <Stack gap="sm">
        {rows.length > 0 && <SectionTitle>{t('title')}</SectionTitle>}
        {rows.map(quote => (
          <QuoteRow key={quote.id} quote={quote} />
        ))}
        {hasMore && <ShowMoreButton onPress={loadMore} />}
        {canEdit && (
          <Button
            variant="outline"
            icon="file-text"
            label={t(quoteId ? change : 'create')}
            onPress={() => navigation.navigate('EditQuote', {dealId})}
          />
        )}
      </Stack>
    )
  );
}
