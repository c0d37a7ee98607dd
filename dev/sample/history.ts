/** Ninety days of closed conversations, deals and tickets, so that the reports have something to show. */
import {loseDeal, moveDeal, saveDeal, winDeal} from '@domain/deals/commands';
import {changeTicket, createTicket} from '@domain/tickets/commands';
import {days, hours} from '@domain/time/durations';
import type {Person} from '../backend/Person';
import {playChat} from './inbox';
import type {Sample} from './Sample';

const firstNames = ['Lorena', 'Mateo', 'Noemí', 'Óscar', 'Paola', 'Renzo', 'Silvia'];
const lastNames = ['Aguirre', 'Cáceres', 'Loayza', 'Ponce', 'Zegarra', 'Yupanqui'];

const topics = [
  {
    title: 'Two scarves as gifts',
    value: 238,
    asks: 'Do you gift-wrap?',
    answer: 'We do, at no charge.',
  },
  {
    title: 'Cardigan in size M',
    value: 329,
    asks: 'Does the cardigan run small?',
    answer: 'It is true to size, and you can exchange it for 30 days.',
  },
  {
    title: 'Throws for a guest house',
    value: 1160,
    asks: '¿Tienen mantas en gris?',
    answer: 'Sí, en gris y en camel. ¿Cuántas necesitas?',
  },
  {
    title: 'Hat and gloves',
    value: 148,
    asks: 'Can you deliver to Lince tomorrow morning?',
    answer: 'Yes, between nine and one.',
  },
  {
    title: 'Made-to-measure coat',
    value: 890,
    asks: '¿Cuánto tarda un abrigo a medida?',
    answer: 'Unas tres semanas desde la prueba.',
  },
];
const ratings = [
  '5',
  '5, lovely service',
  '4',
  '',
  '5',
  '3, the delivery was late',
  '5, muy amables',
  '',
  '4',
];
const problems = ['Parcel not delivered', 'Wrong size sent', 'Invoice missing'];

const customerCount = 36;
const nth = <Item>(items: Item[], index: number) => items[index % items.length] as Item;

async function sell({backend, business}: Sample, agent: Person, contactId: string, index: number) {
  const {title, value} = nth(topics, index);
  const isLost = index % 4 === 1;
  const {dealId} = await agent.run(saveDeal, {
    contactId,
    title,
    value: String(value + 10 * (index % 7)),
  });
  const stages = await business.list('stages', {orderBy: 'order'});
  for (const {id: stageId} of stages.slice(1, isLost ? 1 + (index % 2) : 2 + (index % 3))) {
    await agent.run(moveDeal, {dealId, stageId});
  }
  backend.clock.advance(hours(20));
  await (isLost
    ? agent.run(loseDeal, {dealId, reason: 'Found it elsewhere'})
    : agent.run(winDeal, {dealId}));
}

export async function seedHistory(sample: Sample) {
  const {backend, whatsapp} = sample;
  for (let index = 0; index < customerCount; index++) {
    const agent = nth(
      [
        sample.agent,
        sample.secondAgent,
        sample.agent,
        sample.business,
        sample.secondAgent,
        sample.agent,
        sample.secondAgent,
      ],
      index,
    );
    const customer = {
      name: `${nth(firstNames, index)} ${nth(lastNames, index)}`,
      id: String(51987000500 + index),
    };
    const {asks, answer} = nth(topics, index);
    // Closer together towards today, as in a business that is growing.
    const startedAgo = days(3 + 87 * (1 - index / (customerCount - 1)) ** 1.4);
    await playChat(sample, whatsapp, agent, {
      customer,
      startedAgo: Math.round(startedAgo),
      script: [asks, `>${answer}`, '.', nth(ratings, index)].filter(Boolean),
    });

    const {contactId} = await whatsapp.conversationWith(customer);
    if (index % 6 === 2) {
      const {ticketId} = await agent.run(createTicket, {
        contactId,
        subject: nth(problems, Math.floor(index / 6)),
        assigneeUid: agent.uid,
      });
      backend.clock.advance(hours(index === 26 ? 30 : 5));
      await agent.run(changeTicket, {ticketId, status: 'resolved'});
    } else {
      await sell(sample, agent, contactId, index);
    }
  }
}
