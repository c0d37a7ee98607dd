import type {ScreenProps} from '@core/features/screens';
import {connectWhatsapp} from '@domain/channels/commands';
import {Card, FormScreen, Notice, TextField} from '@shared/components';
import {useCommandForm} from '@shared/hooks';
import {useChannelsText} from '../locales';

export function ConnectChannelScreen({navigation}: ScreenProps<'ConnectChannel'>) {
  const t = useChannelsText();
  const form = useCommandForm(connectWhatsapp, {
    defaults: {phoneNumberId: '', businessAccountId: '', accessToken: '', appSecret: ''},
    onDone: ({channelId}) => navigation.replace('Channel', {channelId}),
  });
  return (
    <FormScreen title={t('whatsapp.title')} form={form} submitLabel={t('testAndConnect')}>
      <Notice
        title={t('whatsapp.guide')}
        steps={[t('whatsapp.findIds'), t('whatsapp.makeToken'), t('whatsapp.findSecret')]}
      />
      <Card>
        <TextField
          form={form}
          name="phoneNumberId"
          label={t('whatsapp.phoneNumberId')}
          kind="digits"
        />
        <TextField
          form={form}
          name="businessAccountId"
          label={t('whatsapp.businessAccountId')}
          kind="digits"
        />
        <TextField form={form} name="accessToken" label={t('accessToken')} kind="secret" />
        <TextField
          form={form}
          name="appSecret"
          label={t('appSecret')}
          hint={t('secretsHint')}
          kind="secret"
          isLast
        />
      </Card>
    </FormScreen>
  );
}
