import {assignConversation} from '@domain/inbox/commands';
import {addNote} from '@domain/inbox/notes';
import {saveSavedReply} from '@domain/inbox/savedReplies';
import {hours, minutes} from '@domain/time/durations';
import {addWebchat, ChatVisitor} from '../customers/ChatVisitor';
import {photo, voiceMessage} from '../customers/Line';
import {connectLine} from '../customers/lineFor';
import {playChat} from './inbox';
import type {Sample} from './Sample';

const savedReplies = [
  {
    name: 'Opening hours',
    text: 'Hello, {{first_name}}! Miraflores is open from 10:00 to 20:00, and Barranco until 18:00.',
  },
  {
    name: 'Delivery in Lima',
    text: 'Delivery in Lima costs S/ 12. Orders placed before 14:00 arrive the same day.',
  },
  {name: 'Ways to pay', text: 'You can pay by card, bank transfer, Yape or Plin.'},
];

const camila = {name: 'Camila Reyes', id: '1300000000000041'};
const martin = {name: 'Martín Vega', id: '26000000000000042'};
const sofia = {name: 'Sofía Lang', id: '6100000043'};
const noelia = {name: 'Noelia Bravo', id: '26000000000000044'};

export async function seedChannels(sample: Sample) {
  const {backend, business, agent, secondAgent} = sample;
  const instagram = await connectLine(backend, business, 'instagram');
  const messenger = await connectLine(backend, business, 'messenger');
  const telegram = await connectLine(backend, business, 'telegram');
  const comments = await connectLine(backend, business, 'social_comments', {
    accountId: messenger.channel.externalId,
  });
  const chatUrl = await addWebchat(business, {
    site: 'casaalpaca.example',
    greeting: 'Hello! Ask us about sizes, colours or delivery.',
  });
  await Promise.all(savedReplies.map(reply => business.run(saveSavedReply, reply)));

  await playChat(sample, messenger, agent, {
    customer: martin,
    startedAgo: hours(5),
    script: [
      'Do you sell gift cards?',
      '>We do, Martín, from S/ 100. They work in both stores.',
      'Great, I will come by tomorrow',
    ],
  });

  await playChat(sample, telegram, secondAgent, {
    customer: sofia,
    startedAgo: hours(2),
    script: [
      'Has my order left yet?',
      '>It left this morning, Sofía, and should reach you by six.',
    ],
  });
  await telegram.sendFile(sofia, voiceMessage);
  await secondAgent.run(assignConversation, {
    conversationId: (await telegram.conversationWith(sofia)).id,
    assigneeUid: business.uid,
  });

  await playChat(sample, instagram, secondAgent, {
    customer: camila,
    startedAgo: minutes(90),
    script: [
      'I bought a scarf last winter and would love a hat to match',
      '>Of course, Camila. Could you send a photo of it?',
    ],
  });
  await instagram.sendFile(camila, photo);
  await secondAgent.run(addNote, {
    contactId: (await instagram.conversationWith(camila)).contactId,
    text: 'That is last season’s terracotta. Barranco may still have two hats from the same dye lot.',
  });

  await playChat(sample, comments, agent, {
    customer: noelia,
    startedAgo: minutes(35),
    script: ['Beautiful! How much is the mustard one?'],
  });

  backend.clock.set(Date.now() - minutes(20));
  await new ChatVisitor(chatUrl).write('Is baby alpaca suitable for sensitive skin?', {
    name: 'Daniel Ortiz',
  });
}
