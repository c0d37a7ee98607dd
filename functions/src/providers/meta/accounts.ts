/** Facebook pages and Instagram accounts, each of which can be connected for messages and for comments. */
import {z} from 'zod';
import type {Network} from '@domain/channels/channelTypes';
import type {MetaCredentials} from '@domain/channels/commands';
import {webhookFields} from '@domain/channels/webhookFields';
import type {ChannelProvider} from '@server/core/channels/ChannelProvider';
import {textOrEmpty} from '../http/readableItems';
import type {GraphApi} from './GraphApi';
import {readAccountEvents} from './readAccountEvents';
import {isSignedByMeta, keepAppSecret} from './signature';

export interface MetaAccounts {
  graph: GraphApi;
  /** The part of a provider that is the same for an account's messages and its comments. */
  common: Omit<ChannelProvider<MetaCredentials>, 'send'>;
}

const accountId = z.string().regex(/^\d+$/);

/** A subscription replaces the one before, so it lists the fields of every channel on the account. */
const webhooksOf = (
  graph: GraphApi,
  network: Network,
): Omit<MetaAccounts['common'], 'identify'> => ({
  isAuthentic: isSignedByMeta,
  release: keepAppSecret,
  readEvents: body => readAccountEvents(body, graph),
  async subscribe({accessToken: token}, _webhook, types) {
    await graph.callOrRefuse({
      path: 'me/subscribed_apps',
      token,
      body: {
        subscribed_fields: types.flatMap(type => webhookFields[network][type] ?? []).join(','),
      },
      expect: z.unknown(),
    });
  },
});

export const facebookPages = (graph: GraphApi): MetaAccounts => ({
  graph,
  common: {
    ...webhooksOf(graph, 'facebook'),
    async identify({accessToken: token}) {
      // Only a page has a category, so a person's token is refused here.
      const page = await graph.callOrRefuse({
        path: 'me?fields=id,name,username,category',
        token,
        expect: z.object({id: accountId, name: z.string(), username: textOrEmpty}),
      });
      return {
        externalId: page.id,
        name: page.name,
        address: `facebook.com/${page.username || page.id}`,
      };
    },
  },
});

export const instagramAccounts = (graph: GraphApi): MetaAccounts => ({
  graph,
  common: {
    ...webhooksOf(graph, 'instagram'),
    async identify({accessToken: token}) {
      const account = await graph.callOrRefuse({
        path: 'me?fields=user_id,username,name',
        token,
        expect: z.object({user_id: accountId, username: z.string(), name: textOrEmpty}),
      });
      return {
        externalId: account.user_id,
        name: account.name || account.username,
        address: `@${account.username}`,
      };
    },
    async renew(credentials) {
      const {accessToken: token} = credentials;
      const fresh = await graph.callOrRefuse({
        // This one endpoint stands outside the versioned API.
        path: `../refresh_access_token?${new URLSearchParams({grant_type: 'ig_refresh_token', access_token: token})}`,
        token,
        expect: z.object({access_token: z.string()}),
      });
      return {...credentials, accessToken: fresh.access_token};
    },
  },
});
