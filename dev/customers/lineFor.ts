import type {ChannelType, Network} from '@domain/channels/channelTypes';
import * as commands from '@domain/channels/commands';
import type {Channel} from '@domain/channels/records';
import type {Backend} from '../backend/Backend';
import type {Business} from '../backend/Business';
import {CommentsLine} from './CommentsLine';
import {DirectLine, newMetaCredentials} from './DirectLine';
import type {Line} from './Line';
import {newBotCredentials, TelegramLine} from './TelegramLine';
import {newWhatsappCredentials, WhatsappLine} from './WhatsappLine';

/** The channels that customers reach through a provider's webhook. */
export type LineType = Exclude<ChannelType, 'webchat'>;

const lineClasses = {
  whatsapp: WhatsappLine,
  instagram: DirectLine,
  messenger: DirectLine,
  telegram: TelegramLine,
  social_comments: CommentsLine,
};

export const lineFor = (backend: Backend, workspaceId: string, channel: Channel): Line | null =>
  channel.type === 'webchat' ? null : new lineClasses[channel.type](backend, workspaceId, channel);

/** Connects an account that no workspace has yet, unless its id is given. `network` is for comments. */
export async function connectLine(
  backend: Backend,
  business: Business,
  type: LineType,
  {accountId, network = 'facebook'}: {accountId?: string; network?: Network} = {},
): Promise<Line> {
  const connect = {
    whatsapp: () => business.run(commands.connectWhatsapp, newWhatsappCredentials(accountId)),
    instagram: () =>
      business.run(commands.connectInstagram, newMetaCredentials('instagram', accountId)),
    messenger: () =>
      business.run(commands.connectMessenger, newMetaCredentials('facebook', accountId)),
    telegram: () => business.run(commands.connectTelegram, newBotCredentials(accountId)),
    social_comments: () =>
      business.run(commands.connectComments, {...newMetaCredentials(network, accountId), network}),
  };
  const {channelId} = await connect[type]();
  return new lineClasses[type](
    backend,
    business.workspaceId,
    await business.get('channels', channelId),
  );
}
