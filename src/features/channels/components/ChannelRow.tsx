import type {Channel} from '@domain/channels/records';
import {Badge, ChannelTile, RecordRow} from '@shared/components';
import {useChannelsText} from '../locales';

const tones = {connected: 'success', error: 'error', disconnected: 'secondary'} as const;

export function ChannelRow({
  channel: {type, name, address, status},
  onPress,
}: {
  channel: Channel;
  onPress?(): void;
}) {
  const t = useChannelsText();
  return (
    <RecordRow
      leading={<ChannelTile type={type} />}
      title={name}
      subtitle={address}
      trailing={<Badge tone={tones[status]} label={t(`values.channels.${status}`)} />}
      onPress={onPress}
    />
  );
}
