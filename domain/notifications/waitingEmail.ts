import type {Language} from '../kernel/fields';
import {waitBeforeEmailMinutes} from './records';

/** It names the customer and leaves out what they wrote, which stays in the app. */
export const waitingEmail = (customer: string, language: Language) =>
  ({
    en: {
      subject: `${customer || 'A customer'} is waiting for a reply`,
      text: `${customer || 'A customer'} has had no answer for more than ${waitBeforeEmailMinutes} minutes.\n\nYou can switch these emails off under More › Notification settings.`,
      button: 'Open the conversation',
    },
    es: {
      subject: `${customer || 'Un cliente'} espera una respuesta`,
      text: `${customer || 'Un cliente'} lleva más de ${waitBeforeEmailMinutes} minutos sin respuesta.\n\nPuedes desactivar estos correos en Más › Ajustes de notificaciones.`,
      button: 'Abrir la conversación',
    },
  })[language];
