import {z} from 'zod';
import type {WhatsappCredentials} from '@domain/channels/commands';
import type {ChannelProvider} from '@server/core/channels/ChannelProvider';
import {download} from '../http/download';
import {sendInParts} from '../http/sendInParts';
import type {GraphApi} from '../meta/GraphApi';
import {sendOutcomeOf} from '../meta/sendOutcome';
import {isSignedByMeta, keepAppSecret} from '../meta/signature';
import {reasonOfCode} from './errors';
import {messageBodies} from './messageBody';
import {readEvents} from './readEvents';

const phoneNumber = z.object({display_phone_number: z.string(), verified_name: z.string()});
const sendResponse = z
  .object({messages: z.tuple([z.object({id: z.string()})])})
  .transform(({messages}) => messages[0].id);

export const createWhatsapp = (graph: GraphApi): ChannelProvider<WhatsappCredentials> => ({
  isAuthentic: isSignedByMeta,
  release: keepAppSecret,
  readEvents,

  // The address lasts five minutes, so each try asks for a new one.
  async download(mediaId, {accessToken: token}) {
    const answer = await graph.call({
      path: encodeURIComponent(mediaId),
      token,
      expect: z.object({url: z.url()}),
    });
    if (answer.kind !== 'ok') {
      throw new Error('WhatsApp gave no address for the file');
    }
    return download(answer.data.url, {Authorization: `Bearer ${token}`});
  },

  async identify({phoneNumberId, accessToken}) {
    const number = await graph.callOrRefuse({
      path: `${phoneNumberId}?fields=display_phone_number,verified_name`,
      token: accessToken,
      expect: phoneNumber,
    });
    return {
      externalId: phoneNumberId,
      name: number.verified_name,
      address: number.display_phone_number,
    };
  },

  async subscribe({businessAccountId, accessToken}) {
    await graph.callOrRefuse({
      path: `${businessAccountId}/subscribed_apps`,
      token: accessToken,
      body: {},
      expect: z.unknown(),
    });
  },

  send: (outgoing, {phoneNumberId, accessToken}) =>
    sendInParts(outgoing, messageBodies(outgoing), async body =>
      sendOutcomeOf(
        await graph.call({
          path: `${phoneNumberId}/messages`,
          token: accessToken,
          body,
          expect: sendResponse,
        }),
        ({code}) => reasonOfCode(code),
      ),
    ),
});
