import {useState, type ComponentType, type PropsWithChildren} from 'react';
import type {FieldPath} from 'react-hook-form';
import {networks, type ChannelType, type Network} from '@domain/channels/channelTypes';
import * as commands from '@domain/channels/commands';
import {networkOf, type Channel} from '@domain/channels/records';
import {newId} from '@domain/kernel/newId';
import {Card, ChoiceField, FormScreen, Notice, TextField} from '@shared/components';
import {useCommandForm, type Form, type FormStatus} from '@shared/hooks';
import {useCommonText} from '@shared/locales';
import {useChannelsText} from '../locales';

interface Props {
  /** The channel that is being connected again. */
  existing: Channel | undefined;
  onDone(result: {channelId: string}): void;
}

function Guided({
  type,
  guide,
  form,
  children,
}: PropsWithChildren<{
  type: ChannelType;
  guide: Network | 'whatsapp' | 'telegram';
  form: FormStatus;
}>) {
  const t = useChannelsText();
  return (
    <FormScreen title={t(`${type}.title`)} form={form} submitLabel={t('testAndConnect')}>
      <Notice
        title={t(`guide.${guide}.where`)}
        steps={[t(`guide.${guide}.first`), t(`guide.${guide}.second`), t(`guide.${guide}.third`)]}
      />
      <Card>{children}</Card>
    </FormScreen>
  );
}

function MetaSecrets<Values extends commands.MetaCredentials>({form}: {form: Form<Values>}) {
  const t = useChannelsText();
  const field = (name: keyof commands.MetaCredentials) => ({
    form,
    name: name as FieldPath<Values>,
    label: t(name),
  });
  return (
    <>
      <TextField {...field('accessToken')} kind="secret" />
      <TextField {...field('appSecret')} kind="secret" hint={t('secretsHint')} isLast />
    </>
  );
}

const noSecrets = {accessToken: '', appSecret: ''};
const networkNames = {facebook: 'Facebook', instagram: 'Instagram'};

function WhatsappForm({existing, onDone}: Props) {
  const t = useChannelsText();
  const form = useCommandForm(commands.connectWhatsapp, {
    defaults: {...noSecrets, phoneNumberId: existing?.externalId ?? '', businessAccountId: ''},
    onDone,
  });
  return (
    <Guided type="whatsapp" guide="whatsapp" form={form}>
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
      <MetaSecrets form={form} />
    </Guided>
  );
}

function InstagramForm({onDone}: Props) {
  const form = useCommandForm(commands.connectInstagram, {defaults: noSecrets, onDone});
  return (
    <Guided type="instagram" guide="instagram" form={form}>
      <MetaSecrets form={form} />
    </Guided>
  );
}

function MessengerForm({onDone}: Props) {
  const form = useCommandForm(commands.connectMessenger, {defaults: noSecrets, onDone});
  return (
    <Guided type="messenger" guide="facebook" form={form}>
      <MetaSecrets form={form} />
    </Guided>
  );
}

function CommentsForm({existing, onDone}: Props) {
  const t = useChannelsText();
  const form = useCommandForm(commands.connectComments, {
    defaults: {...noSecrets, network: existing ? networkOf(existing) : 'facebook'},
    onDone,
  });
  return (
    <Guided type="social_comments" guide={form.watch('network')} form={form}>
      <ChoiceField
        form={form}
        name="network"
        label={t('social_comments.network')}
        options={networks.map(value => ({value, label: networkNames[value]}))}
      />
      <MetaSecrets form={form} />
    </Guided>
  );
}

function TelegramForm({onDone}: Props) {
  const t = useChannelsText();
  const form = useCommandForm(commands.connectTelegram, {defaults: {accessToken: ''}, onDone});
  return (
    <Guided type="telegram" guide="telegram" form={form}>
      <TextField
        form={form}
        name="accessToken"
        label={t('telegram.token')}
        hint={t('secretsHint')}
        kind="secret"
        isLast
      />
    </Guided>
  );
}

function WebchatForm({existing, onDone}: Props) {
  const t = useChannelsText();
  const common = useCommonText();
  const [newChatId] = useState(() => newId());
  const {
    externalId: chatId = newChatId,
    name = t('webchat.usualName'),
    address: site = '',
    greeting = '',
  } = existing ?? {};
  const form = useCommandForm(commands.connectWebchat, {
    defaults: {chatId, name, site, greeting},
    onDone,
  });
  return (
    <FormScreen
      title={t('webchat.title')}
      form={form}
      submitLabel={existing ? undefined : t('webchat.create')}>
      <Card>
        <TextField
          form={form}
          name="name"
          label={common('fields.name')}
          hint={t('webchat.nameHint')}
        />
        <TextField form={form} name="site" label={t('webchat.site')} kind="url" />
        <TextField
          form={form}
          name="greeting"
          label={t('fields.greeting')}
          hint={t('webchat.greetingHint')}
          lines={2}
        />
      </Card>
    </FormScreen>
  );
}

export const connectForms: Record<ChannelType, ComponentType<Props>> = {
  whatsapp: WhatsappForm,
  instagram: InstagramForm,
  messenger: MessengerForm,
  telegram: TelegramForm,
  webchat: WebchatForm,
  social_comments: CommentsForm,
};
