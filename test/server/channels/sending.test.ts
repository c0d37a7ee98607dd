import {graphError} from '@dev/standIns/meta/graphError';
import {botError} from '@dev/standIns/telegram';
import {closeConversation} from '@domain/inbox/commands';
import {days, minutes} from '@domain/time/durations';
import {reply} from '@server/core/messaging/reply';
import {rosa} from '@test/support/customers';
import {refusalOf} from '@test/support/testBackend';
import {shopOn} from './shopOn';

const card = {
  text: 'Scarf, S/ 120',
  attachments: [
    {kind: 'document', fileId: 'pdf', name: 'Quote.pdf', mimeType: 'application/pdf'},
    {kind: 'image', fileId: 'photo', name: 'scarf.jpg', mimeType: 'image/jpeg'},
  ],
  choices: [{id: 'buy', label: 'I want it'}],
};

test.each(['whatsapp', 'instagram', 'messenger', 'telegram'])(
  '%s carries files, text and choices, and a tap answers the survey',
  async type => {
    const {backend, business, line, conversation} = await shopOn(type);
    await business.write(unit => reply(unit, conversation, {content: card}));
    const parts = await line.received(rosa);
    expect(parts.flatMap(({files}) => files.map(({kind}) => kind))).toEqual(['document', 'image']);
    expect(parts.at(-1)).toMatchObject({text: card.text, choices: card.choices});

    await business.run(closeConversation, {conversationId: conversation.id});
    await line.write(rosa, (await line.received(rosa)).at(-1).choices[3]);
    await backend.settle();
    expect(await business.list('csatResponses')).toMatchObject([{score: 4}]);
    expect(await business.list('contacts')).toMatchObject([{names: rosa.name}]);
  },
);

test('a message that was held up midway goes on from the part that was refused', async () => {
  const {backend, business, line, conversation} = await shopOn('messenger');
  await backend.standIns.inject({path: '/messages'});
  await backend.standIns.inject({
    path: '/messages',
    status: 400,
    body: graphError(613, 'Slow down'),
  });
  await business.write(unit => reply(unit, conversation, {id: 'card', content: card}));
  expect(await line.received()).toHaveLength(1);

  await backend.passTime(minutes(1));
  const parts = await line.received();
  expect(parts).toHaveLength(3);
  await Promise.all(parts.map(part => line.deliver(line.echoOf(part))));
  expect(await business.list('messages', {where: {direction: 'out'}})).toMatchObject([
    {id: 'card', status: 'sent'},
  ]);
});

test.each([
  ['messenger', graphError(10, 'Outside the window', 2018278), 'window-shut', 'connected'],
  ['messenger', graphError(10, 'Not allowed'), 'provider-rejected', 'connected'],
  ['instagram', graphError(190, 'Expired'), 'channel-unavailable', 'error'],
  [
    'telegram',
    botError(403, 'Forbidden: bot was blocked by the user'),
    'blocked-by-customer',
    'connected',
  ],
  ['telegram', botError(401, 'Unauthorized'), 'channel-unavailable', 'error'],
])('on %s, %j fails as %s and leaves the channel %s', async (type, body, reason, status) => {
  const {backend, business, answer, messages} = await shopOn(type);
  await backend.standIns.inject({path: 'essage', status: 400, body});
  await answer('Good morning');
  expect((await messages())[1].failure.reason).toBe(reason);
  expect(await business.list('channels')).toMatchObject([{status}]);
});

test("Telegram's flood limit is waited out for as long as it asks", async () => {
  const {backend, line, answer} = await shopOn('telegram');
  await backend.standIns.inject({
    path: 'sendMessage',
    status: 429,
    body: botError(429, 'Too Many Requests', {retry_after: 90}),
  });
  backend.clock.advance(days(3));
  await answer('There is no window here');
  await backend.passTime(minutes(1));
  expect(await line.received()).toHaveLength(0);
  await backend.passTime(minutes(1));
  expect(await line.received()).toHaveLength(1);
});

test("Instagram's limit counts bytes, and its echo is recognised before the send is answered", async () => {
  const {backend, line, answer, messages} = await shopOn('instagram');
  expect((await refusalOf(answer('ñ'.repeat(501)))).code).toBe('too-long');

  await backend.standIns.inject({path: '/messages', hold: true, body: {message_id: 'm_early'}});
  const sending = answer('We open at nine');
  await backend.standIns.untilHeld();
  await line.deliver(line.echoOf({to: rosa.id, providerId: 'm_early', text: 'We open at nine'}));
  await backend.standIns.releaseHeld();
  await sending;
  expect(await messages()).toMatchObject([
    {text: 'Hello'},
    {status: 'sent', providerId: 'm_early'},
  ]);
});

test("a reply typed in WhatsApp's own app appears as ours and ends the wait", async () => {
  const {backend, line, messages} = await shopOn('whatsapp');
  const echo = line.change(
    {
      message_echoes: [
        {
          id: 'wamid.app',
          to: rosa.id,
          timestamp: Math.floor(backend.clock.now() / 1000),
          type: 'text',
          text: {body: 'From my phone'},
        },
      ],
    },
    'smb_message_echoes',
  );
  await line.deliver(echo);
  await line.deliver(echo);
  expect(await messages()).toMatchObject([
    {direction: 'in'},
    {direction: 'out', author: 'agent', text: 'From my phone'},
  ]);
  expect(await line.conversationWith(rosa)).toMatchObject({
    waitingSince: null,
    firstResponseBy: 'agent',
  });
});

test('blocking the bot stops replies until it is unblocked, whatever is delivered again', async () => {
  const {backend, line, answer} = await shopOn('telegram');
  const blocking = line.membershipOf(rosa, 'kicked');
  await line.deliver(blocking);
  expect((await refusalOf(answer('Hello?'))).code).toBe('blocked-by-customer');
  backend.clock.advance(minutes(1));
  await line.deliver(line.membershipOf(rosa, 'member'));
  await line.deliver(blocking);
  await answer('Welcome back');
  expect(await line.received()).toHaveLength(1);
});
