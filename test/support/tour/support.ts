import {deleteArticle, saveArticle, searchKnowledge} from '@domain/knowledge/commands';
import * as commands from '@domain/tickets/commands';
import type {Tour} from './Tour';

async function tickets(tour: Tour) {
  const {agent, secondAgent} = tour.sample;
  const {contactId, conversationId} = await tour.chat();
  const {ticketId} = await tour.run(commands.createTicket, {
    contactId,
    conversationId,
    subject: 'Loose seam',
    priority: 'urgent',
    assigneeUid: agent.uid,
    note: 'Left sleeve',
  });
  await tour.run(commands.changeTicket, {
    ticketId,
    subject: 'Loose seams',
    status: 'open',
    priority: 'high',
    assigneeUid: secondAgent.uid,
    incidentId: null,
  });
  await tour.run(commands.addTicketNote, {ticketId, text: 'The workshop has been told'});
  await tour.runTimer('tickets.checkSla');
  const {incidentId} = await tour.run(commands.createIncident, {name: 'Faulty batch', ticketId});
  await tour.run(commands.renameIncident, {incidentId, name: 'Faulty batch of vests'});
  await tour.run(commands.sendIncidentUpdate, {incidentId, text: 'We will replace it this week.'});
  await tour.runJobs();
  await tour.run(commands.resolveIncident, {incidentId});
}

async function knowledge(tour: Tour) {
  const {backend, business} = tour.sample;
  const {articleId} = await tour.run(saveArticle, {
    title: 'Mending',
    body: 'We mend **seams** for free.',
    category: 'Repairs',
    visibility: 'public',
  });
  await tour.run(searchKnowledge, {question: 'Do you mend seams?', onlyPublic: false});
  const [{slug}] = await business.list('knowledgeBases');
  const paths = {
    home: '',
    search: '/search?q=seams',
    category: '/category?name=Repairs',
    article: `/articles/${articleId}`,
    sitemap: '/sitemap.xml',
  };
  for (const [name, path] of Object.entries(paths)) {
    await tour.page(`help centre: ${name}`, `${backend.services.publicUrl}/help/${slug}${path}`);
  }
  await tour.run(deleteArticle, {articleId});
}

export async function tourSupport(tour: Tour) {
  await tickets(tour);
  await knowledge(tour);
}
