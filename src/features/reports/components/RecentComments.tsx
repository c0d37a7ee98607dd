import {useAppNavigation} from '@core/features/screens';
import {useLiveList} from '@core/live/useLiveList';
import {useMembership} from '@core/session/Membership';
import {periodOf, type DateRange} from '@domain/time/dateRanges';
import {Group, GroupRow, ShowMoreButton} from '@shared/components';
import {useFormat} from '@shared/hooks';
import {useCommonText} from '@shared/locales';
import {useReportsText} from '../locales';

export function RecentComments({range}: {range: DateRange}) {
  const t = useReportsText();
  const common = useCommonText();
  const format = useFormat();
  const navigation = useAppNavigation();
  const {workspace, can} = useMembership();
  const {start, end} = periodOf(range, workspace.timeZone);
  const {rows, hasMore, loadMore} = useLiveList('csatResponses', {
    where: {hasComment: true, at: {gte: start, lt: end}},
    orderBy: '-at',
    pageSize: 8,
  });
  return (
    <Group title={t('recentComments')}>
      {rows.map(({id, conversationId, comment, contactName, score, at}) => (
        <GroupRow
          key={id}
          label={comment ?? ''}
          hint={`${contactName || common('unnamedCustomer')} · ${format.day(at)}`}
          value={`${score} ★`}
          onPress={
            can('inbox.view')
              ? () => navigation.navigate('Conversation', {conversationId})
              : undefined
          }
        />
      ))}
      {hasMore && <ShowMoreButton onPress={loadMore} />}
    </Group>
  );
}
