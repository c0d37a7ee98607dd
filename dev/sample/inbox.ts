import {closeConversation, sendReply} from '@domain/inbox/commands';
import {newId} from '@domain/kernel/newId';
import {hours, minutes} from '@domain/time/durations';
import type {Person} from '../backend/Person';
import type {Customer, Line} from '../customers/Line';
import type {Sample} from './Sample';

export interface Chat {
  customer: Customer;
  startedAgo: number;
  /** What the customer writes. A leading `>` marks the agent's reply, and `.` alone closes. */
  script: string[];
}

/** Plays a chat through the webhook and the commands, a few minutes to a line. */
export async function playChat(
  {backend}: Sample,
  line: Line,
  agent: Person,
  {customer, startedAgo, script}: Chat,
) {
  backend.clock.set(Date.now() - startedAgo);
  for (const [index, text] of script.entries()) {
    if (text === '.') {
      await agent.run(closeConversation, {
        conversationId: (await line.conversationWith(customer)).id,
      });
    } else if (text.startsWith('>')) {
      await agent.run(sendReply, {
        conversationId: (await line.conversationWith(customer)).id,
        messageId: newId(),
        text: text.slice(1),
      });
      await Promise.all((await line.received(customer)).slice(-1).map(sent => line.markRead(sent)));
    } else {
      await line.write(customer, text);
    }
    backend.clock.advance(minutes(1 + ((index + text.length) % 3)));
  }
}

const chats: Chat[] = [
  {
    customer: {name: 'Hugo Salas', id: '51987000102'},
    startedAgo: hours(76),
    script: [
      'Good morning, are you open on Saturday?',
      '>Good morning, Hugo! Miraflores opens from 10:00 to 20:00, and Barranco until 18:00.',
      'Perfect, thanks',
      '.',
      '5, quick and friendly',
    ],
  },
  {
    customer: {name: 'Elena Prado', id: '51987000103'},
    startedAgo: hours(50),
    script: [
      'Hola, necesito una factura por mi compra de ayer',
      '>Claro, Elena. ¿Me pasas el RUC y la razón social?',
      'RUC 20601234567, Estudio Prado SAC',
      '>Listo, te la enviamos al correo en unos minutos.',
      '.',
      '4',
    ],
  },
  {
    customer: {name: 'Marina Teixeira', id: '5541987650123'},
    startedAgo: hours(30),
    script: [
      'Hello! Do you ship to Brazil?',
      '>We do, Marina. It takes 8 to 10 days to Curitiba and costs S/ 85.',
      'Great, I will choose the colours and write back',
    ],
  },
  {
    customer: {name: 'Pablo Arce', id: '51987000105'},
    startedAgo: hours(6),
    script: [
      'The cardigan I bought last week has a loose seam on the sleeve',
      '>I am sorry about that, Pablo. Bring it to either store and we will mend or exchange it the same day.',
      'I can come on Friday after work',
      '>Friday works. Ask for Mariana at the counter.',
    ],
  },
  {
    customer: {name: 'Inés Carrasco', id: '51987000108'},
    startedAgo: hours(3),
    script: [
      'We run a hotel in Cusco and need 40 throws for the rooms. Do you have trade prices?',
      '>We do, Inés: 15% off from 30 units. Which colours did you have in mind?',
      'Half in grey and half in camel. Could you send a quote?',
    ],
  },
  {
    customer: {name: 'Julio Paredes', id: '51987000109'},
    startedAgo: minutes(50),
    script: ['Buenas tardes, ¿hacen delivery a Surco hoy?'],
  },
  {
    customer: {name: 'Rosa Quispe', id: '51987000101'},
    startedAgo: minutes(12),
    script: ['Hi! I saw the baby alpaca scarf on your page', 'Do you still have it in terracotta?'],
  },
];

export async function seedInbox(sample: Sample) {
  for (const [index, chat] of chats.entries()) {
    await playChat(
      sample,
      sample.whatsapp,
      index % 2 === 0 ? sample.agent : sample.secondAgent,
      chat,
    );
  }
}
