import fc from 'fast-check';
import {addWebchat, ChatVisitor} from '@dev/customers/ChatVisitor';
import {newId} from '@domain/kernel/newId';
import {days} from '@domain/time/durations';
import {fileLinks} from '@server/core/files/fileLinks';
import {signedLinks} from '@server/core/http/signedLinks';
import {answerLinks} from '@server/features/agenda/notices/answers';
import {quoteLinks} from '@server/features/quotes/answerQuote';
import {mutated, mutationOf, oddText} from '@test/fuzz/oddInput';
import {testBackend} from '@test/support/testBackend';
import {expectWholeInbox} from './expectWholeInbox';

async function shopWithChat() {
  const backend = await testBackend();
  const business = await backend.createBusiness();
  const chatUrl = await addWebchat(business);
  let visitors = 0;
  // Each from an address of their own, or the rate limit would answer before the parser.
  return {
    business,
    chatUrl,
    newVisitor: () => new ChatVisitor(chatUrl, `2001:db8:${++visitors}::1`),
  };
}

async function isTaken(response: Response) {
  if (!response.ok) {
    expect([response.status, await response.json()]).toMatchObject([
      400,
      {refusal: {code: expect.any(String)}},
    ]);
  }
  return response.ok;
}

test('a damaged chat message is stored whole, or refused with a reason and not stored', async () => {
  const {business, newVisitor} = await shopWithChat();
  const valid = {
    id: 'first',
    text: 'Hello',
    choiceId: 'survey:5',
    name: 'Rosa',
    reachAt: '987 000 101',
  };
  let taken = 0;
  await fc.assert(
    fc.asyncProperty(
      mutationOf(valid).filter(({path}) => path.length > 0),
      async mutation => {
        taken += Number(
          await isTaken(
            await newVisitor().post('messages', JSON.stringify(mutated(valid, mutation))),
          ),
        );
      },
    ),
    {numRuns: 40},
  );
  expect(await business.list('messages')).toHaveLength(taken);
  await expectWholeInbox(business);
});

test('half a character is stored as the replacement mark', async () => {
  const {business, newVisitor} = await shopWithChat();
  await newVisitor().write('Hi \ud83d', {name: '\udc00Rosa'});
  expect(await business.list('conversations')).toMatchObject([
    {contactName: '\ufffdRosa', preview: {text: 'Hi \ufffd'}},
  ]);
});

test("a chat's polls, read marks and files are taken or refused, whatever they hold", async () => {
  const {chatUrl, newVisitor} = await shopWithChat();
  const value = oddText(['1', '9999999999', 'e', '-', '.', 'image/png', 'application/pdf', ';']);
  await fc.assert(
    fc.asyncProperty(
      value,
      fc.constantFrom('id', 'name', 'mimeType'),
      fc.jsonValue({maxDepth: 1}),
      fc.uint8Array(),
      async (text, field, upTo, bytes) => {
        const file = new URLSearchParams({
          id: newId(),
          name: 'photo.png',
          mimeType: 'image/png',
          [field]: text,
        });
        const answers = await Promise.all([
          fetch(`${chatUrl}/messages?${new URLSearchParams({since: text})}`, {
            headers: {'X-Visitor-Key': 'a'.repeat(32)},
          }),
          newVisitor().post('seen', JSON.stringify({upTo})),
          newVisitor().post(`files?${file}`, Buffer.from(bytes), 'application/octet-stream'),
        ]);
        await Promise.all(answers.map(isTaken));
      },
    ),
    {numRuns: 15},
  );
});

test('a signed link that was altered opens nothing', async () => {
  const backend = await testBackend();
  const {workspaceId} = await backend.createBusiness();
  const {services, server, clock} = backend;
  const kinds = [fileLinks, answerLinks, quoteLinks, signedLinks('unsubscribe')];
  const insertion = fc.oneof(oddText(['A', '-', '_', '=']), fc.constant('A'.repeat(8000)));
  await fc.assert(
    fc.asyncProperty(
      fc.nat(kinds.length - 1),
      fc.nat(60),
      fc.nat(100),
      insertion,
      fc.constantFrom('GET', 'POST'),
      async (kind, from, removed, inserted, method) => {
        const links = kinds[kind];
        const token = links.tokenFor(
          {workspace: {id: workspaceId}, services},
          'subject',
          clock.now() + days(1),
        );
        const altered =
          token.slice(0, from) +
          (token[from] === 'A' ? 'B' : 'A') +
          inserted +
          token.slice(from + 1 + removed);
        expect(links.read(server.database, token)).toMatchObject({workspaceId});
        expect(links.read(server.database, altered)).toBeNull();

        const path = links.path.replace(':token', () => encodeURIComponent(altered.toWellFormed()));
        expect((await fetch(services.publicUrl + path, {method})).status).toBe(404);
      },
    ),
    {numRuns: 60},
  );
});
