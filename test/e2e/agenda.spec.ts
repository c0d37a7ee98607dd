import {saveAppointment, setWorkingHours} from '@domain/agenda/commands';
import {newId} from '@domain/kernel/newId';
import {addDays, toLocalDate} from '@domain/time/zonedTime';
import {addContact} from '@test/support/addContact';
import {expect, test} from './support/fixtures';

const inTwoDays = () => addDays(toLocalDate(Date.now(), 'America/Lima'), 2);
const everyDay = [0, 1, 2, 3, 4, 5, 6].map(weekday => ({weekday, from: '09:00', to: '18:00'}));

test.use({timezoneId: 'Asia/Tokyo'});

test.describe('the agenda, from another time zone', {tag: '@agenda'}, () => {
  test.beforeEach(({business}) =>
    business.run(setWorkingHours, {agentUid: business.uid, shifts: everyDay}),
  );

  test('a free slot is booked with a tap, and an overlap is refused', async ({app, business}) => {
    await addContact(business);
    await app.signIn(business);
    await app.openTab('Agenda');
    await app.press('Later');
    await app.press(`Book ${business.name} at 10:00`);
    await app.select('Contact', 'Ana Ruiz');
    await app.press('Book');
    await app.sees('10:00 – 10:30');
    expect(new Date((await business.list('appointments'))[0].start).getUTCHours()).toBe(15);

    await app.press('Back');
    await expect(app.button(/^Ana Ruiz, 10:00/)).toBeVisible();
    await app.press('Book an appointment');
    await app.select('Contact', 'Ana Ruiz');
    await app.press('Book');
    await app.sees('Choose a time.');
    await app.select('Time', '10');
    await app.control('radiogroup', 'Minute').getByRole('radio', {name: '15'}).click();
    await app.press('Book');
    await app.sees(
      /overlaps the appointment with Ana Ruiz, 10:00 – 10:30\. The next free time is .*10:30/,
    );
    await app.choose('10:30');
    await app.press('Book');
    await app.sees('10:30 – 11:00');
  });

  test('a customer confirms and cancels from the emailed link', async ({
    app,
    context,
    backend,
    business,
  }) => {
    const email = `${newId().toLowerCase()}@example.com`;
    const {id: contactId} = await addContact(business, {emails: [email]});
    const {appointmentId} = await business.run(saveAppointment, {
      contactId,
      agentUid: business.uid,
      start: `${inTwoDays()}T11:00`,
      durationMin: 30,
    });
    await app.signIn(business, `/appointments/${appointmentId}`);
    await app.sees('Sent');
    await app.sees('Not reached');

    const [mail] = await backend.standIns.mailTo(email);
    const customer = await context.newPage();
    await customer.goto(/http\S+/.exec(mail.text)![0]);
    await customer.getByRole('button', {name: 'Confirm'}).click();
    await expect(customer.getByText(/it is confirmed.*11:00/)).toBeVisible();
    await app.sees('Confirmed');

    await customer.getByText('Cancel appointment').click();
    await customer.getByRole('button', {name: 'Yes, cancel it'}).click();
    await expect(app.button('Book again')).toBeVisible();
  });

  test('the booking form submits the reminder templates', async ({app, business, whatsapp}) => {
    await app.signIn(business, '/appointments/new');
    await app.press('Submit to Meta');
    await app.sees(/Meta is reviewing their templates/);
    expect((await business.get('templates', 'reminder')).channelIds).toEqual([whatsapp.channel.id]);
  });

  test('an admin adds a service and a split shift', async ({app, business}) => {
    await app.signIn(business, '/agenda/services');
    await app.press('Add a service');
    await app.fill({Name: 'Cleaning', Minutes: '45', Price: '120,50'});
    await app.press('Save');
    await expect(app.row('Cleaning')).toContainText('120.50');

    await app.page.goto('/agenda/hours');
    await app.row('Monday').click();
    await app.press('Add a shift');
    await app.press('To: 13:00');
    await app.choose('16');
    await app.press('Close');
    await app.press('Save');
    await app.sees('This overlaps another shift.');
    await app.press('To: 16:00');
    await app.choose('13');
    await app.press('Close');
    await app.press('Save for Monday to Friday');
    await expect(app.row('Friday')).toContainText('09:00 – 13:00 15:00 – 18:00');
  });

  test('an agent connects Google Calendar and sees it sync', async ({app, context, business}) => {
    await app.signIn(business, '/agenda');
    await app.press('Agenda settings');
    await app.press('Google Calendar');
    const [google] = await Promise.all([
      context.waitForEvent('page'),
      app.press('Connect Google Calendar'),
    ]);
    await google.getByRole('link', {name: 'Allow'}).click();
    await google.getByRole('button', {name: 'Link calendar'}).click();
    await expect(google.getByText('The calendar is linked')).toBeVisible();
    await app.press('Back');
    await app.choose('Week');
    await app.sees(/Google Calendar synced/);
  });
});
