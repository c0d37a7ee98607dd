import fc from 'fast-check';
import {phoneKey} from '@domain/contacts/phones';
import {afterReport} from '@domain/inbox/deliveryState';
import {readSurveyAnswer} from '@domain/surveys/survey';

describe('phone forms', () => {
  test.each([
    ['+5541987650123', '+554187650123'],
    ['+525550123456', '+5215550123456'],
    ['+541150123456', '+5491150123456'],
  ])('%s and %s are one number', (saved, arriving) => {
    expect(phoneKey(arriving)).toBe(phoneKey(saved));
  });

  test('a Brazilian landline is not a mobile without its nine', () => {
    expect(phoneKey('+554133650123')).not.toBe(phoneKey('+5541933650123'));
  });
});

describe('survey answers', () => {
  test.each([
    ['5', 5, null],
    [' 3. ', 3, null],
    ['4/5', 4, null],
    ['5️⃣', 5, null],
    ['⭐⭐⭐⭐', 4, null],
    ['5 estrellas', 5, null],
    ['2 - tardaron mucho', 2, 'tardaron mucho'],
    ['5 great service', 5, 'great service'],
    ['5 👍', 5, '👍'],
  ])('%j is a score', (text, score, comment) => {
    expect(readSurveyAnswer({text})).toEqual({score, comment});
  });

  test.each([
    '6',
    '0',
    '15',
    '2 black polos',
    '3pm works',
    '4:30',
    '1,500',
    '2/3/2027',
    '5, is it ready?',
    'thanks',
  ])('%j goes to a person', text => {
    expect(readSurveyAnswer({text})).toBeNull();
  });
});

test('delivery reports give the same state in any order, however often they come', () => {
  const reports = [
    {status: 'sent', at: 1},
    {status: 'delivered', at: 2},
    {status: 'read', at: 3},
    {status: 'failed', failure: {reason: 'unreachable', code: 131026}},
  ];
  const settle = list => list.reduce(afterReport, {status: 'pending', readAt: null, failure: null});
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...reports)), arrived => {
      expect(settle(arrived)).toEqual(settle(reports.filter(report => arrived.includes(report))));
    }),
  );
});
