import {useMembership} from '@core/session/Membership';
import type {Conversation} from '@domain/inbox/conversation';
import {useChannels} from '@features/channels/hooks/useChannels';
import {ChannelTile, Chip, ChipBar, FilterChip} from '@shared/components';
import {useInboxText} from '../locales';

export type InboxFilter = Pick<Conversation, 'tray'> &
  Partial<Pick<Conversation, 'assigneeUid' | 'channelId'>>;

export const everyOpenConversation: InboxFilter = {tray: 'open'};

export function InboxFilters({
  filter,
  onChange,
}: {
  filter: InboxFilter;
  onChange(filter: InboxFilter): void;
}) {
  const t = useInboxText();
  const {member} = useMembership();
  const channels = useChannels().rows.map(({id, name, address, type}) => ({
    value: id,
    label: name,
    hint: address,
    leading: <ChannelTile type={type} size={32} />,
  }));

  const assigneeChip = (label: string, uid: string | null) => {
    const isSelected = filter.assigneeUid === uid;
    return (
      <Chip
        kind="checkbox"
        label={label}
        isSelected={isSelected}
        onPress={() => onChange({...filter, assigneeUid: isSelected ? undefined : uid})}
      />
    );
  };
  const trayChip = (tray: 'snoozed' | 'closed') => (
    <Chip
      kind="checkbox"
      label={t(`filter.${tray}`)}
      isSelected={filter.tray === tray}
      onPress={() => onChange({...filter, tray: filter.tray === tray ? 'open' : tray})}
    />
  );

  return (
    <ChipBar>
      {assigneeChip(t('filter.mine'), member.uid)}
      {assigneeChip(t('unassigned'), null)}
      {trayChip('closed')}
      <FilterChip
        label={t('filter.channel')}
        anyLabel={t('filter.anyChannel')}
        options={channels}
        value={filter.channelId}
        onChange={channelId => onChange({...filter, channelId})}
      />
      {trayChip('snoozed')}
    </ChipBar>
  );
}
