import {saveService, setWorkingHours} from '@domain/agenda/commands';
import {saveAiSettings} from '@domain/assistant/commands';
import {sources} from '@domain/assistant/records';
import {channelTypes} from '@domain/channels/channelTypes';
import {saveArticle} from '@domain/knowledge/commands';
import {addProduct} from './catalogue';

/** An article of each kind, a product, a service for any day of the week, and the assistant on everywhere. */
export async function setUpAssistant(business, settings = {}) {
  await business.run(saveArticle, {
    title: 'Returns',
    body: 'You can return anything within 30 days.',
    visibility: 'public',
  });
  const {articleId: internalId} = await business.run(saveArticle, {
    title: 'Staff discount',
    body: 'The secret code is LLAMA.',
  });
  const product = await addProduct(business, {name: 'Alpaca scarf', price: '149', stock: 4});
  const {serviceId} = await business.run(saveService, {
    name: 'Fitting',
    durationMin: 30,
    price: '60',
    agentUids: [business.uid],
  });
  await business.run(setWorkingHours, {
    agentUid: business.uid,
    shifts: [0, 1, 2, 3, 4, 5, 6].map(weekday => ({weekday, from: '09:00', to: '18:00'})),
  });
  await business.run(saveAiSettings, {
    tone: 'friendly',
    allowedSources: sources,
    startsOn: channelTypes,
    ...settings,
  });
  return {...product, serviceId, internalId};
}
