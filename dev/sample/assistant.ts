import {saveAiSettings, switchAssistant} from '@domain/assistant/commands';
import {minutes, seconds} from '@domain/time/durations';
import type {Sample} from './Sample';

const chats = [
  {
    customer: {name: 'Paola Montes', id: '51987000901'},
    texts: ['Are your stores open on Saturday?', 'How much is the Cusco poncho?'],
  },
  {
    customer: {name: 'Martín Zegarra', id: '51987000902'},
    texts: ['Can I pay by bank transfer?', 'I’d like to talk to a person about a large order'],
  },
];

export async function seedAssistant({backend, business, whatsapp}: Sample) {
  backend.clock.advance(-minutes(20));
  await business.run(saveAiSettings, {
    personality:
      'You are Illa, the assistant of a family knitwear shop in Lima. You love alpaca, and help people choose without pushing.',
    tone: 'friendly',
    allowedSources: ['articles', 'catalogue', 'agenda'],
    startsOn: ['webchat'],
  });
  for (const {customer, texts} of chats) {
    for (const text of texts) {
      await whatsapp.write(customer, text);
      await business.run(switchAssistant, {
        conversationId: (await whatsapp.conversationWith(customer)).id,
        isOn: true,
      });
      await backend.passTime(seconds(10));
    }
  }
}
