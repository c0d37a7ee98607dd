import {refusalText} from '@core/i18n/pooledText';
import type {AudienceCount} from '@domain/campaigns/commands';
import {exclusions} from '@domain/campaigns/records';
import type {RefusalDetails} from '@domain/kernel/Refusal';
import {minutes} from '@domain/time/durations';
import {Group, GroupRow, Notice} from '@shared/components';
import {useFormat} from '@shared/hooks';
import {useCampaignsText} from '../locales';

interface Props {
  count: {record: AudienceCount | null; refusal: RefusalDetails | null};
  segmentName?: string;
}

/** Who would get the campaign now, and who would not. */
export function Audience({count: {record, refusal}, segmentName}: Props) {
  const t = useCampaignsText();
  const format = useFormat();
  if (refusal) {
    return <Notice tone="warning" title={t('audience.uncounted')} text={refusalText(refusal)} />;
  }
  const pace = record?.recipients
    ? t(record.recipients > record.perDay ? 'audience.takesDays' : 'audience.takes', {
        time: format.duration(Math.max(minutes(1), record.duration)),
        perDay: record.perDay,
      })
    : undefined;
  return (
    <Group title={t('audience.title')} footnote={pace}>
      <GroupRow
        icon="users"
        label={
          record ? t('audience.recipients', {count: record.recipients}) : t('audience.counting')
        }
        value={segmentName}
      />
      {exclusions.map(
        reason =>
          record &&
          record.leftOut[reason] > 0 && (
            <GroupRow
              key={reason}
              icon="user-x"
              label={t('audience.leftOut', {count: record.leftOut[reason]})}
              hint={t(`reason.${reason}`)}
            />
          ),
      )}
    </Group>
  );
}
