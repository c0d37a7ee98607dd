import fc from 'fast-check';
import {asksForPerson} from '@domain/assistant/asksForPerson';
import {isGrounded} from '@domain/assistant/grounding';
import {plainHandoff} from '@domain/assistant/handoff';
import {passagesAbout} from '@domain/assistant/passages';
import {fromHundredths} from '@domain/money/decimal';
import {formatsOf} from '@domain/workspace/formats';

test.each([
  'AGENT!!',
  'human pls',
  'real person',
  'can i tlak to somone',
  'i wanna speak toa damn person',
  'wanna talkto an operator',
  'put me through to your manager',
  'I don’t know how to reach a liveagent',
  'I don’t want to talk to a bot',
  'is there anyone I can speak to?',
  'get me a human',
  'i need help from a person',
  'I can not contact anzagent',
  'puedo hablar directamente con el encargado',
  'can someone call me?',
  'quiero ablar con un asesor',
  'pásame con alguien',
  'no, quiero hablar con una persona',
  'no quiero hablar con un robot',
  'que me atienda una persona',
  'un humano por favor',
  'me puedes comunicar con un agente?',
  'necesito una persona real',
  'quero falar com atendente',
  'atendimento humano',
  'me passa pra uma pessoa',
  'preciso falar c alguem',
])('asks for a person: %s', text => expect(asksForPerson(text)).toBe(true));

test.each([
  'a table for one person',
  'how do I contact customer service by email',
  'what are your support hours',
  'can I pay in person?',
  'are you a real person?',
  'are you human',
  'I spoke to an agent yesterday',
  'I was talking to someone about the blue one',
  'I don’t want to talk to a person',
  'I need to talk to my manager first',
  'transfer money to someone',
  'I need a gift for someone',
  'I need human hair extensions',
  'I want a personal shopper',
  'mesa para una persona',
  '¿atienden en persona?',
  'precio por persona',
  'quiero la agenda',
  'no necesito hablar con un asesor',
  'quero uma mesa para uma pessoa',
  'é um presente para alguém',
  '',
])('does not: %s', text => expect(asksForPerson(text)).toBe(false));

test('a request may span messages, and an emergency comes first', () => {
  expect(plainHandoff(['can I talk', 'to someone'])).toBe('person');
  expect(plainHandoff(['agent', 'no puedo respirar'])).toBe('emergency');
  expect(plainHandoff(['Do you sell an emergency kit?'])).toBeNull();
});

const grounds = (returned, booking: string[] = []) => ({
  returned,
  said: ['3 scarves for $5 at 07:00'],
  appointments: {booking, cancellation: []},
});

test.each([
  ['3 scarves, 1.490,00 soles each', true],
  ['It costs 1490', true],
  ['We have 4, from 3 p.m.', true],
  ['Libre a las 3', true],
  ['See https://shop.example/help.', true],
  ['Shall I have your appointment booked?', true],
  ['It is S/ 4', false],
  ['It is $5', false],
  ['Only 99', false],
  ['It costs only 3', false],
  ['4% off', false],
  ['Come at 07:00', false],
  ['Come at 3 am', false],
  ['See shop.example/pay', false],
  ['It is twenty soles', false],
  ['I’ve booked you for 15:00.', false],
  ['Tu cita quedó confirmada.', false],
  ['Your appointment is cancelled.', false],
])('grounded: %s → %s', (reply, expected) =>
  expect(
    isGrounded(
      reply,
      grounds(['S/ 1,490.00', '4', '2027-03-01T15:00', 'https://shop.example/help']),
    ),
  ).toBe(expected),
);

test('a booking is announced only at its stored time', () => {
  const known = grounds(['2027-03-01T15:00', '2027-03-01T16:00'], ['2027-03-01T16:00']);
  expect(['15:00', '16:00'].map(time => isGrounded(`You are booked for ${time}.`, known))).toEqual([
    false,
    true,
  ]);
});

test('a price passes exactly when it is the one returned, in any country’s notation', () => {
  const amount = fc.integer({min: 1, max: 1e9});
  const place = fc.constantFrom(
    ['en', 'US', 'USD'],
    ['es', 'PE', 'PEN'],
    ['es', 'ES', 'EUR'],
    ['es', 'CO', 'COP'],
    ['es', 'CR', 'CRC'],
    ['es', 'BO', 'BOB'],
  );
  fc.assert(
    fc.property(amount, amount, place, (real, other, [language, country, currency]) => {
      const written = each =>
        formatsOf({language, country, currency, timeZone: 'UTC'}).money(fromHundredths(each));
      const passes = each => isGrounded(`It is ${written(each)}.`, grounds([written(real)]));
      expect([passes(real), passes(other)]).toEqual([true, real === other]);
    }),
  );
});

test('a long article is cut to what the question is about', () => {
  const text = passagesAbout(
    'warranty?',
    `${'Wool is warm.\n'.repeat(5000)}The warranty lasts a year.`,
  );
  expect(text).toContain('The warranty lasts a year.');
  expect(text.length).toBeLessThan(5000);
});
