import type {Appointment} from '@domain/agenda/appointment';
import {formatsOf} from '@domain/workspace/formats';
import type {Workspace} from '@domain/workspace/records';

const en = (title: string, dateTime: string, isMoved: boolean) => ({
  confirm: 'Confirm',
  cancel: 'Cancel',
  cancelOnPage: 'Cancel appointment',
  cancelWarning: 'Your time will be offered to someone else.',
  confirmCancel: 'Yes, cancel it',
  answerOnPage: 'Confirm or cancel',
  openWhatsapp: 'Write to us on WhatsApp',
  subject: {
    confirmation: isMoved ? 'Your appointment has moved' : 'Your appointment is booked',
    dayBefore: 'Your appointment is coming up',
    hourBefore: 'Your appointment is in an hour',
    cancellation: 'Your appointment is cancelled',
  },
  notice: {
    confirmation: isMoved
      ? `Your appointment has a new time: ${title}, ${dateTime}.`
      : `You are booked: ${title}, ${dateTime}.`,
    dayBefore: `A reminder: ${title}, ${dateTime}.`,
    hourBefore: `Are you still coming? ${title}, ${dateTime}.`,
    cancellation: `Cancelled: ${title}, ${dateTime}. Write to us to find another time.`,
  },
  standing: {
    booked: `Will you come on ${dateTime}?`,
    confirmed: `Thank you, it is confirmed. See you on ${dateTime}.`,
    cancelled: 'This appointment is cancelled. Write to us to find another time.',
    moved: `This appointment has moved to ${dateTime}. Please answer our latest message.`,
    past: 'The time of this appointment has passed.',
  },
});

const es: typeof en = (title, dateTime, isMoved) => ({
  confirm: 'Confirmar',
  cancel: 'Cancelar',
  cancelOnPage: 'Cancelar la cita',
  cancelWarning: 'Tu horario quedará libre para otra persona.',
  confirmCancel: 'Sí, cancelarla',
  answerOnPage: 'Confirmar o cancelar',
  openWhatsapp: 'Escríbenos por WhatsApp',
  subject: {
    confirmation: isMoved ? 'Tu cita cambió de horario' : 'Tu cita está reservada',
    dayBefore: 'Tu cita se acerca',
    hourBefore: 'Tu cita es en una hora',
    cancellation: 'Tu cita fue cancelada',
  },
  notice: {
    confirmation: isMoved
      ? `Tu cita tiene un nuevo horario: ${title}, ${dateTime}.`
      : `Tu reserva está hecha: ${title}, ${dateTime}.`,
    dayBefore: `Te recordamos: ${title}, ${dateTime}.`,
    hourBefore: `¿Contamos contigo? ${title}, ${dateTime}.`,
    cancellation: `Se canceló: ${title}, ${dateTime}. Escríbenos para buscar otro horario.`,
  },
  standing: {
    booked: `¿Vendrás el ${dateTime}?`,
    confirmed: `Gracias, quedó confirmada. Nos vemos el ${dateTime}.`,
    cancelled: 'Esta cita está cancelada. Escríbenos para buscar otro horario.',
    moved: `Esta cita se movió al ${dateTime}. Responde a nuestro último mensaje.`,
    past: 'La hora de esta cita ya pasó.',
  },
});

const locales = {
  en: {getSentences: en, defaultHeading: 'Appointment', atBusiness: 'at', atTime: 'at'},
  es: {getSentences: es, defaultHeading: 'Cita', atBusiness: 'en', atTime: 'a las'},
};

/** The customer-facing texts of one appointment, in `workspace.language`. */
export function getAppointmentTexts(
  workspace: Workspace,
  {serviceName, start, revision}: Appointment,
) {
  const {getSentences, defaultHeading, atBusiness, atTime} = locales[workspace.language];
  const formats = formatsOf(workspace);
  const date = formats.longDate(start);
  const time = formats.time(start);
  const heading = serviceName || defaultHeading;
  const title = `${heading} ${atBusiness} ${workspace.name}`;
  return {
    ...getSentences(title, `${date} ${atTime} ${time}`, revision > 1),
    heading,
    title,
    // Templates read "your appointment for {{service}}", where `defaultHeading` would repeat a word.
    templateValues: {service: serviceName || workspace.name, date, time},
  };
}

export type AppointmentTexts = ReturnType<typeof getAppointmentTexts>;
