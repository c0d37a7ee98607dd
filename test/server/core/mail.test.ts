import {hours} from '@domain/time/durations';
import {mailBody} from '@server/core/mail/mailBody';
import {queueMail} from '@server/core/mail/queueMail';
import {refusalOf, testShop} from '@test/support/testBackend';

const mailTo = to => unit =>
  queueMail(unit, {
    to,
    subject: 'Hi\r\nBcc: spy@example.com',
    ...mailBody({business: 'Shop', text: '<b>Ana</b>'}),
  });

test('typed text adds neither a header nor markup', async () => {
  const {backend, business} = await testShop();
  await business.write(mailTo('ana@example.com'));
  await backend.settle();
  const [mail] = await backend.standIns.mailTo('ana@example.com');
  expect(mail.to).toEqual(['ana@example.com']);
  expect(mail.raw).not.toMatch(/^Bcc:/m);
  expect(mail.html).toContain('&lt;b&gt;Ana');
});

test('an unknown address fails for good, and a temporary refusal is tried again', async () => {
  const {backend, business} = await testShop();
  const [unknown, greylisted] = [
    await business.write(mailTo('unknown@example.com')),
    await business.write(mailTo('greylisted@example.com')),
  ];
  await backend.passTime(hours(1));
  expect(await business.get('outgoingMail', unknown.id)).toMatchObject({
    status: 'failed',
    failure: 'address-unknown',
  });
  expect(await business.get('outgoingMail', greylisted.id)).toMatchObject({status: 'pending'});
});

test("mail stops at the day's cap", async () => {
  const {backend, business} = await testShop({settings: {MAIL_DAILY_CAP: '1'}});
  backend.clock.set('2027-03-02T17:00Z');
  for (let count = 0; count < 2; count++) {
    await business.write(mailTo('ana@example.com'));
    await backend.settle();
  }
  expect(await backend.standIns.mailTo('ana@example.com')).toHaveLength(1);
});

test('without a mail server, sending says so', async () => {
  const {business} = await testShop({settings: {SMTP_URL: ''}});
  expect((await refusalOf(business.write(mailTo('ana@example.com')))).code).toBe('mail-not-set-up');
});

test('mailBody renders a URL as a link with an escaped href', () => {
  const {html} = mailBody({business: 'Shop', text: 'See https://shop.example/?a="1"&b=2.'});
  expect(html).toContain('<a href="https://shop.example/?a=&quot;1&quot;&amp;b=2">');
});
