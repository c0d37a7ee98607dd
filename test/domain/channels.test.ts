import fc from 'fast-check';
import {devSettings} from '@dev/server/devDependencies';
import {afterRevision} from '@domain/inbox/revisions';
import {addressedTo} from '@domain/inbox/savedReplies';
import {createChannelProviders} from '@server/providers/channels';
import {recordedWebhooks} from '@test/support/recordedWebhooks';

test('revisions give the same message in any order, however often they come', () => {
  const revisions = [
    {action: 'edit', text: 'second', at: 1},
    {action: 'edit', text: 'third', at: 2},
    {action: 'react', emoji: '👍', at: 3},
    {action: 'react', emoji: '', at: 3},
    {action: 'react', emoji: '🙏', at: 4},
    {action: 'unsend', at: 5},
  ];
  const settle = list =>
    list.reduce((message, revision) => ({...message, ...afterRevision(message, revision)}), {
      text: 'first',
    });
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...revisions)), arrived => {
      expect(settle(arrived)).toEqual(
        settle(revisions.filter(revision => arrived.includes(revision))),
      );
    }),
  );
});

test('a webhook with any one value replaced is still read without a fault', () => {
  const providers = createChannelProviders(devSettings({standInsUrl: 'http://stand-ins.test'}));
  const recorded = recordedWebhooks.flatMap(({channel, deliveries}) =>
    deliveries.map(body => [channel, JSON.stringify(body)]),
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...recorded),
      fc.nat(30),
      fc.jsonValue({maxDepth: 2}),
      ([type, json], position, junk) => {
        let seen = 0;
        const events = providers[type].readEvents(
          JSON.parse(json, (_key, value) => (seen++ === position ? junk : value)),
          {id: 'channel'},
        );
        for (const {content, customer} of events.filter(({kind}) => kind === 'message')) {
          expect([content.text, customer.handle ?? customer.phone]).toEqual([
            expect.any(String),
            expect.any(String),
          ]);
        }
      },
    ),
    {numRuns: 2000},
  );
});

test.each([
  ['María José Ruiz', 'Hello, María!'],
  ['+51987000101', 'Hello!'],
  ['ana@example.test', 'Hello!'],
])('a saved reply greets %j with %j', (name, greeting) => {
  expect(addressedTo(name, 'Hello, {{first_name}}!')).toBe(greeting);
});
