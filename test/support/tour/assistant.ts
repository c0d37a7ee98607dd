import * as commands from '@domain/assistant/commands';
import type {Tour} from './Tour';

const question = 'How much is the woven belt?';

export async function tourAssistant(tour: Tour) {
  const {whatsapp} = tour.sample;
  const manner = {personality: 'You love alpaca.', tone: 'friendly', allowedSources: ['articles', 'catalogue', 'agenda']};
  await tour.run(commands.checkModel, {});
  await tour.run(commands.rehearse, {manner, lines: [{from: 'customer', text: question}]});
  await tour.run(commands.saveAiSettings, {...manner, startsOn: ['telegram']});

  const {customer, conversationId} = await tour.chat(question);
  await tour.run(commands.suggestReply, {conversationId});
  await tour.run(commands.switchAssistant, {conversationId, isOn: true});
  await tour.runJobs();
  await tour.webhook('whatsapp: to the assistant', whatsapp, whatsapp.messageFrom(customer, 'I want to talk to a person'));
  await tour.runTimer('leadScore.score');
}
