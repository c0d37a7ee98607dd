import type {ChannelType} from '@domain/channels/channelTypes';
import type {Channel} from '@domain/channels/records';
import type {Backend} from '../backend/Backend';
import type {Line} from './Line';
import {WhatsappLine} from './WhatsappLine';

const lineClasses: Partial<
  Record<ChannelType, new (backend: Backend, workspaceId: string, channel: Channel) => Line>
> = {
  whatsapp: WhatsappLine,
};

export function lineFor(backend: Backend, workspaceId: string, channel: Channel): Line | null {
  const LineClass = lineClasses[channel.type];
  return LineClass ? new LineClass(backend, workspaceId, channel) : null;
}
