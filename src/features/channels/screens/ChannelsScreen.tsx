import {useCallback} from 'react';
import type {ScreenProps} from '@core/features/screens';
import type {Channel} from '@domain/channels/records';
import {FloatingButton, PagedList, Screen} from '@shared/components';
import {ChannelRow} from '../components/ChannelRow';
import {useChannels} from '../hooks/useChannels';
import {useChannelsText} from '../locales';

export function ChannelsScreen({navigation}: ScreenProps<'Channels'>) {
  const t = useChannelsText();
  const channels = useChannels();
  const connect = {label: t('connectOne'), onPress: () => navigation.navigate('ConnectChannel')};
  const renderRow = useCallback(
    (channel: Channel) => (
      <ChannelRow
        channel={channel}
        onPress={() => navigation.navigate('Channel', {channelId: channel.id})}
      />
    ),
    [navigation],
  );
  return (
    <Screen title={t('title')}>
      <PagedList
        list={channels}
        renderRow={renderRow}
        empty={{icon: 'share-2', title: t('empty.title'), hint: t('empty.hint'), action: connect}}
      />
      {channels.rows.length > 0 && <FloatingButton {...connect} />}
    </Screen>
  );
}
