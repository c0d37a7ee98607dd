import type {ScreenProps} from '@core/features/screens';
import {useLiveRecord} from '@core/live/useLiveRecord';
import {readWebhookSetup} from '@domain/channels/commands';
import {Button, CopyRow, Group, Notice, Screen, ScrollBody, WithRecord} from '@shared/components';
import {useCommandResult} from '@shared/hooks';
import {ChannelRow} from '../components/ChannelRow';
import {useChannelsText} from '../locales';

export function ChannelScreen({
  route: {
    params: {channelId},
  },
  navigation,
}: ScreenProps<'Channel'>) {
  const t = useChannelsText();
  const live = useLiveRecord('channels', channelId);
  const webhook = useCommandResult(readWebhookSetup, {channelId});
  return (
    <Screen title={t('records.channels')}>
      <WithRecord live={live}>
        {channel => (
          <ScrollBody>
            <ChannelRow channel={channel} />
            {channel.lastError ? (
              <Notice tone="error" title={t('fields.lastError')} text={channel.lastError}>
                <Button
                  variant="outline"
                  label={t('reconnect')}
                  onPress={() => navigation.navigate('ConnectChannel')}
                />
              </Notice>
            ) : null}
            <Notice
              title={t('webhook.title')}
              steps={[t('webhook.open'), t('webhook.paste'), t('webhook.subscribe')]}
            />
            <WithRecord live={webhook}>
              {({url, verifyToken}) => (
                <Group>
                  <CopyRow label={t('webhook.url')} value={url} />
                  <CopyRow label={t('webhook.verifyToken')} value={verifyToken} />
                </Group>
              )}
            </WithRecord>
          </ScrollBody>
        )}
      </WithRecord>
    </Screen>
  );
}
