import type {Campaign} from '@domain/campaigns/records';
import {MediumTile} from '@features/templates/components/TemplateParts';
import {Badge, RecordRow} from '@shared/components';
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

export function CampaignRow({
  campaign: {name, channel, status, startedAt, scheduledAt},
  onPress,
}: {
  campaign: Campaign;
  onPress?(): void;
}) {
  const t = useCampaignsText();
  const format = useFormat();
  const at = startedAt ?? scheduledAt;
  return (
    <RecordRow
      leading={<MediumTile channel={channel} />}
      title={name}
      subtitle={at ? format.dayAndTime(at) : t('notScheduled')}
      trailing={<Badge tone={statusTones[status]} label={t(`values.campaigns.${status}`)} />}
      onPress={onPress}
    />
  );
}
