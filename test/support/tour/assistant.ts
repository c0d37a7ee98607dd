import * as commands from '@domain/assistant/commands';
import {addProduct} from '../catalogue';
import type {Tour} from './Tour';

const question = 'How much is the felt hat?';

export async function tourAssistant(tour: Tour) {
  const {business, whatsapp} = tour.sample;
  await addProduct(business, {name: 'Felt hat', stock: 4});
  const manner = {
    personality: 'You love alpaca.',
    tone: 'friendly',
    allowedSources: ['articles', 'catalogue', 'agenda'],
  };
  await tour.run(commands.checkModel, {});
  await tour.run(commands.rehearse, {manner, lines: [{from: 'customer', text: question}]});
  await tour.run(commands.saveAiSettings, {...manner, startsOn: ['telegram']});

  const {customer, conversationId} = await tour.chat(question);
  await tour.run(commands.suggestReply, {conversationId});
  await tour.run(commands.switchAssistant, {conversationId, isOn: true});
  await tour.runJobs();
  await tour.webhook(
    'whatsapp: to the assistant',
    whatsapp,
    whatsapp.messageFrom(customer, 'I want to talk to a person'),
  );
  await tour.runTimer('leadScore.score');
}
