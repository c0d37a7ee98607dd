import type {Campaign} from '@domain/campaigns/records';
import {MediumTile} from '@features/templates/components/TemplateParts';
import {Badge, Group, GroupRow, RecordRow} from '@shared/components';
import {useFormat} from '@shared/hooks';
import {useCampaignsText} from '../locales';

export const statusTones = {
  draft: 'secondary',
  scheduled: 'primary',
  sending: 'primary',
  paused: 'warning',
  sent: 'success',
  failed: 'error',
  cancelled: 'secondary',
} as const;

function useSummaryParts({channel, status, startedAt, scheduledAt}: Campaign) {
  const t = useCampaignsText();
  const format = useFormat();
  const sendTime = startedAt ?? scheduledAt;
  return {
    tile: <MediumTile channel={channel} />,
    schedule: sendTime ? format.dayAndTime(sendTime) : t('notScheduled'),
    badge: <Badge tone={statusTones[status]} label={t(`values.campaigns.${status}`)} />,
  };
}

export function CampaignRow({campaign, onPress}: {campaign: Campaign; onPress(): void}) {
  const {tile, schedule, badge} = useSummaryParts(campaign);
  return (
    <RecordRow
      leading={tile}
      title={campaign.name}
      subtitle={schedule}
      trailing={badge}
      onPress={onPress}
    />
  );
}

/** The content of `CampaignRow` without truncation, for the detail screen. */
export function CampaignSummary({campaign}: {campaign: Campaign}) {
  const {tile, schedule, badge} = useSummaryParts(campaign);
  return (
    <Group>
      <GroupRow leading={tile} label={campaign.name} hint={schedule} trailing={badge} />
    </Group>
  );
}
