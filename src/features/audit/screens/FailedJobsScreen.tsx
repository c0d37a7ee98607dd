import {pooledText} from '@core/i18n/pooledText';
import {useLiveList} from '@core/live/useLiveList';
import type {FailedJob} from '@domain/system/records';
import {dismissFailedJob, retryFailedJob} from '@domain/workspace/commands';
import {Button, Card, Inline, PagedList, Screen, Stack, Text} from '@shared/components';
import {useCommandAction, useFormat} from '@shared/hooks';
import {useAuditText} from '../locales';

const renderRow = (job: FailedJob) => <FailedJobCard job={job} />;

export function FailedJobsScreen() {
  const t = useAuditText();
  return (
    <Screen title={t('jobs.title')}>
      <PagedList
        list={useLiveList('failedJobs', {orderBy: '-failedAt'})}
        renderRow={renderRow}
        empty={{icon: 'check-circle', title: t('jobs.emptyTitle'), hint: t('jobs.emptyHint')}}
      />
    </Screen>
  );
}

function FailedJobCard({job: {id: jobId, kind, reason, attempts, failedAt}}: {job: FailedJob}) {
  const t = useAuditText();
  const format = useFormat();
  const retry = useCommandAction(retryFailedJob, {toast: t('jobs.retrying')});
  const dismiss = useCommandAction(dismissFailedJob);
  const [area] = kind.split('.');
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="rowTitle">
          {pooledText('values', `failedJobs.${area}`) ?? t('jobs.other')}
        </Text>
        <Text color="error" selectable>
          {pooledText('refusals', reason) ?? reason}
        </Text>
        <Text variant="meta" color="secondary">
          {format.dayAndTime(failedAt)} · {t('jobs.attempts', {count: attempts})}
        </Text>
      </Stack>
      <Inline>
        <Button
          grow
          variant="outline"
          label={t('jobs.dismiss')}
          isBusy={dismiss.isBusy}
          onPress={() => dismiss.run({jobId})}
        />
        <Button
          grow
          label={t('jobs.retry')}
          isBusy={retry.isBusy}
          onPress={() => retry.run({jobId})}
        />
      </Inline>
    </Card>
  );
}
