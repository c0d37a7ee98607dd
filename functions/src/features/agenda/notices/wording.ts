import type {Appointment} from '@domain/agenda/appointment';
import {formatsOf} from '@domain/workspace/formats';
import type {Workspace} from '@domain/workspace/records';

const en = (what: string, when: string) => ({
  confirm: 'Confirm',
  cancel: 'Cancel',
  answerOnPage: 'Confirm or cancel',
  subject: {
    confirmation: 'Your appointment is booked',
    dayBefore: 'Your appointment is coming up',
    hourBefore: 'Your appointment is in an hour',
    cancellation: 'Your appointment is cancelled',
  },
  notice: {
    confirmation: `You are booked: ${what}, ${when}.`,
    dayBefore: `A reminder: ${what}, ${when}.`,
    hourBefore: `Are you still coming? ${what}, ${when}.`,
    cancellation: `Cancelled: ${what}, ${when}. Write to us to find another time.`,
  },
  standing: {
    booked: `Will you come on ${when}?`,
    confirmed: `Thank you, it is confirmed. See you on ${when}.`,
    cancelled: 'This appointment is cancelled. Write to us to find another time.',
    moved: `This appointment has moved to ${when}. Please answer our latest message.`,
    past: 'The time of this appointment has passed.',
  },
});

const es: typeof en = (what, when) => ({
  confirm: 'Confirmar',
  cancel: 'Cancelar',
  answerOnPage: 'Confirmar o cancelar',
  subject: {
    confirmation: 'Tu cita está reservada',
    dayBefore: 'Tu cita se acerca',
    hourBefore: 'Tu cita es en una hora',
    cancellation: 'Tu cita fue cancelada',
  },
  notice: {
    confirmation: `Tu reserva está hecha: ${what}, ${when}.`,
    dayBefore: `Te recordamos: ${what}, ${when}.`,
    hourBefore: `¿Contamos contigo? ${what}, ${when}.`,
    cancellation: `Se canceló: ${what}, ${when}. Escríbenos para buscar otro horario.`,
  },
  standing: {
    booked: `¿Vendrás el ${when}?`,
    confirmed: `Gracias, quedó confirmada. Nos vemos el ${when}.`,
    cancelled: 'Esta cita está cancelada. Escríbenos para buscar otro horario.',
    moved: `Esta cita se movió al ${when}. Responde a nuestro último mensaje.`,
    past: 'La hora de esta cita ya pasó.',
  },
});

const languages = {
  en: {sentences: en, appointment: 'Appointment', place: 'at', hour: 'at'},
  es: {sentences: es, appointment: 'Cita', place: 'en', hour: 'a las'},
};

/** Everything that a customer is told about one appointment, in the workspace's language. */
export function wordingOf(workspace: Workspace, {serviceName, start}: Appointment) {
  const {sentences, appointment, place, hour} = languages[workspace.language];
  const formats = formatsOf(workspace);
  const values = {
    service: serviceName || appointment,
    date: formats.longDate(start),
    time: formats.time(start),
  };
  const title = `${values.service} ${place} ${workspace.name}`;
  return {...sentences(title, `${values.date} ${hour} ${values.time}`), title, values};
}
