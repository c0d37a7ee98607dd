import type {Services} from '@server/core/services';
import type {Settings} from '@server/settings';
import {GraphApi} from './meta/GraphApi';
import {createWhatsapp} from './whatsapp';

/** Adding a channel means one provider folder and one line here. */
export function createChannelProviders(settings: Settings): Services['channels'] {
  const graph = new GraphApi(settings.META_GRAPH_URL);
  return {
    whatsapp: createWhatsapp(graph),
  };
}
