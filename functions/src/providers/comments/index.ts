import {z} from 'zod';
import type {Network} from '@domain/channels/channelTypes';
import type {CommentsCredentials} from '@domain/channels/commands';
import type {ChannelProvider} from '@server/core/channels/ChannelProvider';
import {download} from '../http/download';
import {textOrEmpty, webAddress} from '../http/readableItems';
import {cut} from '../http/wording';
import type {MetaAccounts} from '../meta/accounts';
import {reasonOfError, sendDirect} from '../meta/sendDirect';
import {sendOutcomeOf} from '../meta/sendOutcome';

const vocabulary = {
  facebook: {answers: 'comments', postText: 'message', postUrl: 'permalink_url'},
  instagram: {answers: 'replies', postText: 'caption', postUrl: 'permalink'},
};
const postExcerptLength = 200;
const created = z.object({id: z.string()}).transform(({id}) => id);

export const createComments = (
  accounts: Record<Network, MetaAccounts>,
): ChannelProvider<CommentsCredentials> => ({
  // Webhooks are signed and read in the same way on both networks.
  ...accounts.facebook.common,
  download: url => download(url),
  identify: credentials => accounts[credentials.network].common.identify(credentials),
  subscribe: async (credentials, ...setup) =>
    accounts[credentials.network].common.subscribe?.(credentials, ...setup),

  async renew(credentials) {
    const renewed = await accounts[credentials.network].common.renew?.(credentials);
    return renewed ? {...credentials, ...renewed} : null;
  },

  lookUpPost(postId, {network, accessToken: token}) {
    const {postText, postUrl} = vocabulary[network];
    return accounts[network].graph.lookUp({
      path: `${encodeURIComponent(postId)}?fields=${postText},${postUrl}`,
      token,
      expect: z.looseObject({}).transform(post => ({
        text: cut(textOrEmpty.parse(post[postText]), postExcerptLength),
        url: webAddress.catch('').parse(post[postUrl]),
      })),
    });
  },

  async send(outgoing, credentials) {
    const {network, accessToken: token} = credentials;
    const {graph} = accounts[network];
    const {text, commentId = '', isPrivateReply} = outgoing.message;
    if (isPrivateReply) {
      return sendDirect(graph, outgoing, credentials, message => ({
        recipient: {comment_id: commentId},
        message,
      }));
    }
    const answer = await graph.call({
      path: `${encodeURIComponent(commentId)}/${vocabulary[network].answers}`,
      token,
      body: {message: text || undefined, attachment_url: outgoing.files[0]?.url},
      expect: created,
    });
    return sendOutcomeOf(answer, reasonOfError);
  },
});
