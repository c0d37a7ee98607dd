import {useAppNavigation, type ScreenProps} from '@core/features/screens';
import {useLiveRecord} from '@core/live/useLiveRecord';
import {disconnectChannel, testChannel} from '@domain/channels/commands';
import type {Channel} from '@domain/channels/records';
import {Button, Group, GroupRow, Notice, Screen, ScrollBody, WithRecord} from '@shared/components';
import {useCommandAction} from '@shared/hooks';
import {useCommonText} from '@shared/locales';
import {ChannelRow} from '../components/ChannelRow';
import {ChannelSetup} from '../components/ChannelSetup';
import {useChannelsText} from '../locales';

export function ChannelScreen({route}: ScreenProps<'Channel'>) {
  const t = useChannelsText();
  const live = useLiveRecord('channels', route.params.channelId);
  return (
    <Screen title={t('records.channels')}>
      <WithRecord live={live}>{channel => <ChannelDetails channel={channel} />}</WithRecord>
    </Screen>
  );
}

function ChannelDetails({channel}: {channel: Channel}) {
  const t = useChannelsText();
  const common = useCommonText();
  const navigation = useAppNavigation();
  const {id: channelId, type, status, lastError} = channel;
  const test = useCommandAction(testChannel, {toast: t('works')});
  const disconnect = useCommandAction(disconnectChannel, {
    confirm: {
      title: t('disconnect.question'),
      message: t('disconnect.hint'),
      confirmLabel: t('disconnect.label'),
      isDestructive: true,
    },
  });
  const openForm = () => navigation.navigate('ConnectChannel', {type, channelId});
  const reconnect = <Button variant="outline" label={t('reconnect')} onPress={openForm} />;
  return (
    <ScrollBody>
      <ChannelRow channel={channel} />
      {lastError ? (
        <Notice tone="error" title={t('fields.lastError')} text={lastError}>
          {reconnect}
        </Notice>
      ) : null}
      {status === 'disconnected' ? (
        <Notice tone="warning" text={t('disconnect.done')}>
          {reconnect}
        </Notice>
      ) : (
        <>
          <ChannelSetup channel={channel} />
          {type !== 'webchat' && (
            <Button
              variant="outline"
              icon="activity"
              label={t('test')}
              isBusy={test.isBusy}
              onPress={() => test.run({channelId})}
            />
          )}
          <Group>
            <GroupRow
              icon="edit-2"
              label={type === 'webchat' ? common('edit') : t('replaceToken')}
              onPress={openForm}
            />
            <GroupRow
              icon="power"
              isDestructive
              label={t('disconnect.label')}
              onPress={() => disconnect.run({channelId})}
            />
          </Group>
        </>
      )}
    </ScrollBody>
  );
}
