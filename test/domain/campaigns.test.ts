import fc from 'fast-check';
import {asksToStop} from '@domain/campaigns/audience';
import {checkedRecord, recordsToPublish} from '@domain/campaigns/emailDomain';
import {spendFromTier} from '@domain/campaigns/pacing';
import {sum} from '@domain/kernel/lists';
import {getReadiness} from '@domain/templates/readiness';
import {standardDrafts} from '@domain/templates/standardDrafts';
import {fillText, knownVariables, valuesFor} from '@domain/templates/variables';
import {lackingFallback, requireSoundWording, variablesOf} from '@domain/templates/wording';
import {days, minutes} from '@domain/time/durations';

const known = knownVariables(null, [{id: 'size'}]);
const draft = body => ({channel: 'whatsapp', subject: '', body, use: null, variables: []});

test.each([
  ['Hi {{nickname}}, welcome', 'unknown-variable'],
  ['Hi {{first_name}, welcome', 'unclosed-variable'],
  ['Hi {first_name}, welcome', 'unclosed-variable'],
  ['{{first_name}}, welcome', 'variable-misplaced'],
  ['Your size is {{size}}.', 'variable-misplaced'],
])('%s is refused', (body, code) =>
  expect(() => requireSoundWording(draft(body), known)).toThrow(code),
);

test.each(['en', 'es'])('the standard drafts in %s can be submitted as they are', language => {
  for (const template of standardDrafts(language)) {
    expect(() => requireSoundWording(template, knownVariables(template.use, []))).not.toThrow();
    expect(lackingFallback(template)).toBeUndefined();
  }
});

test('values are one line, fall back when missing, and are never read as variables', () => {
  const body = 'Hi {{first_name}} of {{company}}, size {{size}}.';
  const variables = variablesOf(
    {...draft(body), variables: [{name: 'first_name', fallback: 'there'}]},
    known,
  );
  const contact = {names: '🌸', company: '{{size}}\n $&', customFields: {}};
  expect(fillText(body, valuesFor({variables}, {workspace: {name: 'Shop'}, contact}))).toBe(
    'Hi there of {{size}} $&, size.',
  );
});

test('only a whole stop word opts out', () => {
  expect(
    ['STOP', ' baja. ', 'Sair!', 'planta baja', "don't stop"].map(text => asksToStop({text})),
  ).toEqual([true, true, true, false, false]);
});

test('spendFromTier grants up to the remaining allowance', () => {
  const first = spendFromTier([], 250, 200, 0);
  expect(first.granted).toBe(200);
  expect(spendFromTier(first.spent, 250, 200, minutes(1)).granted).toBe(50);
});

test('no 24 hours ever hold more than the tier', () => {
  const step = fc.tuple(fc.nat(900).map(minutes), fc.nat(120));
  fc.assert(
    fc.property(fc.array(step, {minLength: 20, maxLength: 60}), steps => {
      const sends = [];
      let [now, spent] = [0, []];
      for (const [pause, wanted] of steps) {
        now += pause;
        const grant = spendFromTier(spent, 250, wanted, now);
        spent = grant.spent;
        sends.push({at: now, count: grant.granted});
        expect(
          sum(sends.filter(({at}) => at >= now - days(1)).map(({count}) => count)),
        ).toBeLessThanOrEqual(250);
      }
    }),
  );
});

test('an existing SPF record is extended, not doubled', () => {
  const spfMechanism = 'include:mail.test';
  const [spf] = recordsToPublish('shop.example', {selector: 's', publicKey: 'key', spfMechanism});
  const check = (...published) => checkedRecord(spf, published, spfMechanism);
  expect(check('site-verification=1', 'v=spf1 mx -all')).toMatchObject({
    state: 'different',
    value: 'v=spf1 include:mail.test mx -all',
  });
  expect(check('v=spf1 mx +include:mail.test -all').state).toBe('found');
  expect(check('v=spf1 -all include:mail.test').state).toBe('different');
  expect(check('v=spf1 mx -all', spf.value).state).toBe('repeated');
});

test.each([
  [['approved', 'approved'], 'ready'],
  [['approved', 'pending'], 'pending'],
  [['rejected', 'pending'], 'blocked'],
  [['rejected', 'draft'], 'unsubmitted'],
  [['approved'], 'unsubmitted'],
])('getReadiness of two uses with statuses %j is %s', (statuses, expected) => {
  const uses = ['confirmation', 'reminder'];
  const channelIds = ['whatsapp-1'];
  const templates = statuses.map((status, index) => ({
    use: uses[index],
    channel: 'whatsapp',
    status,
    channelIds,
  }));
  expect(getReadiness(uses, templates, channelIds).state).toBe(expected);
});
