import {
  isNoticeDue,
  type Appointment,
  type AppointmentNotice,
  type NoticeKind,
  type ReminderChannel,
} from '@domain/agenda/appointment';
import type {Contact} from '@domain/contacts/records';
import {days} from '@domain/time/durations';
import {formatsOf} from '@domain/workspace/formats';
import {defineJob} from '@server/core/jobs/defineJob';
import {mailBody} from '@server/core/mail/mailBody';
import {queueMail} from '@server/core/mail/queueMail';
import {noticeTo} from '@server/core/notices/noticeTo';
import type {Unit} from '@server/core/store/Unit';
import {notify} from '@server/core/team/notify';
import {standardTemplateContent} from '../../templates/standardTemplates';
import {answerLinks, answers, choiceIdOf, type Asked} from './answers';
import {calendarFile} from './calendarFile';
import {wordingOf} from './wording';

interface Telling {
  kind: NoticeKind;
  appointment: Appointment;
  contact: Contact;
}

type Result = Pick<AppointmentNotice, 'carrierId' | 'status' | 'reason'>;

const mostNoticesKept = 40;

const carriedBy = ({id}: {id: string}): Result => ({
  carrierId: id,
  status: 'pending',
  reason: null,
});
const failed = (reason: string): Result => ({carrierId: null, status: 'failed', reason});
const originOf = ({id}: Appointment) => ({kind: 'appointment', id});

const senders: Record<ReminderChannel, (unit: Unit, telling: Telling) => Promise<Result>> = {
  async whatsapp(unit, {kind, appointment, contact}) {
    const wording = wordingOf(unit.workspace, appointment);
    const choices =
      kind === 'cancellation'
        ? undefined
        : answers.map(answer => ({id: choiceIdOf(answer, appointment), label: wording[answer]}));
    const {message, reason} = await noticeTo(unit, contact, {
      content: {text: wording.notice[kind], choices},
      origin: originOf(appointment),
      onlyWhatsapp: true,
      whenShut: async channel =>
        kind === 'cancellation'
          ? null
          : standardTemplateContent(unit, {
              channel,
              contact,
              use: kind === 'confirmation' ? kind : 'reminder',
              values: wording.values,
            }),
    });
    return message
      ? carriedBy(message)
      : failed(reason === 'window-shut' ? 'needs-template' : reason);
  },

  async email(
    unit,
    {
      kind,
      appointment,
      contact: {
        emails: [to],
      },
    },
  ) {
    if (!to || !unit.services.mailer) {
      return failed(to ? 'mail-not-set-up' : 'no-email-address');
    }
    const {id: appointmentId, revision, end} = appointment;
    const wording = wordingOf(unit.workspace, appointment);
    const action =
      kind === 'cancellation'
        ? undefined
        : {
            label: wording.answerOnPage,
            url: answerLinks.urlFor(unit, {appointmentId, revision}, end + days(30)),
          };
    const body = mailBody({business: unit.workspace.name, text: wording.notice[kind], action});
    return carriedBy(
      queueMail(
        unit,
        {
          to,
          subject: wording.subject[kind],
          ...body,
          attachments: [await calendarFile(appointment, wording.title)],
        },
        originOf(appointment),
      ),
    );
  },

  /** Customers have no app, so this one goes to the agent. */
  async push(unit, {kind, appointment: {id, agentUid, contactName, start}}) {
    const {weekdayAndDate, time} = formatsOf(unit.workspace);
    notify(unit, agentUid, {
      topic: 'appointments',
      kind: `appointment.${kind}`,
      values: {name: contactName, when: `${weekdayAndDate(start)}, ${time(start)}`},
      link: `/appointments/${id}`,
    });
    return {carrierId: null, status: 'sent', reason: null};
  },
};

/** Nobody is told of what they have just done themselves. */
function channelsFor({reminders, agentUid}: Appointment, kind: NoticeKind, causedBy: string) {
  const customerKnows =
    kind === 'cancellation' && (causedBy === 'customer' || causedBy === 'assistant');
  return reminders.filter(channel => (channel === 'push' ? causedBy !== agentUid : !customerKnows));
}

export const sendNoticeJob = defineJob<Asked & {kind: NoticeKind; causedBy: string}>({
  kind: 'agenda.sendNotice',
  run: ({batch}, {appointmentId, revision, kind, causedBy}) =>
    batch(async unit => {
      const {store, now} = unit;
      const appointment = await store.appointments.get(appointmentId);
      if (!appointment || !isNoticeDue(appointment, kind, revision, now)) {
        return;
      }
      const contact = await store.contacts.get(appointment.contactId);
      if (!contact) {
        throw new Error('The contact is being merged or deleted');
      }
      const notices = [...appointment.notices];
      for (const channel of channelsFor(appointment, kind, causedBy)) {
        notices.push({
          kind,
          revision,
          channel,
          at: now,
          ...(await senders[channel](unit, {kind, appointment, contact})),
        });
      }
      store.appointments.update(appointment, {notices: notices.slice(-mostNoticesKept)});
    }),
});
