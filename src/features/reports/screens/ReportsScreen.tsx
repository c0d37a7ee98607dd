import {useCommand} from '@core/commands/useCommand';
import type {ScreenProps} from '@core/features/screens';
import {useLanguage} from '@core/i18n/defineTexts';
import {refusalText} from '@core/i18n/pooledText';
import {useDevice} from '@core/runtime/Runtime';
import {useMembership} from '@core/session/Membership';
import {dateRange, exportReport, readReport, rebuildTotals} from '@domain/reports/commands';
import {dashboardNames} from '@domain/reports/dashboards';
import {rangeBefore} from '@domain/reports/figures';
import {namedRanges} from '@domain/time/dateRanges';
import {
  ActionMenu,
  Chip,
  ChipBar,
  DateRangeChip,
  Inline,
  Notice,
  Screen,
  ScrollBody,
  Text,
  WithRecord,
} from '@shared/components';
import {useAction, useCommandAction, useCommandResult, useFormat} from '@shared/hooks';
import {Dashboard} from '../components/Dashboard';
import {RecentComments} from '../components/RecentComments';
import {useReportsText} from '../locales';

export function ReportsScreen({route: {params}, navigation}: ScreenProps<'Reports'>) {
  const t = useReportsText();
  const format = useFormat();
  const {can} = useMembership();
  const {shareFile} = useDevice();
  // The route holds the selection, so that the portal's address reopens the same report.
  const dashboard = dashboardNames.find(name => name === params?.dashboard) ?? 'productivity';
  const range =
    dateRange.safeParse(params).data ?? namedRanges.last30Days(format.dayOf(Date.now()));
  const request = {dashboard, range, language: useLanguage()};
  const report = useCommandResult(readReport, request, {refetchOnFocus: true});
  const createExport = useCommand(exportReport);
  const download = useAction(async () => shareFile(await createExport(request)));
  const rebuild = useCommandAction(rebuildTotals, {toast: t('recounting')});

  const menu = (
    <ActionMenu
      title={t('title')}
      actions={[
        {icon: 'download', label: t('export'), onPress: download.run},
        can('admin.workspace') && {
          icon: 'refresh-cw',
          label: t('recount'),
          onPress: () => rebuild.run({}),
        },
      ]}
    />
  );
  return (
    <Screen title={t('title')} actions={menu} isFullWidth>
      <ChipBar>
        {dashboardNames.map(name => (
          <Chip
            key={name}
            label={t(`dashboards.${name}`)}
            isSelected={name === dashboard}
            onPress={() => navigation.setParams({dashboard: name})}
          />
        ))}
      </ChipBar>
      <ScrollBody key={dashboard}>
        <Inline>
          <DateRangeChip value={range} onChange={navigation.setParams} />
          <Text variant="meta" color="secondary" grow>
            {t('comparedWith', {range: format.range(rangeBefore(range))})}
          </Text>
        </Inline>
        {report.refusal?.field ? (
          <Notice tone="error" text={refusalText(report.refusal)} />
        ) : (
          <WithRecord live={report}>{({figures}) => <Dashboard figures={figures} />}</WithRecord>
        )}
        {report.record && dashboard === 'satisfaction' && <RecentComments range={range} />}
      </ScrollBody>
    </Screen>
  );
}
