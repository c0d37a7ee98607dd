import {useState} from 'react';
import {useCommand} from '@core/commands/useCommand';
import {useAppNavigation} from '@core/features/screens';
import {refusalText} from '@core/i18n/pooledText';
import {useLiveList} from '@core/live/useLiveList';
import {useDevice} from '@core/runtime/Runtime';
import {useMembership} from '@core/session/Membership';
import {commissionsWithin, exportStatement, readStatement} from '@domain/deals/partners';
import type {Commission} from '@domain/deals/records';
import type {InputOf} from '@domain/kernel/defineCommand';
import {namedRanges} from '@domain/time/dateRanges';
import {HeadlineAmount} from '@features/quotes/components/HeadlineAmount';
import {
  Button,
  Card,
  ChipBar,
  DateRangeChip,
  Notice,
  PagedList,
  RecordRow,
  Stack,
  Text,
} from '@shared/components';
import {useAction, useCommandResult, useFormat} from '@shared/hooks';
import {commonText} from '@shared/locales';
import {usePartnersText} from '../locales';

function CommissionRow({
  commission: {id, dealTitle, netValue, commissionPct, amount, at},
}: {
  commission: Commission;
}) {
  const t = usePartnersText();
  const format = useFormat();
  const navigation = useAppNavigation();
  const {can} = useMembership();
  return (
    <RecordRow
      title={dealTitle || t('statement.untitled')}
      meta={format.day(at)}
      subtitle={t('statement.share', {rate: commissionPct, amount: format.money(netValue)})}
      trailing={<Text variant="strong">{format.money(amount)}</Text>}
      onPress={can('deals.view') ? () => navigation.navigate('Deal', {dealId: id}) : undefined}
    />
  );
}

const renderRow = (commission: Commission) => <CommissionRow commission={commission} />;

function StatementTotal({period}: {period: InputOf<typeof readStatement>}) {
  const t = usePartnersText();
  const format = useFormat();
  const {shareFile} = useDevice();
  const {record, refusal} = useCommandResult(readStatement, period);
  const makeExport = useCommand(exportStatement);
  const share = useAction(async () => shareFile(await makeExport(period)));
  return refusal ? (
    <Notice tone="warning" text={refusalText(refusal)} />
  ) : (
    <Card>
      <Stack gap="xs">
        <Text variant="label" color="secondary">
          {t('records.commissions')}
        </Text>
        <HeadlineAmount>{record ? format.money(record.amount) : '…'}</HeadlineAmount>
        <Text color="secondary">
          {record
            ? t('statement.summary', {count: record.count, amount: format.money(record.netValue)})
            : commonText('loading')}
        </Text>
      </Stack>
      <Button
        variant="tinted"
        icon="share"
        label={t('statement.export')}
        isBusy={share.isBusy}
        onPress={share.run}
      />
    </Card>
  );
}

export function Statement({partnerId}: {partnerId: string}) {
  const t = usePartnersText();
  const {workspace} = useMembership();
  const today = useFormat().dayOf(Date.now());
  const [range, setRange] = useState(() => namedRanges.thisMonth(today));
  const period = {partnerId, ...range};
  const commissions = useLiveList('commissions', commissionsWithin(period, workspace.timeZone));
  const [newest] = commissions.rows;

  return (
    <>
      <ChipBar>
        <DateRangeChip value={range} onChange={setRange} />
      </ChipBar>
      <PagedList
        list={commissions}
        renderRow={renderRow}
        header={newest && <StatementTotal key={newest.id} period={period} />}
        empty={{icon: 'percent', title: t('statement.none'), hint: t('statement.noneHint')}}
      />
    </>
  );
}
