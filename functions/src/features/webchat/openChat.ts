import {z} from 'zod';
import {channelIdOf, type Channel} from '@domain/channels/records';
import {recordId} from '@domain/kernel/fields';
import type {Database} from '@server/core/store/Database';
import {automatic, type Scope} from '@server/core/store/Unit';

export interface OpenChat {
  scope: Scope;
  channel: Channel;
}

const chatAddress = z.object({workspaceId: recordId, chatId: recordId});

/** Null unless the address names a connected chat of a workspace that still exists. */
export async function openChat(database: Database, params: unknown): Promise<OpenChat | null> {
  const {data: address} = chatAddress.safeParse(params);
  if (!address) {
    return null;
  }
  const store = database.peek(address.workspaceId);
  const [workspace, channel] = await Promise.all([
    store.workspaces.get(address.workspaceId),
    store.channels.get(channelIdOf('webchat', address.chatId)),
  ]);
  return workspace?.deletedAt === null && channel?.status === 'connected'
    ? {scope: database.scope(workspace, automatic('customer')), channel}
    : null;
}
