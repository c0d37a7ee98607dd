import {emailDomainId} from '@domain/campaigns/emailDomain';
import {newId} from '@domain/kernel/newId';
import {addContact} from '@test/support/addContact';
import {draftCampaign, people, readyTemplate, segmentOf} from '@test/support/campaigns';
import {expect, test} from './support/fixtures';

/** Presses a button of the dev page that stands in for Meta and DNS. */
const actAsProvider = ({standIns}, {workspaceId}, path, fields) =>
  fetch(`${standIns.url}/providers/${workspaceId}/${path}`, {
    method: 'POST',
    body: new URLSearchParams(fields),
  });

test.describe('templates and campaigns', {tag: '@campaigns'}, () => {
  test('a template is written, previewed, submitted and reviewed by Meta', async ({
    app,
    backend,
    business,
    whatsapp,
  }) => {
    await addContact(business);
    await app.signIn(business, '/templates');
    await app.sees('Appointment reminder');
    await app.press('New template');
    await app.fill({'Template name': 'Welcome', Message: 'Hi {{nick}}, welcome'});
    await app.press('Save');
    await app.sees(/There is no variable “nick”/);
    await app.fill({Message: 'Hi '});
    await app.press('First name');
    await expect(app.field('Message')).toHaveValue('Hi {{first_name}}');
    await app.fill({Message: 'Hi {{first_name}}, welcome', 'Instead of First name': 'there'});
    await app.sees('Hi Ana, welcome');
    await app.press('Save');
    await app.press('Submit to Meta');
    await app.sees('In review');

    const [{id, channelIds}] = await business.list('templates', {where: {name: 'Welcome'}});
    expect(channelIds).toEqual([whatsapp.channel.id]);
    await actAsProvider(backend, business, `templates/${id}`, {event: 'REJECTED'});
    await app.sees('It does not fit its category');
    await actAsProvider(backend, business, `templates/${id}`, {event: 'APPROVED'});
    await app.sees('Approved');
  });

  test('an agent starts a WhatsApp conversation with a template', async ({
    app,
    backend,
    business,
    whatsapp,
  }) => {
    await readyTemplate({backend, business, whatsapp}, 'whatsapp');
    const {id} = await addContact(business, {phones: ['+51987000204']});
    await app.signIn(
      await business.addMember(await backend.createPerson(), 'agent'),
      `/contacts/${id}`,
    );
    await app.press('Message');
    await app.press('Send a template');
    await app.choose('Offer');
    await app.fill({'First name': 'Anita'});
    await app.press('Send');
    await app.sees('Sent');
    await app.sees('Hi Anita, the sale is on.');
    expect(await whatsapp.received()).toMatchObject([
      {to: '+51987000204', request: {type: 'template'}},
    ]);
  });

  test('a WhatsApp campaign says who is left out, and what became of the rest', async ({
    app,
    backend,
    business,
    whatsapp,
  }) => {
    await readyTemplate({backend, business, whatsapp}, 'whatsapp');
    await segmentOf({backend, business}, [...people(2), {names: 'No Phone'}]);
    await app.signIn(business, '/campaigns');
    await app.press('New campaign');
    await app.fill({'Campaign name': 'Winter sale'});
    await app.select('Template', 'Offer');
    await app.select('Segment', 'Members');
    await app.sees('2 recipients');
    await app.sees('No phone or address for this channel');
    await app.press('Save and review');
    await app.press('Send now');
    await app.press('Send');
    await app.sees('3 of 3 processed');
    await whatsapp.markRead((await whatsapp.received())[0]);
    await app.sees('1 · 50%');
    await app.row('Recipients').click();
    await expect(app.row('Opened')).toHaveCount(1);
    await app.choose('Left out');
    await expect(app.row(/Person|No Phone/)).toHaveText([/No Phone/]);
  });

  test('an email campaign is tested and sent, and a reader unsubscribes', async ({
    app,
    page,
    context,
    backend,
    business,
  }) => {
    const email = `${newId().toLowerCase()}@example.com`;
    const {campaignId} = await draftCampaign({backend, business}, 'email', [
      {names: 'Ana Ruiz', emails: [email]},
    ]);
    await app.signIn(business, `/campaigns/${campaignId}`);
    await app.press('Send a test');
    await app.choose('Ana Ruiz');
    await expect
      .poll(() => backend.standIns.mailTo(business.email))
      .toMatchObject([{subject: 'For Ana Ruiz'}]);

    await context.setOffline(true);
    await app.press('Send now');
    await app.press('Send');
    await app.sees(/You're offline. Nothing was lost/);
    await context.setOffline(false);
    await expect(app.text(/You're offline. Showing/)).toHaveCount(0);
    await app.press('Send now');
    await app.press('Send');
    await app.sees('1 of 1 processed');
    await expect(app.text('Not measured')).toHaveCount(3);

    const [mail] = await backend.standIns.mailTo(email);
    await page.goto(/Unsubscribe: (\S+)/.exec(mail.text)![1]);
    await app.press('Unsubscribe');
    await app.sees('You are unsubscribed');
    expect(await business.list('contacts')).toMatchObject([{optOuts: ['email']}]);
  });

  test('a domain is verified once its records are published', async ({app, backend, business}) => {
    await app.signIn(business, '/admin/email-domain');
    await app.press('Add your domain');
    await app.fill({'Send from': `hola@${business.workspaceId}.example`});
    await app.press('Save');
    await app.press('Check the records');
    await expect(app.text('Not found')).toHaveCount(3);
    await actAsProvider(backend, business, 'dns', {publish: 'yes'});
    await app.press('Check the records');
    await expect(app.text('Found')).toHaveCount(3);
    expect((await business.get('emailDomains', emailDomainId)).status).toBe('verified');
  });
});
