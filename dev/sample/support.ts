import {saveArticle} from '@domain/knowledge/commands';
import {
  changeTicket,
  createIncident,
  createTicket,
  sendIncidentUpdate,
} from '@domain/tickets/commands';
import type {Priority} from '@domain/tickets/sla';
import {hours, minutes} from '@domain/time/durations';
import type {Person} from '../backend/Person';
import {sampleArticles} from './articles';
import {playChat, type Chat} from './inbox';
import type {Sample} from './Sample';

interface Complaint extends Chat {
  subject: string;
  priority: Priority;
  note?: string;
}

async function complain(
  sample: Sample,
  agent: Person,
  {subject, priority, note, ...chat}: Complaint,
) {
  await playChat(sample, sample.whatsapp, agent, chat);
  const {id: conversationId, contactId} = await sample.whatsapp.conversationWith(chat.customer);
  const {ticketId} = await agent.run(createTicket, {
    contactId,
    conversationId,
    subject,
    priority,
    note,
    assigneeUid: agent.uid,
  });
  sample.backend.clock.advance(minutes(20));
  return ticketId;
}

export async function seedSupport(sample: Sample) {
  const {backend, business, agent, secondAgent} = sample;
  for (const article of sampleArticles) {
    await business.run(saveArticle, article);
  }

  const wrongSize = await complain(sample, agent, {
    customer: {name: 'Teresa Molina', id: '51987000401'},
    startedAgo: hours(27),
    script: [
      'I ordered a medium and got a small',
      '>I am sorry, Teresa. We will exchange it today.',
    ],
    subject: 'Wrong size delivered',
    priority: 'normal',
  });
  await agent.run(changeTicket, {ticketId: wrongSize, status: 'resolved'});

  const charge = await complain(sample, business, {
    customer: {name: 'Raúl Medina', id: '51987000402'},
    startedAgo: hours(5.5),
    script: ['My card was charged twice for one poncho', '>I am checking with the bank now, Raúl.'],
    subject: 'Charged twice for one order',
    priority: 'high',
    note: 'The bank sees both charges and will confirm the reversal.',
  });
  await business.run(changeTicket, {ticketId: charge, status: 'pending'});

  const gift = await complain(sample, secondAgent, {
    customer: {name: 'Andrea Cáceres', id: '51987000403'},
    startedAgo: hours(3.3),
    script: [
      'My parcel has not reached Arequipa and it is a birthday present',
      '>Let me chase the courier, Andrea.',
    ],
    subject: 'Birthday gift has not arrived',
    priority: 'high',
  });
  const {incidentId} = await secondAgent.run(createIncident, {
    name: 'Courier delay to Arequipa',
    ticketId: gift,
  });
  const tracking = await complain(sample, agent, {
    customer: {name: 'Óscar Lema', id: '51987000404'},
    startedAgo: hours(2.5),
    script: [
      'The tracking has not moved since Monday',
      '>Thank you, Óscar. We are looking into it.',
    ],
    subject: 'Tracking has not moved',
    priority: 'normal',
  });
  await agent.run(changeTicket, {ticketId: tracking, status: 'open', incidentId});
  await secondAgent.run(sendIncidentUpdate, {
    incidentId,
    text: 'The road to Arequipa is open again. Your parcel is on its way and should arrive tomorrow.',
  });
  await backend.settle();
}
