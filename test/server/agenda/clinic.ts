import {WhatsappLine} from '@dev/customers/WhatsappLine';
import {saveAppointment} from '@domain/agenda/commands';
import {addContact} from '@test/support/addContact';
import {rosa} from '@test/support/customers';
import {testBackend} from '@test/support/testBackend';

/** A workspace on Monday 1 March 2027, with Rosa as a contact who has a phone and an email. */
export async function clinic(timeZone = 'America/Lima') {
  const backend = await testBackend();
  backend.clock.set('2027-03-01T13:00Z');
  const business = await backend.createBusiness({timeZone});
  const whatsapp = await WhatsappLine.connect(backend, business);
  const {id: contactId} = await addContact(business, {
    names: rosa.name,
    phones: [`+${rosa.id}`],
    emails: ['rosa@example.com'],
  });

  async function book(start, more = {}) {
    return (
      await business.run(saveAppointment, {
        contactId,
        agentUid: business.uid,
        start,
        durationMin: 30,
        reminders: [],
        ...more,
      })
    ).appointmentId;
  }
  async function waitUntil(instant) {
    backend.clock.set(instant);
    await backend.settle();
  }
  return {
    backend,
    business,
    whatsapp,
    book,
    waitUntil,
    mails: () => backend.standIns.mailTo('rosa@example.com'),
  };
}
