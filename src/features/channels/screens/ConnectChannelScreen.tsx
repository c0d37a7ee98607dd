import type {ScreenProps} from '@core/features/screens';
import {channelTypes} from '@domain/channels/channelTypes';
import {ChannelTile, Group, GroupRow, Screen, ScrollBody} from '@shared/components';
import {useCommonText} from '@shared/locales';
import {connectForms} from '../components/connectForms';
import {useChannels} from '../hooks/useChannels';
import {useChannelsText} from '../locales';

export function ConnectChannelScreen({route: {params}, navigation}: ScreenProps<'ConnectChannel'>) {
  const t = useChannelsText();
  const common = useCommonText();
  const existing = useChannels().rows.find(({id}) => id === params?.channelId);
  const chosen = channelTypes.find(type => type === params?.type);
  if (chosen) {
    const Form = connectForms[chosen];
    return (
      <Form
        key={existing?.id}
        existing={existing}
        onDone={({channelId}) =>
          channelId === existing?.id
            ? navigation.goBack()
            : navigation.replace('Channel', {channelId})
        }
      />
    );
  }
  return (
    <Screen title={t('connectOne')}>
      <ScrollBody>
        <Group footnote={t('severalHint')}>
          {channelTypes.map(type => (
            <GroupRow
              key={type}
              leading={<ChannelTile type={type} />}
              label={common(`channel.${type}`)}
              hint={t(`${type}.about`)}
              onPress={() => navigation.replace('ConnectChannel', {type})}
            />
          ))}
        </Group>
      </ScrollBody>
    </Screen>
  );
}
