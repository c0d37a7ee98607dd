/** What our own code says, to the customer and to the team, when no model's words can be used. */
import type {Language} from '../kernel/fields';
import {wordsOf} from '../search/searchKeys';
import type {HandoffReason} from './handoff';

const toCustomer = {
  en: {
    telltales:
      'the i you to is are my with want need can please talk speak human person agent someone hello hi what how have',
    handoff: 'I’m passing you to a person on our team. They will answer here as soon as they can.',
    emergency: 'If anyone is in danger, call your local emergency number now.',
  },
  es: {
    telltales:
      'el la los un una con quiero necesito puedo hablar persona alguien asesor hola gracias tienen cuanto es y mi',
    handoff: 'Te paso con una persona de nuestro equipo. Te responderá por aquí lo antes posible.',
    emergency: 'Si alguien está en peligro, llama ahora al número de emergencias de tu zona.',
  },
  pt: {
    telltales:
      'um uma com quero preciso posso falar pessoa alguem atendente ola oi obrigado obrigada voce voces nao quanto meu tem',
    handoff:
      'Vou passar você para uma pessoa da nossa equipe. Ela responderá por aqui assim que puder.',
    emergency:
      'Se alguém estiver em perigo, ligue agora para o número de emergência da sua região.',
  },
};

/** In the language of the customer's words, or the workspace's when they do not show one. */
export function handoffText(
  reason: HandoffReason,
  said: readonly string[],
  usual: Language,
): string {
  const words = new Set(said.flatMap(wordsOf));
  const likeness = ({telltales}: {telltales: string}) =>
    telltales.split(' ').filter(word => words.has(word)).length;
  const {handoff, emergency} = Object.values(toCustomer).reduce(
    (best, each) => (likeness(each) > likeness(best) ? each : best),
    toCustomer[usual],
  );
  return reason === 'emergency' ? `${emergency} ${handoff}` : handoff;
}

export const toTeam = {
  en: {
    handedOver: 'Handed over to the team.',
    customer: 'Customer',
    qualification: {need: 'Need', budget: 'Budget', timing: 'Timing'},
    reason: {
      person: 'The customer asked for a person.',
      emergency: 'This may be an emergency.',
      unsure: 'The assistant was not sure of the answer.',
      noSource: 'No allowed source has the answer.',
      unfounded: 'The answer was held back: no source supports a figure, link or booking in it.',
      loop: 'The conversation was going in circles.',
      voice: 'A voice message could not be transcribed.',
      undelivered: 'The assistant’s reply could not be sent.',
      cap: 'The daily AI limit has been reached.',
      failure: 'The AI model gave no usable answer.',
    },
  },
  es: {
    handedOver: 'Conversación pasada al equipo.',
    customer: 'Cliente',
    qualification: {need: 'Necesidad', budget: 'Presupuesto', timing: 'Plazo'},
    reason: {
      person: 'El cliente pidió hablar con una persona.',
      emergency: 'Puede ser una emergencia.',
      unsure: 'El asistente no estaba seguro de la respuesta.',
      noSource: 'Ninguna fuente permitida tiene la respuesta.',
      unfounded:
        'Se retuvo la respuesta: ninguna fuente respalda una de sus cifras, enlaces o reservas.',
      loop: 'La conversación daba vueltas sin avanzar.',
      voice: 'No se pudo transcribir un mensaje de voz.',
      undelivered: 'No se pudo enviar la respuesta del asistente.',
      cap: 'Se alcanzó el límite diario de IA.',
      failure: 'El modelo de IA no dio una respuesta válida.',
    },
  },
} satisfies Record<Language, {reason: Record<HandoffReason, string>; [other: string]: unknown}>;
