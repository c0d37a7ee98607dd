import type {Language} from '../kernel/fields';
import {surveyMessage} from '../surveys/survey';
import {standardUses, unsubmitted, type StandardUse} from './records';
import {knownVariables} from './variables';
import {variablesOf} from './wording';

type Wording = Record<StandardUse, {name: string; body: string; buttons: string[]}>;

const scale = (language: Language) =>
  surveyMessage('', language).choices?.map(({label}) => label) ?? [];

const wording: Record<Language, Wording> = {
  en: {
    confirmation: {
      name: 'Appointment confirmation',
      body: 'Your appointment for {{service}} is booked for {{date}} at {{time}}. Please let us know below whether you can come.',
      buttons: ['Confirm', 'Cancel'],
    },
    reminder: {
      name: 'Appointment reminder',
      body: 'This is a reminder of your appointment for {{service}} on {{date}} at {{time}}. Please let us know below whether you can come.',
      buttons: ['Confirm', 'Cancel'],
    },
    cancellation: {
      name: 'Appointment cancellation',
      body: 'Your appointment for {{service}} on {{date}} at {{time}} has been cancelled. Reply here if you would like another time.',
      buttons: [],
    },
    survey: {
      name: 'Satisfaction survey',
      body: 'How was your conversation with {{business}} on {{date}}? Answer from 1 (poor) to 5 (excellent).',
      buttons: scale('en'),
    },
    backInStock: {
      name: 'Back in stock',
      body: 'You asked us to tell you when {{product}} was back in stock, and now it is. Reply here if you would still like it.',
      buttons: [],
    },
    slotOffer: {
      name: 'Free appointment slot',
      body: 'A time has come free for {{service}} on {{date}} at {{time}}. You are on the waiting list, so tap below if you would like it.',
      buttons: ['Book it'],
    },
  },
  es: {
    confirmation: {
      name: 'Confirmación de cita',
      body: 'Tu cita de {{service}} quedó reservada para el {{date}} a las {{time}}. Dinos aquí abajo si podrás asistir.',
      buttons: ['Confirmar', 'Cancelar'],
    },
    reminder: {
      name: 'Recordatorio de cita',
      body: 'Te recordamos que tienes una cita de {{service}} el {{date}} a las {{time}}. Dinos aquí abajo si podrás asistir.',
      buttons: ['Confirmar', 'Cancelar'],
    },
    cancellation: {
      name: 'Cancelación de cita',
      body: 'Tu cita de {{service}} del {{date}} a las {{time}} fue cancelada. Responde aquí si quieres otro horario.',
      buttons: [],
    },
    survey: {
      name: 'Encuesta de satisfacción',
      body: '¿Qué tal fue tu conversación con {{business}} del {{date}}? Responde del 1 (mala) al 5 (excelente).',
      buttons: scale('es'),
    },
    backInStock: {
      name: 'De nuevo en stock',
      body: 'Nos pediste que te avisáramos cuando volviera {{product}}, y ya está disponible. Responde aquí si aún te interesa.',
      buttons: [],
    },
    slotOffer: {
      name: 'Horario disponible',
      body: 'Se liberó un horario para {{service}} el {{date}} a las {{time}}. Estás en la lista de espera: toca abajo si lo quieres.',
      buttons: ['Reservar'],
    },
  },
};

/** The drafts that a new workspace starts with. */
export const standardDrafts = (language: Language) =>
  standardUses.map(use => {
    const draft = {...wording[language][use], subject: '', variables: []};
    return {
      ...draft,
      ...unsubmitted,
      id: use,
      use,
      language,
      channel: 'whatsapp',
      category: use === 'backInStock' ? 'marketing' : 'utility',
      variables: variablesOf(draft, knownVariables(use, [])),
    } as const;
  });

/** Stand for what a sender would supply: in previews, and as the examples that Meta's review needs. */
export const exampleValues: Record<Language, Record<string, string>> = {
  en: {service: 'Consultation', date: 'Friday, 14 May', time: '10:30', product: 'Wool scarf'},
  es: {service: 'Consulta', date: 'viernes 14 de mayo', time: '10:30', product: 'Bufanda de lana'},
};
