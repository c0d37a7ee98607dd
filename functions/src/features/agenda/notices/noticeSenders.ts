import type {
  Appointment,
  AppointmentNotice,
  NoticeKind,
  ReminderChannel,
} from '@domain/agenda/appointment';
import type {Contact} from '@domain/contacts/records';
import type {FailureReason} from '@domain/inbox/message';
import type {StandardUse} from '@domain/templates/records';
import {days} from '@domain/time/durations';
import {mailBody} from '@server/core/mail/mailBody';
import {queueMail} from '@server/core/mail/queueMail';
import {noticeTo} from '@server/core/notices/noticeTo';
import type {Unit} from '@server/core/store/Unit';
import {standardTemplateContent} from '../../templates/standardTemplates';
import {answerLinks, answers, choiceIdOf} from './answers';
import {calendarFile} from './calendarFile';
import {notifyAgent} from './notifyAgent';
import {getWhatsappUrl} from './whatsappUrl';
import {getAppointmentTexts} from './wording';

interface NoticeRequest {
  kind: NoticeKind;
  appointment: Appointment;
  contact: Contact;
}

type SendResult = Pick<AppointmentNotice, 'carrierId' | 'status' | 'reason'>;
type NoticeSender = (unit: Unit, request: NoticeRequest) => Promise<SendResult>;

const templateUses: Record<NoticeKind, StandardUse> = {
  confirmation: 'confirmation',
  dayBefore: 'reminder',
  hourBefore: 'reminder',
  cancellation: 'cancellation',
};

/** The generic texts for these failures describe a reply, so a notice has its own. */
const whatsappFailureCodes: Partial<Record<FailureReason, string>> = {
  'window-shut': 'needs-template',
  unreachable: 'no-phone-number',
  'channel-unavailable': 'no-whatsapp-number',
};

const toPendingResult = (carrierId: string): SendResult => ({
  carrierId,
  status: 'pending',
  reason: null,
});
const toFailedResult = (reason: string): SendResult => ({
  carrierId: null,
  status: 'failed',
  reason,
});
const getOrigin = ({id}: Appointment) => ({kind: 'appointment', id});

const sendWhatsappNotice: NoticeSender = async (unit, {kind, appointment, contact}) => {
  const texts = getAppointmentTexts(unit.workspace, appointment);
  const choices =
    kind === 'cancellation'
      ? undefined
      : answers.map(answer => ({id: choiceIdOf(answer, appointment), label: texts[answer]}));
  const {message, reason} = await noticeTo(unit, contact, {
    content: {text: texts.notice[kind], choices},
    origin: getOrigin(appointment),
    onlyWhatsapp: true,
    whenShut: channel =>
      standardTemplateContent(unit, {
        channel,
        contact,
        use: templateUses[kind],
        values: texts.templateValues,
      }),
  });
  return message
    ? toPendingResult(message.id)
    : toFailedResult(whatsappFailureCodes[reason] ?? reason);
};

const sendEmailNotice: NoticeSender = async (unit, {kind, appointment, contact}) => {
  const [to] = contact.emails;
  if (!to || !unit.services.mailer) {
    return toFailedResult(to ? 'mail-not-set-up' : 'no-email-address');
  }
  const {id: appointmentId, revision, end} = appointment;
  const texts = getAppointmentTexts(unit.workspace, appointment);
  const whatsappUrl = await getWhatsappUrl(unit);
  const whatsappLink = whatsappUrl ? {label: texts.openWhatsapp, url: whatsappUrl} : undefined;
  const answerLink = {
    label: texts.answerOnPage,
    url: answerLinks.urlFor(unit, {appointmentId, revision}, end + days(30)),
  };
  const links =
    kind === 'cancellation' ? {action: whatsappLink} : {action: answerLink, footer: whatsappLink};
  const mail = {
    to,
    subject: texts.subject[kind],
    ...mailBody({business: unit.workspace.name, text: texts.notice[kind], ...links}),
    attachments: [await calendarFile(appointment, texts.title)],
  };
  return toPendingResult(queueMail(unit, mail, getOrigin(appointment)).id);
};

/** Customers have no app, so push goes to the agent. */
const sendPushNotice: NoticeSender = async (unit, {kind, appointment}) => {
  notifyAgent(unit, appointment, kind);
  return {carrierId: null, status: 'sent', reason: null};
};

export const noticeSenders: Record<ReminderChannel, NoticeSender> = {
  whatsapp: sendWhatsappNotice,
  email: sendEmailNotice,
  push: sendPushNotice,
};
