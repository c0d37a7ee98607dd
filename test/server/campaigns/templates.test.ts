import {newWhatsappCredentials, WhatsappLine} from '@dev/customers/WhatsappLine';
import {postToMeta, reviewAsMeta} from '@dev/providers/actAsProviders';
import {closeConversation} from '@domain/inbox/commands';
import {
  pullTemplates,
  saveTemplate,
  sendTemplate,
  submitTemplate,
} from '@domain/templates/commands';
import {hours, minutes} from '@domain/time/durations';
import {approve, offer, readyTemplate} from '@test/support/campaigns';
import {rosa} from '@test/support/customers';
import {refusalOf, testShop} from '@test/support/testBackend';

async function shutConversation({backend, whatsapp}) {
  await whatsapp.write(rosa, 'Hello');
  backend.clock.advance(hours(25));
  return (await whatsapp.conversationWith(rosa)).id;
}

test("only Meta's answer about the present wording approves a template", async () => {
  const shop = await testShop();
  const {backend, business, whatsapp} = shop;
  const conversationId = await shutConversation(shop);
  const {templateId} = await business.run(saveTemplate, {
    ...offer,
    channel: 'whatsapp',
    approved: true,
    status: 'approved',
  });
  const template = () => business.get('templates', templateId);
  const submit = () => business.run(submitTemplate, {templateId, channelId: whatsapp.channel.id});

  await submit();
  expect((await refusalOf(business.run(sendTemplate, {templateId, conversationId}))).code).toBe(
    'template-not-approved',
  );
  await reviewAsMeta(backend, whatsapp, await template(), 'REJECTED', 'INVALID_FORMAT');
  expect(await template()).toMatchObject({status: 'rejected', reviewNote: 'INVALID_FORMAT'});

  await business.run(saveTemplate, {
    ...offer,
    templateId,
    channel: 'whatsapp',
    body: 'Hello {{ First_Name }}, it is on.',
  });
  await reviewAsMeta(backend, whatsapp, await template(), 'APPROVED');
  expect(await template()).toMatchObject({status: 'draft', approved: false});

  // This time the webhook is lost, and the verdict is fetched.
  await submit();
  await postToMeta(backend, `${(await template()).providerId}/review`, {event: 'APPROVED'});
  await backend.passTime(minutes(11));
  await business.run(sendTemplate, {templateId, conversationId});
  const [{request}] = await whatsapp.received(rosa);
  expect(request.template.components).toEqual([
    {type: 'body', parameters: [{type: 'text', parameter_name: 'first_name', text: 'Rosa'}]},
  ]);
});

test('an unknown variable or a missing fallback is refused when saving', async () => {
  const {business} = await testShop();
  expect(
    await refusalOf(
      business.run(saveTemplate, {...offer, channel: 'email', subject: 'Hi {{nick}}'}),
    ),
  ).toMatchObject({code: 'unknown-variable', field: 'subject'});
  expect(
    (await refusalOf(business.run(saveTemplate, {...offer, channel: 'whatsapp', variables: []})))
      .code,
  ).toBe('fallback-needed');
});

test('templates written at Meta are pulled in once, and sent with numbered values', async () => {
  const {backend, business} = await testShop();
  const credentials = newWhatsappCredentials();
  const whatsapp = await WhatsappLine.connect(backend, business, credentials);
  const body = {type: 'BODY', text: 'Order {{2}} is ready, {{1}}. Thanks', example: {}};
  const create = async (name, components) =>
    (
      await postToMeta(backend, `${credentials.businessAccountId}/message_templates`, {
        name,
        language: 'en_US',
        category: 'UTILITY',
        components,
      })
    ).json();
  await postToMeta(backend, `${(await create('order_ready', [body])).id}/review`, {
    event: 'APPROVED',
  });
  await create('with_photo', [{type: 'HEADER', format: 'IMAGE'}, body]);

  expect(await business.run(pullTemplates, {})).toEqual({added: 1, unsupported: 1});
  const [{id: templateId, ...pulled}] = await business.list('templates', {where: {approved: true}});
  await business.run(saveTemplate, {
    ...pulled,
    templateId,
    variables: [
      {name: '1', source: 'first_name', fallback: 'friend'},
      {name: '2', fallback: 'yours'},
    ],
  });
  expect((await business.run(pullTemplates, {})).added).toBe(0);

  await business.run(sendTemplate, {
    templateId,
    conversationId: await shutConversation({backend, whatsapp}),
  });
  expect(await whatsapp.received(rosa)).toMatchObject([
    {text: 'Template order_ready: Rosa, yours'},
  ]);
});

test('with the window shut, the survey goes as its approved template and can be answered', async () => {
  const shop = await testShop();
  await approve(shop, 'survey');
  await shop.business.run(closeConversation, {conversationId: await shutConversation(shop)});
  const [{text, choices}] = await shop.whatsapp.received(rosa);
  expect(text).toMatch(/^Template satisfaction_survey/);
  await shop.whatsapp.write(rosa, choices[3]);
  expect(await shop.business.list('csatResponses')).toMatchObject([{score: 4}]);
});

test('sendTemplate refuses a marketing template for a contact who opted out', async () => {
  const shop = await testShop();
  const templateId = await readyTemplate(shop, 'whatsapp');
  await shop.whatsapp.write(rosa, 'STOP');
  const conversationId = await shutConversation(shop);
  const refusal = await refusalOf(shop.business.run(sendTemplate, {templateId, conversationId}));
  expect(refusal.code).toBe('opted-out');
});
