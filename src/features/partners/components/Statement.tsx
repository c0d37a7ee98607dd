import isEqual from 'fast-deep-equal';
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
import {addDays} from '@domain/time/zonedTime';
import {
  Button,
  Card,
  Chip,
  ChipBar,
  DatePicker,
  Inline,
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
        <Text variant="greeting">{record ? format.money(record.amount) : '…'}</Text>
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
  const monthStart = `${today.slice(0, 7)}-01`;
  const lastMonthEnd = addDays(monthStart, -1);
  const presets = {
    thisMonth: {from: monthStart, to: today},
    lastMonth: {from: `${lastMonthEnd.slice(0, 7)}-01`, to: lastMonthEnd},
    lastYear: {from: addDays(today, -364), to: today},
  };
  const [{from, to}, setDays] = useState(presets.thisMonth);
  const period = {partnerId, from, to};
  const commissions = useLiveList('commissions', commissionsWithin(period, workspace.timeZone));
  const [newest] = commissions.rows;

  return (
    <>
      <ChipBar>
        {(['thisMonth', 'lastMonth', 'lastYear'] as const).map(name => (
          <Chip
            key={name}
            label={t(`statement.${name}`)}
            isSelected={isEqual(presets[name], {from, to})}
            onPress={() => setDays(presets[name])}
          />
        ))}
      </ChipBar>
      <PagedList
        list={commissions}
        renderRow={renderRow}
        header={
          <Stack>
            <Inline gap="md">
              <Stack grow>
                <DatePicker
                  label={t('statement.from')}
                  value={from}
                  onChange={day => setDays({from: day, to: day > to ? day : to})}
                />
              </Stack>
              <Stack grow>
                <DatePicker
                  label={t('statement.to')}
                  value={to}
                  onChange={day => setDays({from: day < from ? day : from, to: day})}
                />
              </Stack>
            </Inline>
            {newest && <StatementTotal key={newest.id} period={period} />}
          </Stack>
        }
        empty={{icon: 'percent', title: t('statement.none'), hint: t('statement.noneHint')}}
      />
    </>
  );
}
