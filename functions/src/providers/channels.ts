import type {Services} from '@server/core/services';
import type {Settings} from '@server/settings';
import {createComments} from './comments';
import {createInstagram} from './instagram';
import {createMessenger} from './messenger';
import {facebookPages, instagramAccounts} from './meta/accounts';
import {GraphApi} from './meta/GraphApi';
import {createTelegram} from './telegram';
import {BotApi} from './telegram/BotApi';
import {webchat} from './webchat';
import {createWhatsapp} from './whatsapp';

/** Adding a channel means one provider folder and one line here. */
export function createChannelProviders(settings: Settings): Services['channels'] {
  const graph = new GraphApi(settings.META_GRAPH_URL);
  const facebook = facebookPages(graph);
  const instagram = instagramAccounts(new GraphApi(settings.INSTAGRAM_GRAPH_URL));
  return {
    whatsapp: createWhatsapp(graph),
    instagram: createInstagram(instagram),
    messenger: createMessenger(facebook),
    telegram: createTelegram(new BotApi(settings.TELEGRAM_URL)),
    webchat,
    social_comments: createComments({facebook, instagram}),
  };
}
