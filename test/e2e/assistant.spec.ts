import {addWebchat} from '@dev/customers/ChatVisitor';
import {voiceMessage} from '@dev/customers/Line';
import {standInTranscript} from '@dev/standIns/model';
import {addTimeOff} from '@domain/agenda/commands';
import {hours} from '@domain/time/durations';
import {toLocalDateTime} from '@domain/time/zonedTime';
import {setUpAssistant} from '@test/support/assistant';
import {rosa} from '@test/support/customers';
import {expect, test} from './support/fixtures';

test.describe('@assistant', () => {
  test('a visitor gets an answer, finds a product, books and asks for a person', async ({
    app,
    context,
    business,
  }) => {
    test.slow();
    await setUpAssistant(business);
    // So that no offered time passes while the test runs.
    const [start, end] = [0, hours(2)].map(ahead =>
      toLocalDateTime(Date.now() + ahead, 'America/Lima'),
    );
    await business.run(addTimeOff, {agentUid: business.uid, start, end});
    const visitor = await context.newPage();
    await visitor.goto(await addWebchat(business));
    await visitor.getByLabel('Your name').fill('Daniel Ortiz');
    const log = visitor.getByRole('log');
    async function ask(question, answer) {
      await visitor.getByLabel('Write a message').fill(question);
      await visitor.getByRole('button', {name: 'Send'}).click();
      await expect(log).toContainText(answer, {timeout: 30_000});
    }
    await ask('Can I return a gift?', 'within 30 days');
    await ask('Do you have a scarf?', '149.00 (4 available)');
    await ask('I’d like to book a fitting', 'Which one suits you?');
    await ask(/\d{4}, (\d\d:\d\d)/.exec(await log.innerText())![1], 'Your appointment is booked');
    expect(await business.list('appointments')).toMatchObject([
      {contactName: 'Daniel Ortiz', bookedBy: 'assistant'},
    ]);
    await ask('let me tlak to a person', 'a person on our team');

    await app.signIn(business);
    await app.row('Daniel Ortiz').click();
    await app.sees(/The customer asked for a person/);
    await app.sees('From the agenda: Fitting');
    await expect(app.button('Turn the AI assistant on')).toBeVisible();
  });

  test('a voice message shows its transcript', async ({app, business, whatsapp}) => {
    await setUpAssistant(business);
    await whatsapp.sendFile(rosa, voiceMessage);
    await app.signIn(business);
    await app.row(rosa.name).click();
    await expect(app.text(`Transcript: ${standInTranscript}`)).toBeVisible({timeout: 30_000});
  });

  test('an admin tries settings before saving them', async ({app, business}) => {
    await setUpAssistant(business, {allowedSources: [], startsOn: []});
    await app.signIn(business, '/customer-assistant');
    async function ask(answer) {
      await app.fill({'Write as a customer': 'Do you have a scarf?'});
      await app.press('Send');
      await app.sees(answer);
    }
    await ask('No allowed source has the answer.');
    await app.choose('Catalogue');
    await ask('From the catalogue: Alpaca scarf');
    await app.choose('Web chat');
    await app.press('Save');
    await app.sees('Saved');
    expect(await business.list('aiSettings')).toMatchObject([
      {allowedSources: ['catalogue'], startsOn: ['webchat']},
    ]);
  });

  test('an agent edits a suggestion, and switches the assistant on and off', async ({
    app,
    business,
    whatsapp,
  }) => {
    await setUpAssistant(business, {startsOn: []});
    await whatsapp.write(rosa, 'Do you have a scarf?');
    await app.signIn(business);
    await app.row(rosa.name).click();
    await app.press('Add to reply');
    await app.press('Suggest a reply');
    await app.press('Edit before sending');
    await expect(app.field('Write a reply')).toHaveValue(/Alpaca scarf.*149\.00/);
    expect(await whatsapp.received(rosa)).toEqual([]);
    await app.press('Turn the AI assistant on');
    await expect(app.button('Turn the AI assistant off')).toBeVisible();
    await app.press('Send');
    await expect(app.button('Turn the AI assistant on')).toBeVisible();
  });
});
