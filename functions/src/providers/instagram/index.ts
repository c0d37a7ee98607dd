import {z} from 'zod';
import type {MetaCredentials} from '@domain/channels/commands';
import type {ChannelProvider} from '@server/core/channels/ChannelProvider';
import {textOrEmpty} from '../http/readableItems';
import type {MetaAccounts} from '../meta/accounts';
import {sendDirect} from '../meta/sendDirect';

const profile = z
  .object({name: textOrEmpty, username: textOrEmpty})
  .transform(({name, username}) => name || username);

export const createInstagram = ({
  graph,
  common,
}: MetaAccounts): ChannelProvider<MetaCredentials> => ({
  ...common,
  lookUpName: (handle, {accessToken: token}) =>
    graph.lookUp({
      path: `${encodeURIComponent(handle)}?fields=name,username`,
      token,
      expect: profile,
    }),
  send: (outgoing, credentials) =>
    sendDirect(graph, outgoing, credentials, message => ({
      recipient: {id: outgoing.conversation.recipient.handle},
      message,
    })),
});
