import type {Template, TemplateChannel} from '@domain/templates/records';
import {Badge, ChannelTile, Tile} from '@shared/components';
import {useTemplatesText} from '../locales';

const tones = {
  draft: 'secondary',
  pending: 'primary',
  approved: 'success',
  rejected: 'error',
  paused: 'warning',
  disabled: 'error',
} as const;

export function ReviewBadge({status}: Pick<Template, 'status'>) {
  const t = useTemplatesText();
  return <Badge tone={tones[status]} label={t(`values.templates.${status}`)} />;
}

export const MediumTile = ({channel}: {channel: TemplateChannel}) =>
  channel === 'email' ? <Tile icon="mail" /> : <ChannelTile type={channel} />;
