import {z} from 'zod';
import type {MetaCredentials} from '@domain/channels/commands';
import type {ChannelProvider} from '@server/core/channels/ChannelProvider';
import {download} from '../http/download';
import {textOrEmpty} from '../http/readableItems';
import type {MetaAccounts} from '../meta/accounts';
import {sendDirect} from '../meta/sendDirect';

const profile = z.object({name: textOrEmpty}).transform(({name}) => name);

export const createMessenger = ({
  graph,
  common,
}: MetaAccounts): ChannelProvider<MetaCredentials> => ({
  ...common,
  download: url => download(url),
  lookUpName: (handle, {accessToken: token}) =>
    graph.lookUp({path: `${encodeURIComponent(handle)}?fields=name`, token, expect: profile}),
  send: (outgoing, credentials) =>
    sendDirect(graph, outgoing, credentials, (part, isLast) => ({
      recipient: {id: outgoing.conversation.recipient.handle},
      messaging_type: 'RESPONSE',
      // The echo hands this back, so one that beats the send's own answer still finds its message.
      message: {...part, metadata: isLast ? outgoing.message.id : undefined},
    })),
});
